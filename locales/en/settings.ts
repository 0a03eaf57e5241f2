export const settings = {
  reminders: {
    title: 'Reminders',
    footnote: 'We remind you 7 days, 2 days and 1 day before a coupon expires.',
    time: 'Time',
    timeDialogTitle: 'Reminder time',
    enabled: 'On',
    disabled: 'Off',
    enableFailure: 'Couldn’t open the phone’s settings. Open them yourself and find Kapsel.',
    notifications: {
      title: 'Notifications',
      consequence: 'Without them we can’t remind you before a coupon expires.',
      enable: 'Turn on notifications',
    },
    exactAlarms: {
      title: 'Exact alarms',
      consequence: 'Without them your phone may delay reminders.',
      enable: 'Allow exact alarms',
    },
  },
  rates: {
    title: 'Rates',
    restoreDefault: 'Restore the default of {{value}} {{unit}}',
    depositPerContainerGrosze: {
      title: 'Deposit per container',
      fieldLabel: 'Deposit',
      hint: 'Stats divide each coupon’s amount by it to count your bottles and cans.',
      error: 'Enter an amount from 0.01 to 10.00 zł',
    },
    co2PerContainerGrams: {
      title: 'CO₂ per container',
      fieldLabel: 'CO₂ saved',
      hint: 'An estimate for one returned bottle or can, used in Stats and the report.',
      error: 'Enter 0 to 10 kg, with up to three decimals',
    },
  },
  data: {
    title: 'Your data',
    footnote:
      'Your coupons are only on this phone. A backup contains their codes, so send it only to people you trust.',
    exportPdf: 'Export PDF',
  },
  app: {
    title: 'App',
    language: 'Language',
    languages: { system: 'Same as phone', pl: 'Polski', en: 'English' },
    share: 'Share the app',
    shareMessage:
      'I keep my bottle-deposit coupons in an app called Kapsel. It reminds me before they expire and shows the code at the till – offline, with no account.',
    shareFailure: 'Couldn’t open sharing. Try again.',
  },
  deleteAll: {
    button: 'Delete all data',
    title: 'Delete all data?',
    message:
      'Coupons, history, badges, settings and reminders will be removed from this phone. This can’t be undone.',
    activeCoupons_one:
      'You have {{count}} active coupon worth {{amount}}. Export a backup first to keep it.',
    activeCoupons_other:
      'You have {{count}} active coupons worth {{amount}}. Export a backup first to keep them.',
    word: 'DELETE',
    fieldLabel: 'Type “{{word}}” to confirm',
    confirm: 'Delete everything',
    success: 'All data deleted',
    filesRemain: 'Coupons deleted, but some temporary files remain. Delete all data once more.',
  },
};
