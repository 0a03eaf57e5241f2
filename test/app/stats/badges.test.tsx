import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceClock } from '@/test/support/actions/systemEvents';
import { openTab, pressButton } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';
import { createRedemption } from '@/test/support/data/historyCoupons';
import { readStoredState } from '@/test/support/readStoredState';
import { renderApp } from '@/test/support/renderApp';

const CELEBRATION_DURATION_MS = 3500;

async function redeemFirstCoupon(amountGrosze = 350) {
  const services = await renderApp({
    coupons: [createCoupon({ amountGrosze }), createCoupon({ networkId: 'aldi' })],
  });
  await pressButton(/^Lidl/);
  await pressButton('Mark redeemed');
  await pressButton('Back');
  return services;
}

function queryCelebration() {
  return screen.queryByTestId('badge-celebration', { includeHiddenElements: true });
}

test('the grid shows the date of an unlocked badge and the progress of the others', async () => {
  await renderApp({ coupons: [createRedemption('2027-01-05')] });

  await openTab('Stats');

  const tiles = screen.getAllByLabelText(/locked/i);
  expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
    'First coupon, Unlocked on 5 Jan 2027',
    '10 coupons, Locked: 1 of 10',
    '50 coupons, Locked: 1 of 50',
    '100 zł, Locked: 3.50 of 100.00\u00A0zł',
    '3 months in a row, Locked: 1 of 3',
    'No-loss month, Locked: 1 of 3',
  ]);
});

test('pressing a badge shows its rule', async () => {
  await renderApp();
  await openTab('Stats');

  await pressButton(/^100 zł/);

  expect(screen.getByText('Recover 100 zł in total.')).toBeOnTheScreen();
});

test('an unlocked badge is stored', async () => {
  const { storage } = await redeemFirstCoupon();

  expect((await readStoredState(storage)).badges).toMatchObject([{ id: 'firstCoupon' }]);
});

describe('celebration', () => {
  test('shows each new badge in turn and then ends', async () => {
    await redeemFirstCoupon(10_000);
    expect(queryCelebration()).toHaveTextContent(/First coupon/);

    await advanceClock(CELEBRATION_DURATION_MS);
    expect(queryCelebration()).toHaveTextContent(/100 zł/);

    await advanceClock(CELEBRATION_DURATION_MS);
    expect(queryCelebration()).toBeNull();
  });

  test('is announced to screen readers', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await redeemFirstCoupon();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'New badge: First coupon',
    );
  });

  test('lets presses through', async () => {
    await redeemFirstCoupon();

    expect(queryCelebration()).toHaveStyle({ pointerEvents: 'none' });
  });

  test('is absent from Till view', async () => {
    await redeemFirstCoupon();

    await pressButton(/^Aldi/);
    await pressButton('Show at till');

    expect(queryCelebration()).toBeNull();
  });
});
