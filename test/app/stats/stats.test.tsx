import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { generateCoupons } from '@/dev/generateCoupons';
import * as periodSummary from '@/domain/stats/periodSummary';
import { openTab, pressButton, selectOption } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';
import { createExpiredCoupon, createRedemption } from '@/test/support/data/historyCoupons';
import { renderApp } from '@/test/support/renderApp';

const COUPONS = [
  createRedemption('2026-01-15', { networkId: 'aldi', amountGrosze: 100 }),
  createRedemption('2026-08-10', { networkId: 'netto', amountGrosze: 900, notes: 'Garden party' }),
  createRedemption('2027-01-05', { networkId: 'zabka', amountGrosze: 250 }),
  createExpiredCoupon('2027-01-02', { amountGrosze: 200 }),
];

async function renderStats(options = {}) {
  await renderApp({ coupons: COUPONS, ...options });
  await openTab('Stats');
}

function listHistoryRowLabels() {
  return screen
    .queryAllByLabelText(/, \+\d/)
    .map((row) => row.props.accessibilityLabel.replace(/\s/g, ' '));
}

async function redeemFromWallet() {
  await openTab('Wallet');
  await pressButton(/^Lidl, 3.50/);
  await pressButton('Mark redeemed');
  await pressButton('Back');
}

test('shows the empty state before the first redemption', async () => {
  await renderStats({ coupons: [createCoupon()] });

  expect(screen.getByText('Redeem a coupon to see your savings.')).toBeOnTheScreen();
});

test('the empty state leads to the Wallet', async () => {
  await renderStats({ coupons: [] });

  await pressButton('Go to Wallet');

  expect(screen.getByRole('tab', { name: 'Wallet' })).toBeSelected();
});

test('applies the rates from the settings', async () => {
  await renderStats({ settings: { depositPerContainerGrosze: 25, co2PerContainerGrams: 100 } });

  expect(screen.getByLabelText('5.0 kg CO₂ saved')).toBeOnTheScreen();
});

describe('year picker', () => {
  test('switches the totals', async () => {
    await renderStats();

    await selectOption('2026');

    expect(screen.getByLabelText('Recovered 10.00 zł, 2 coupons')).toBeOnTheScreen();
    expect(screen.getByLabelText('0.00 zł lost to expiry')).toBeOnTheScreen();
  });

  test('switches the chart', async () => {
    await renderStats();
    expect(screen.queryByLabelText('January 2026: 1.00 zł')).toBeNull();

    await selectOption('2026');

    expect(screen.getByLabelText('January 2026: 1.00 zł')).toBeOnTheScreen();
  });

  test('switches the history', async () => {
    await renderStats();

    await selectOption('2026');

    expect(listHistoryRowLabels()).toEqual([
      'Netto, +9.00 zł, 10 Aug, 10:00',
      'Aldi, +1.00 zł, 15 Jan, 10:00',
    ]);
  });

  test('explains a year without redemptions', async () => {
    await renderStats({ coupons: [createRedemption('2026-08-10')] });

    await selectOption('2027');

    expect(screen.getByText('No coupons redeemed in 2027.')).toBeOnTheScreen();
  });

  test('returns to all time when the selected year loses its last coupon', async () => {
    await renderStats({
      coupons: [createRedemption('2026-12-30'), createRedemption('2027-01-05')],
    });
    await selectOption('2026');

    await pressButton(/^Lidl, \+3.50/);
    await pressButton('Undo redeem');
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'All time' })).toBeChecked();
  });
});

describe('chart', () => {
  test('labels each of the 12 bars with its month and amount', async () => {
    await renderStats();

    expect(screen.getAllByLabelText(/^\w+ \d{4}: \d+\.\d\d zł$/)).toHaveLength(12);
  });

  test('starts with the value of the highest month', async () => {
    await renderStats();

    expect(screen.getByTestId('chart-value')).toHaveTextContent('9.00 zł');
  });

  test('shows the value of a pressed month', async () => {
    await renderStats();

    await selectOption(/^January 2027/);

    expect(screen.getByTestId('chart-value')).toHaveTextContent('2.50 zł');
  });
});

describe('history', () => {
  test('shows the total above each month', async () => {
    await renderStats({ coupons: [...COUPONS, createRedemption('2026-08-20')] });

    expect(screen.getByRole('heading', { name: 'August 2026, 12.50 zł' })).toBeOnTheScreen();
  });

  test('a row opens its coupon', async () => {
    await renderStats();

    await pressButton(/^Netto, \+9.00/);

    expect(screen.getByText('Garden party')).toBeOnTheScreen();
  });

  test('appends older months at the end of the list', async () => {
    const coupons = [1, 2, 3, 4, 5, 6, 7].map((month) => createRedemption(`2026-0${month}-10`));
    await renderStats({ coupons });
    const historyList = screen.UNSAFE_getAllByType(FlatList).at(-1);

    fireEvent(historyList, 'endReached');

    expect(historyList.props.data.at(-1).coupon).toEqual(coupons[0]);
  });

  test('mounts about one screen of rows for 10,000 coupons', async () => {
    await renderStats({ coupons: generateCoupons(10_000) });

    expect(listHistoryRowLabels().length).toBeGreaterThan(0);
    expect(listHistoryRowLabels().length).toBeLessThanOrEqual(10);
  });
});

describe('while the tab is hidden', () => {
  test('a coupon change recomputes nothing', async () => {
    await renderStats({ coupons: [createCoupon()] });
    const summarySpy = jest.spyOn(periodSummary, 'summarizePeriod');

    await redeemFromWallet();
    expect(summarySpy).not.toHaveBeenCalled();

    await openTab('Stats');
    expect(summarySpy).toHaveBeenCalledTimes(1);
  });

  test('a coupon change appears on return', async () => {
    await renderStats({ coupons: [createCoupon()] });

    await redeemFromWallet();
    await openTab('Stats');

    expect(screen.getByLabelText('Recovered 3.50 zł, 1 coupon')).toBeOnTheScreen();
  });
});
