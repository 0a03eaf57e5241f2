export const backup = {
  export: {
    title: 'Export JSON backup',
    fileName: 'kapsel-backup-{{date}}.json',
    errorTitle: 'Couldn’t export the backup',
    writeFailure: 'The file couldn’t be prepared. Free up some space on the phone and try again.',
    invalidCoupon: 'Edit the {{store}} coupon of {{amount}} and try again. {{problem}}',
  },
  import: {
    title: 'Import backup',
    exportedAt: 'Backup from {{date}}',
    errorTitle: 'Couldn’t import this file',
    nothingChanged: 'Nothing on this phone has changed.',
    pickAnotherFile: 'Choose another file',
  },
  merge: {
    button: 'Merge',
    description:
      'Merge adds the coupons you don’t have and keeps the newer version of the others. Your settings stay.',
  },
  replace: {
    button: 'Replace',
    description: 'Replace leaves only the coupons, badges and settings from the backup.',
    removed_one: 'It removes {{count}} coupon that isn’t in the backup.',
    removed_other: 'It removes {{count}} coupons that aren’t in the backup.',
    activeAmount: 'That includes {{amount}} you can still spend.',
    reverted_one: 'Newer changes to {{count}} coupon will be lost.',
    reverted_other: 'Newer changes to {{count}} coupons will be lost.',
  },
  result: {
    title: 'Backup imported',
    added: 'Coupons added',
    updated: 'Updated',
    unchanged: 'Unchanged',
    removed: 'Removed',
  },
  errors: {
    unreadable: 'The file couldn’t be opened. Save the .json backup on this phone and try again.',
    empty: 'The file is empty. Download it again or export a new backup.',
    notJson: 'This isn’t a JSON file, or it is cut off or damaged.',
    notBackup: 'This JSON file isn’t a Kapsel backup.',
    unknownVersion: 'This backup has an unknown format version. Update Kapsel and try again.',
    tooLarge: 'The file is too large. A backup can have up to 20 MB.',
    tooManyCoupons: 'There are too many coupons. A backup can hold up to 20,000.',
    invalidField: 'The backup’s “{{field}}” field is missing or has a wrong value.',
    invalidCoupon: 'Coupon {{position}} in the file has an error. {{problem}}',
  },
  problems: {
    inField: '{{problem}} (field “{{field}}”).',
    malformed: 'A value is missing or wrong',
    repeatedId: 'An earlier coupon has the same identifier',
    notCoupon: 'It has no coupon data.',
  },
};
