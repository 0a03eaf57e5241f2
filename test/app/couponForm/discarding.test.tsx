import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  openEditForm,
  queryHeading,
  readStoredCoupons,
  scanSample,
  startAddingCoupon,
} from '@/test/support/actions/captureActions';
import { advanceClock, pressAndroidBack } from '@/test/support/actions/systemEvents';
import { enterText, pressButton, selectOption } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';
import { renderApp } from '@/test/support/renderApp';

test('leaves an unchanged form without a prompt', async () => {
  await renderApp();
  await startAddingCoupon('Manual');

  await pressButton('Back');

  expect(queryHeading('Wallet')).toBeOnTheScreen();
});

test('asks before discarding a scanned voucher that was not edited', async () => {
  await renderApp();
  await scanSample('Biedronka');

  await pressButton('Back');

  expect(queryHeading('Discard this coupon?')).toBeOnTheScreen();
});

test('asks on Android Back after a store was chosen', async () => {
  await renderApp();
  await startAddingCoupon('Manual');
  await selectOption('Aldi');

  await pressAndroidBack();

  expect(queryHeading('Discard this coupon?')).toBeOnTheScreen();
});

test('keeps the input after Keep editing', async () => {
  await renderApp();
  await startAddingCoupon('Manual');
  await enterText('Amount', '4');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4');
});

test('leaves the stored coupon unchanged after Discard', async () => {
  const { storage } = await renderApp({ coupons: [createCoupon()] });
  await openEditForm();
  await enterText('Amount', '4');
  await pressButton('Back');

  await pressButton('Discard');

  expect(queryHeading('Edit coupon')).toBeNull();
  expect(await readStoredCoupons(storage)).toMatchObject([{ amountGrosze: 350 }]);
});

test('returns to an unsaved form that a reminder covered', async () => {
  const coupon = createCoupon();
  const { notifier } = await renderApp({ coupons: [coupon] });
  await scanSample('Biedronka');
  act(() => notifier.pressReminder(coupon.id));
  await advanceClock(0);
  await pressButton('Edit');
  await pressButton('Save');

  // The bottom sheet mock has no portal, so the prompt is inside the covered screen.
  fireEvent.press(screen.getByLabelText('Keep editing', { includeHiddenElements: true }));
  await advanceClock(0);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10.00');
});
