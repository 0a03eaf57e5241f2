export const shareCard = {
  title: 'Share',
  send: 'Send',
  couponLabel: 'Deposit coupon',
  codeMissing: 'Take the paper coupon to the till.',
  codeTooLong: 'The code is too long to show. Take the paper coupon to the till.',
  warning: 'Anyone who gets this card can redeem the coupon.',
  statusNotice: {
    expired: 'This coupon has expired, so the till may refuse it.',
    redeemed: 'This coupon is already redeemed.',
  },
  failure: 'Couldn’t share the card. Check that the phone has free space and try again.',
  fileName: 'kapsel-coupon-{{expiryDate}}.png',
};
