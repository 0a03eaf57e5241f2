import { fireEvent, screen } from '@testing-library/react-native';

import { generateCoupons } from '@/dev/generateCoupons';
import {
  advanceClock,
  changeAppState,
  pressAndroidBack,
} from '@/test/support/actions/systemEvents';
import { pressButton, selectOption } from '@/test/support/actions/userActions';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';
import { renderApp } from '@/test/support/renderApp';

function listCardStores() {
  return screen
    .queryAllByRole('button', { name: /zł,/ })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

function createMixedCoupons() {
  return [
    createCoupon({ networkId: 'lidl', amountGrosze: 1000, expiryDate: '2027-01-18' }),
    createCoupon({ networkId: 'aldi', amountGrosze: 250, expiryDate: '2027-01-16' }),
    createCoupon({ networkId: 'netto', expiryDate: '2027-01-01', status: 'expired' }),
    createRedeemedCoupon({ networkId: 'zabka' }),
  ];
}

test.each([
  ['Active', ['Aldi', 'Lidl']],
  ['Expired', ['Netto']],
  ['Redeemed', ['Żabka']],
])('the %s filter lists %j', async (filterLabel, expectedStores) => {
  await renderApp({ coupons: createMixedCoupons() });

  await selectOption(filterLabel);

  expect(listCardStores()).toEqual(expectedStores);
});

test('totals the active coupons only', async () => {
  await renderApp({ coupons: createMixedCoupons() });

  expect(screen.getByText('12.50 zł')).toBeOnTheScreen();
  expect(screen.getByText('2 coupons · 2.50 zł expires within 7 days')).toBeOnTheScreen();
});

test.each([
  ['Active', 'No coupons yet – scan your first one'],
  ['Expired', 'Nothing has expired'],
  ['Redeemed', 'Nothing redeemed yet'],
])('the empty %s filter says "%s"', async (filterLabel, expectedTitle) => {
  await renderApp();

  await selectOption(filterLabel);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('does not ask for a first coupon when all coupons are redeemed', async () => {
  await renderApp({ coupons: [createRedeemedCoupon()] });

  expect(screen.getByText('No active coupons')).toBeOnTheScreen();
});

test('shows the notes on the card', async () => {
  await renderApp({ coupons: [createCoupon({ notes: 'Only at\nthe station' })] });

  expect(screen.getByText('until 8 Feb · Only at the station')).toBeOnTheScreen();
});

test('warns on the card when the expiry date is a Sunday', async () => {
  await renderApp({ coupons: [createCoupon({ expiryDate: '2027-01-17' })] });

  expect(screen.getByText('Sunday – the store may be closed')).toBeOnTheScreen();
});

test('expires a coupon at midnight while the app is open', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 23, 59, 59));
  await renderApp({ coupons: [createCoupon({ expiryDate: '2027-01-09' })] });
  expect(listCardStores()).toEqual(['Lidl']);

  await advanceClock(1000);

  expect(listCardStores()).toEqual([]);
});

test('expires a coupon on resume', async () => {
  await renderApp({ coupons: [createCoupon({ expiryDate: '2027-01-09' })] });
  await changeAppState('background');

  jest.setSystemTime(new Date(2027, 0, 10, 8));
  await changeAppState('active');

  expect(screen.getByText('No active coupons')).toBeOnTheScreen();
});

test('opens Till view on a long press', async () => {
  await renderApp({ coupons: [createCoupon()] });

  fireEvent(screen.getByRole('button', { name: /^Lidl/ }), 'longPress');
  await advanceClock(0);

  expect(screen.getByRole('button', { name: 'Redeemed?' })).toBeOnTheScreen();
});

test('Android Back closes the add menu', async () => {
  await renderApp();
  await pressButton('Add coupon');
  expect(screen.getByRole('button', { name: 'Manual' })).toBeOnTheScreen();

  await pressAndroidBack();

  expect(screen.queryByRole('button', { name: 'Manual' })).toBeNull();
});

test('mounts one screenful of cards for 10,000 coupons', async () => {
  await renderApp({ coupons: generateCoupons(10_000) });

  await selectOption('Redeemed');

  expect(listCardStores()).toHaveLength(8);
});
