export const wallet = {
  totalLabel: 'To collect',
  expiringSoon: '{{amount}} expires within 7 days',
  filters: { active: 'Active', expired: 'Expired', redeemed: 'Redeemed' },
  card: {
    active: 'until {{date}}',
    expired: 'was valid until {{date}}',
    redeemed: 'redeemed on {{date}}',
    sunday: 'Sunday – the store may be closed',
  },
  empty: {
    first: {
      title: 'No coupons yet – scan your first one',
      description: 'We’ll remind you 7 days, 2 days and 1 day before it expires.',
    },
    active: {
      title: 'No active coupons',
      description: 'Returned some bottles? Scan the coupon from the machine.',
    },
    expired: {
      title: 'Nothing has expired',
      description: 'Coupons that pass their date end up here.',
    },
    redeemed: {
      title: 'Nothing redeemed yet',
      description: 'Show a coupon at the till and mark it as redeemed.',
    },
  },
};
