import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  queryHeading,
  SAMPLE_EAN13,
  scanSample,
  startAddingCoupon,
} from '@/test/support/actions/captureActions';
import { advanceClock, changeAppState } from '@/test/support/actions/systemEvents';
import { pressButton } from '@/test/support/actions/userActions';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';
import { renderApp } from '@/test/support/renderApp';

function queryScanner() {
  return screen.queryByTestId('scanner-view', { includeHiddenElements: true });
}

describe('reading', () => {
  test.each([
    ['EAN-13', '2000 0000 0350 4', 'EAN-13'],
    ['EAN-8', '2000 3500', 'EAN-8'],
    ['Lidl', '2010 0260 2007 0000 0000 0001', 'Code 128'],
    ['QR', 'KAUCJA-0077-0350', 'QR'],
  ])('prefills the code and the format of the %s sample', async (sample, codeText, formatLabel) => {
    await renderApp();

    await scanSample(sample);

    expect(screen.getByLabelText('Code')).toHaveDisplayValue(codeText);
    expect(screen.getByRole('radio', { name: formatLabel })).toBeChecked();
  });

  test('vibrates once when the camera repeats its callback', async () => {
    const { hapticFeedback } = await renderApp();
    await startAddingCoupon('Scan');
    const sampleButton = screen.getByRole('button', { name: 'QR' });

    await act(async () => {
      fireEvent.press(sampleButton);
      fireEvent.press(sampleButton);
    });

    expect(hapticFeedback.signalSuccess).toHaveBeenCalledTimes(1);
  });

  test('names the cause when a code cannot be saved, and keeps scanning', async () => {
    const { camera } = await renderApp();
    camera.barcodeFactories.QR = () => ({ code: 'x'.repeat(201), format: 'QR' });

    await scanSample('QR');
    expect(screen.getByText('The code must have 1 to 200 characters')).toBeOnTheScreen();
    await pressButton('Lidl');

    expect(queryHeading('New coupon')).toBeOnTheScreen();
  });
});

describe('duplicates', () => {
  test('shows the status of the existing coupon', async () => {
    await renderApp({ coupons: [createRedeemedCoupon(SAMPLE_EAN13)] });

    await scanSample('EAN-13');

    expect(queryHeading('You already have this coupon')).toBeOnTheScreen();
    expect(screen.getByText('Redeemed')).toBeOnTheScreen();
  });

  test('does not prompt again while the dismissed code stays in view', async () => {
    await renderApp({ coupons: [createCoupon(SAMPLE_EAN13)] });
    await scanSample('EAN-13');
    await pressButton('Scan another');

    await advanceClock(1500);
    await pressButton('EAN-13');
    await advanceClock(1500);
    await pressButton('EAN-13');

    expect(queryHeading('You already have this coupon')).toBeNull();
  });

  test('prompts again when the dismissed code returns into view', async () => {
    await renderApp({ coupons: [createCoupon(SAMPLE_EAN13)] });
    await scanSample('EAN-13');
    await pressButton('Scan another');

    await advanceClock(2000);
    await pressButton('EAN-13');

    expect(queryHeading('You already have this coupon')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('turns the torch on', async () => {
    const { camera } = await renderApp();
    await startAddingCoupon('Scan');

    await pressButton('Turn the torch on');

    expect(screen.UNSAFE_getByType(camera.ScannerView).props.isTorchOn).toBe(true);
  });

  test('unmounts while another screen covers the scanner', async () => {
    const coupon = createCoupon();
    const { notifier } = await renderApp({ coupons: [coupon] });
    await startAddingCoupon('Scan');

    await act(async () => notifier.pressReminder(coupon.id));
    expect(queryScanner()).toBeNull();
    await pressButton('Back');

    expect(queryScanner()).toBeOnTheScreen();
  });

  test('starts again after a mount error', async () => {
    const { camera } = await renderApp();
    camera.hasMountError = true;
    await startAddingCoupon('Scan');
    expect(queryHeading('The camera didn’t start')).toBeOnTheScreen();

    camera.hasMountError = false;
    await pressButton('Try again');

    expect(queryScanner()).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('is requested when the scanner opens', async () => {
    const { camera } = await renderApp({ permissionStatus: 'undetermined' });

    await startAddingCoupon('Scan');

    expect(camera.permission.promptCount).toBe(1);
    expect(queryScanner()).toBeOnTheScreen();
  });

  test('can be requested again while the system allows it', async () => {
    const { camera } = await renderApp({ permissionStatus: 'undetermined' });
    camera.permission.promptResult = 'undetermined';
    await startAddingCoupon('Scan');

    camera.permission.promptResult = 'granted';
    await pressButton('Allow camera');

    expect(queryScanner()).toBeOnTheScreen();
  });

  test('offers the system settings when denied', async () => {
    const { operatingSystem } = await renderApp({ permissionStatus: 'denied' });
    await startAddingCoupon('Scan');

    await pressButton('Open settings');

    expect(operatingSystem.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('offers manual entry when denied', async () => {
    await renderApp({ permissionStatus: 'denied' });
    await startAddingCoupon('Scan');

    await pressButton('Manual');

    expect(queryHeading('New coupon')).toBeOnTheScreen();
  });

  test('starts the scanner after a grant in the system settings', async () => {
    const { camera } = await renderApp({ permissionStatus: 'denied' });
    await startAddingCoupon('Scan');

    camera.permission.status = 'granted';
    await changeAppState('active');

    expect(queryScanner()).toBeOnTheScreen();
  });
});
