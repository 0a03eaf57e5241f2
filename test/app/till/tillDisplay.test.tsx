import { act, fireEvent } from '@testing-library/react-native';

import { queryBarcodeSymbol, renderTill } from '@/test/support/actions/couponScreens';
import { changeAppState } from '@/test/support/actions/systemEvents';
import { pressButton } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';

test('a tap on the code restores the brightness and another maximizes it', async () => {
  const { display } = await renderTill([createCoupon()]);

  fireEvent.press(queryBarcodeSymbol());
  expect(display.brightness).toBe(0.4);

  fireEvent.press(queryBarcodeSymbol());
  expect(display.brightness).toBe(1);
});

test.each(['inactive', 'background'])(
  'restores the brightness while the app state is %s',
  async (appState) => {
    const { display } = await renderTill([createCoupon()]);

    await changeAppState(appState);
    expect(display.brightness).toBe(0.4);

    await changeAppState('active');
    expect(display.brightness).toBe(1);
  },
);

test('a dimmed screen stays dimmed after a resume', async () => {
  const { display } = await renderTill([createCoupon()]);
  await pressButton('Tap to dim the screen');

  await changeAppState('background');
  await changeAppState('active');

  expect(display.brightness).toBe(0.4);
});

test('keeps the screen awake until Till view closes', async () => {
  const { display } = await renderTill([createCoupon()]);
  expect(display.isKeptAwake).toBe(true);

  await pressButton('Close');

  expect(display.isKeptAwake).toBe(false);
});

test('restores the brightness when a reminder opens another screen', async () => {
  const coupon = createCoupon();
  const { display, notifier } = await renderTill([coupon]);

  await act(async () => notifier.pressReminder(coupon.id));

  expect(display.brightness).toBe(0.4);
});
