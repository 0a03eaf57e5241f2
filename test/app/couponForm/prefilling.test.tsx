import { screen } from '@testing-library/react-native';

import {
  fillRequiredFields,
  openEditForm,
  readStoredCoupons,
  SAMPLE_EAN13,
  scanSample,
  startAddingCoupon,
} from '@/test/support/actions/captureActions';
import { enterText, pressButton, selectOption } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';
import { renderApp } from '@/test/support/renderApp';

test('names what was read and the source of the expiry date', async () => {
  await renderApp();

  await scanSample('Biedronka');

  expect(screen.getByText('Read from the code: store, amount and date.')).toBeOnTheScreen();
  expect(screen.getByText('Biedronka: 120 days')).toBeOnTheScreen();
});

test('says that today is assumed for a code without a date', async () => {
  await renderApp();

  await scanSample('Lidl');

  expect(screen.getByText('We assumed today – check the coupon')).toBeOnTheScreen();
});

test('applies the longer period of a hand-picked chain with one press', async () => {
  await renderApp();
  await startAddingCoupon('Manual');
  await selectOption('Kaufland');
  expect(screen.getByRole('button', { name: 'Valid until, 08.02.2027' })).toBeOnTheScreen();

  await pressButton('Kaufland gives 100 days – apply');

  expect(screen.getByRole('button', { name: 'Valid until, 19.04.2027' })).toBeOnTheScreen();
});

test('fills the store and the amount from a typed code', async () => {
  await renderApp();
  await startAddingCoupon('Manual');

  await enterText('Code', '2010 0260 2007 0000 0000 0001');

  expect(screen.getByRole('radio', { name: 'Lidl' })).toBeChecked();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9.60');
  expect(screen.getByText('Read from the code: store and amount.')).toBeOnTheScreen();
});

test('scans a code into the open form and keeps the typed input', async () => {
  const { storage } = await renderApp();
  await startAddingCoupon('Manual');
  await enterText('Amount', '7');
  await enterText('Note', 'Cans');

  await pressButton('Scan the code');
  await pressButton('Lidl');
  await pressButton('Save');

  expect(await readStoredCoupons(storage)).toMatchObject([
    { code: '201002602007000000000001', networkId: 'lidl', amountGrosze: 700, notes: 'Cans' },
  ]);
});

test('scans a code into a stored coupon and keeps its other fields', async () => {
  const { storage } = await renderApp({ coupons: [createCoupon({ code: null, format: 'NONE' })] });
  await openEditForm();

  await pressButton('Scan the code');
  await pressButton('Biedronka');
  await pressButton('Save');

  expect(await readStoredCoupons(storage)).toMatchObject([
    { format: 'CODE128', networkId: 'lidl', amountGrosze: 350, expiryDate: '2027-02-08' },
  ]);
});

test('reports a duplicate as soon as it is scanned into the form', async () => {
  await renderApp({ coupons: [createCoupon(SAMPLE_EAN13)] });
  await startAddingCoupon('Manual');
  await fillRequiredFields('Lidl');

  await pressButton('Scan the code');
  await pressButton('EAN-13');

  expect(screen.getByRole('alert')).toHaveTextContent(/You already have a coupon/);
});

test('fills in a custom store from an earlier coupon with one press', async () => {
  await renderApp({ coupons: [createCoupon({ networkId: 'other', customStore: 'Społem' })] });
  await startAddingCoupon('Manual');
  await selectOption('Other');

  await selectOption('Społem');

  expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Społem');
});
