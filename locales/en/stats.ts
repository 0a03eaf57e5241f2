export const stats = {
  allTime: 'All time',
  recovered: 'Recovered',
  containers_one: 'bottle',
  containers_other: 'bottles',
  co2: 'CO₂ saved',
  lost: 'lost to expiry',
  chart: { lastMonths: 'Last 12 months', year: '{{year}} by month' },
  history: { title: 'History', emptyYear: 'No coupons redeemed in {{year}}.' },
  empty: {
    title: 'Redeem a coupon to see your savings.',
    description: 'We’ll add up your złoty, bottles\u00A0and\u00A0CO₂.',
  },
};
