export const recovery = {
  title: 'We can’t read your coupons',
  description: 'Kapsel hasn’t deleted anything, and won’t change your data until you decide.',
  retryFailure: 'Attempt {{attempt}} failed. Restart your phone or update Kapsel, then try again.',
  optionsTitle: 'If that doesn’t help',
  overwriteWarning:
    'The unreadable data will be gone for good, and it may still hold your coupons. Export the raw data first.',
  exportRaw: {
    title: 'Export raw data',
    description: 'Keep a copy of what is stored. Your codes may still be readable in it.',
    fileName: 'kapsel-raw-data-{{date}}.json',
    failure: 'Couldn’t export the data. Restart your phone and try again.',
  },
  restore: {
    description: 'Restore your coupons from a file you exported earlier.',
    success_one: 'Restored {{count}} coupon',
    success_other: 'Restored {{count}} coupons',
  },
};
