export const reminders = {
  channelName: 'Expiry reminders',
  titleTomorrow: '{{store}} coupon of {{amount}} expires tomorrow',
  titleInDays: '{{store}} coupon of {{amount}} expires in {{dayCount}} days',
  body: 'Use it by {{date}}.',
  bodySunday: 'Use it by {{date}}. That’s a Sunday, so the store may be closed.',
  summaryTitle_one: '{{count}} coupon expires soon, {{amount}} in total',
  summaryTitle_other: '{{count}} coupons expire soon, {{amount}} in total',
  summaryBody: 'The first deadline is {{date}}.',
  summaryBodySunday:
    'The first deadline is {{date}}. Some expire on a Sunday, when stores may be closed.',
  couponMissing: 'This coupon is no longer in your wallet',
  permissionMissing: 'Reminders are off',
  enable: 'Turn on',
  schedulingFailed: 'Some reminders couldn’t be set',
};
