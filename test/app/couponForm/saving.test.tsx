import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillRequiredFields,
  openEditForm,
  pickDate,
  readStoredCoupons,
  SAMPLE_EAN13,
  scanSample,
  startAddingCoupon,
} from '@/test/support/actions/captureActions';
import { swipeLeft } from '@/test/support/actions/swipeLeft';
import { advanceClock } from '@/test/support/actions/systemEvents';
import { enterText, pressButton, selectOption } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';
import { renderApp } from '@/test/support/renderApp';

test('saves a coupon without a code from a typed store', async () => {
  const { storage } = await renderApp();
  await startAddingCoupon('Manual');
  await fillRequiredFields('Other', '3,5 zł');
  await enterText('Store name', ' Dino ');
  await enterText('Note', 'By the station');

  await pressButton('Save');

  expect(await readStoredCoupons(storage)).toMatchObject([
    { code: null, format: 'NONE', customStore: 'Dino', amountGrosze: 350, notes: 'By the station' },
  ]);
});

test('saves once on a double tap', async () => {
  const { storage } = await renderApp();
  await startAddingCoupon('Manual');
  await fillRequiredFields();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceClock(0);

  expect(await readStoredCoupons(storage)).toHaveLength(1);
});

test('returns to the scanner after Save and scan next', async () => {
  const { storage } = await renderApp();
  await scanSample('Biedronka');

  await pressButton('Save and scan next');
  await pressButton('Lidl');
  await pressButton('Save');

  expect(await readStoredCoupons(storage)).toMatchObject([
    { networkId: 'biedronka', amountGrosze: 1000 },
    { networkId: 'lidl', amountGrosze: 960, hasLeadingFnc1: true },
  ]);
});

test('shows the Expired filter after saving a coupon whose date has passed', async () => {
  await renderApp();
  await scanSample('Lidl');
  await pickDate('Issue date', new Date(2026, 10, 1));
  expect(screen.getByText('This expiry date has already passed.')).toBeOnTheScreen();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Lidl, 9.60\szł, Expired/ })).toBeOnTheScreen();
});

test('shows the Active filter after an edit revives an expired coupon', async () => {
  await renderApp({
    coupons: [createCoupon({ issueDate: '2026-12-01', expiryDate: '2026-12-31' })],
  });
  await selectOption('Expired');
  await openEditForm();
  await pickDate('Valid until', new Date(2027, 0, 20));

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Lidl, 3.50\szł, 11 days/ })).toBeOnTheScreen();
});

test('changes only the edited field of a stored coupon', async () => {
  const coupon = createCoupon({ containerCount: 7, hasLeadingFnc1: true });
  const { storage } = await renderApp({ coupons: [coupon] });
  await openEditForm();
  await enterText('Note', 'Cans');

  await pressButton('Save');

  expect(await readStoredCoupons(storage)).toEqual([
    { ...coupon, notes: 'Cans', updatedAt: expect.any(String), notificationIds: expect.any(Array) },
  ]);
});

test('does not let Undo restore the duplicate of a saved coupon', async () => {
  const { storage } = await renderApp({ coupons: [createCoupon(SAMPLE_EAN13)] });
  await swipeLeft(screen.getByRole('button', { name: /^Lidl, / }));
  await scanSample('EAN-13');
  await fillRequiredFields('Lidl', '4');
  await pressButton('Save');

  await pressButton('Undo');

  expect(await readStoredCoupons(storage)).toMatchObject([{ amountGrosze: 400 }]);
});
