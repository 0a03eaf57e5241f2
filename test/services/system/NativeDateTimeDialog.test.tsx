import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { I18N_INSTANCES } from '@/locales/i18n';
import { NativeDateTimeDialog } from '@/services/system/NativeDateTimeDialog';
import { pressButton } from '@/test/support/actions/userActions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_VALUE = new Date(2027, 0, 9);
const PICKED_VALUE = new Date(2027, 0, 20);

function PolishProvider({ children }) {
  return <I18nextProvider i18n={I18N_INSTANCES.pl}>{children}</I18nextProvider>;
}

function renderDialog(platformName, overrides = {}) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platformName);
  const props = {
    isOpen: true,
    mode: 'date',
    title: 'Ważny do',
    initialValue: INITIAL_VALUE,
    onConfirm: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<NativeDateTimeDialog {...props} />, { wrapper: PolishProvider });
  return props;
}

describe('iOS', () => {
  function getPickerProps() {
    return screen.UNSAFE_getByType(DateTimePicker).props;
  }

  test('confirms the picked value on Done', async () => {
    const { onConfirm, onClose } = renderDialog('ios');
    act(() => getPickerProps().onValueChange({}, PICKED_VALUE));

    await pressButton('Gotowe');

    expect(onConfirm.mock.calls).toEqual([[PICKED_VALUE]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('discards the picked value on Cancel', async () => {
    const { onConfirm, onClose } = renderDialog('ios');
    act(() => getPickerProps().onValueChange({}, PICKED_VALUE));

    await pressButton('Anuluj');

    expect(onConfirm).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('shows a time wheel in the language of the app', () => {
    renderDialog('ios', { mode: 'time' });

    expect(getPickerProps()).toMatchObject({ mode: 'time', display: 'spinner', locale: 'pl-PL' });
  });
});

describe('Android', () => {
  test('confirms the value of the system dialog', () => {
    const { onConfirm, onClose } = renderDialog('android');

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_VALUE);

    expect(onConfirm).toHaveBeenCalledWith(PICKED_VALUE);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('only closes when the system dialog is dismissed', () => {
    const { onConfirm, onClose } = renderDialog('android');

    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

    expect(onConfirm).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('does not reset the open dialog when the parent renders again', () => {
    const props = renderDialog('android');

    screen.rerender(<NativeDateTimeDialog {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the system dialog on unmount', () => {
    renderDialog('android', { mode: 'time' });

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
