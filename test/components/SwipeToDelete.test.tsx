import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { SwipeToDelete } from '@/components/wallet/SwipeToDelete';
import { I18N_INSTANCES } from '@/locales/i18n';
import { startDrag } from '@/test/support/actions/startDrag';
import { advanceClock } from '@/test/support/actions/systemEvents';

const SETTLING_DURATION_MS = 1000;

function renderRow() {
  const callbacks = { onDelete: jest.fn(), onScrollEnabledChange: jest.fn() };
  render(
    <I18nextProvider i18n={I18N_INSTANCES.en}>
      <SwipeToDelete {...callbacks}>
        <Text>Coupon</Text>
      </SwipeToDelete>
    </I18nextProvider>,
  );
  return { ...callbacks, row: screen.getByText('Coupon') };
}

test('does not delete after a vertical drag that drifts left', async () => {
  const { row, onDelete } = renderRow();

  startDrag(row, -150, 300).releaseTouch();
  await advanceClock(SETTLING_DURATION_MS);

  expect(onDelete).not.toHaveBeenCalled();
});

test('does not delete when the scroll view or the system cancels the touch', async () => {
  const { row, onDelete } = renderRow();

  startDrag(row, -200).cancelTouch();
  await advanceClock(SETTLING_DURATION_MS);

  expect(onDelete).not.toHaveBeenCalled();
});

test('does not delete when a returning row is dragged to the right', async () => {
  const { row, onDelete } = renderRow();
  startDrag(row, -90).releaseTouch();

  startDrag(row, 20).releaseTouch();
  await advanceClock(SETTLING_DURATION_MS);

  expect(onDelete).not.toHaveBeenCalled();
});

test('enables scrolling after a cancelled touch', async () => {
  const { row, onScrollEnabledChange } = renderRow();

  startDrag(row, -60).cancelTouch();
  await advanceClock(SETTLING_DURATION_MS);

  expect(onScrollEnabledChange.mock.calls).toEqual([[false], [true]]);
});

test('enables scrolling when the row unmounts during a swipe', () => {
  const { row, onScrollEnabledChange } = renderRow();
  startDrag(row, -60);

  screen.unmount();

  expect(onScrollEnabledChange.mock.calls).toEqual([[false], [true]]);
});
