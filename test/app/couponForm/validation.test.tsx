import { screen } from '@testing-library/react-native';

import {
  fillRequiredFields,
  pickDate,
  readStoredCoupons,
  SAMPLE_EAN13,
  startAddingCoupon,
} from '@/test/support/actions/captureActions';
import { enterText, pressButton, selectOption } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';
import { renderApp } from '@/test/support/renderApp';

function getErrorMessages() {
  return screen.queryAllByRole('alert').map((alert) => alert.props.children);
}

async function openEmptyForm(options) {
  const services = await renderApp(options);
  await startAddingCoupon('Manual');
  return services;
}

test('asks for the store and the amount and saves nothing', async () => {
  const { storage } = await openEmptyForm();

  await pressButton('Save');

  expect(getErrorMessages()).toEqual(['Choose a store', 'Enter an amount such as 3.50']);
  expect(await readStoredCoupons(storage)).toEqual([]);
});

test('removes each error when its input is corrected', async () => {
  await openEmptyForm();
  await pressButton('Save');

  await fillRequiredFields();

  expect(getErrorMessages()).toEqual([]);
});

test('requires the name of another store', async () => {
  await openEmptyForm();
  await fillRequiredFields('Other');

  await pressButton('Save');

  expect(getErrorMessages()).toEqual(['The store name must have 1 to 40 characters']);
});

test('reports an expiry date before the issue date without waiting for Save', async () => {
  await openEmptyForm();

  await pickDate('Valid until', new Date(2027, 0, 8));

  expect(getErrorMessages()).toEqual(['The expiry date can’t be before the issue date']);
});

test('removes a check digit error when the format changes to Code 128', async () => {
  await openEmptyForm();
  await fillRequiredFields();
  await enterText('Code', '2000000003505');
  await pressButton('Save');
  expect(getErrorMessages()).toEqual([expect.stringContaining('check digit')]);

  await selectOption('Code 128');

  expect(getErrorMessages()).toEqual([]);
});

test('rejects a code that the same store already has', async () => {
  await openEmptyForm({ coupons: [createCoupon(SAMPLE_EAN13)] });
  await fillRequiredFields('Lidl');
  await enterText('Code', '2000 0000 0350 4');

  await pressButton('Save');

  expect(getErrorMessages()).toEqual(['You already have a coupon from this store with this code']);
});
