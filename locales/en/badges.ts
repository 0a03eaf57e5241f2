export const badges = {
  title: 'Badges',
  items: {
    firstCoupon: { title: 'First coupon', rule: 'Redeem your first coupon.' },
    tenCoupons: { title: '10 coupons', rule: 'Redeem 10 coupons.' },
    fiftyCoupons: { title: '50 coupons', rule: 'Redeem 50 coupons.' },
    hundredZloty: { title: '100 zł', rule: 'Recover 100 zł in total.' },
    threeMonthStreak: {
      title: '3 months in a row',
      rule: 'Redeem a coupon in each of three consecutive months.',
    },
    noLossMonth: {
      title: 'No-loss month',
      rule: 'Redeem at least 3 coupons in one calendar month and let none expire in it.',
    },
  },
  progress: '{{value}} of {{target}}',
  amountProgress: '{{value}} of {{target}}',
  blockedBy: {
    activeCoupon: 'Redeem what expires this month',
    expiredCoupon: 'Try again next month',
  },
  locked: 'Locked: {{caption}}',
  unlocked: 'Unlocked on {{caption}}',
  celebration: 'New badge',
};
