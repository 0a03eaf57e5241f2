export const report = {
  title: 'PDF report',
  description: 'Monthly totals, eco totals and the coupon list for one year, without coupon codes.',
  redeemed: 'Redeemed',
  create: 'Create PDF',
  creating: 'Creating PDF…',
  failure: {
    printFailed: 'Couldn’t create the PDF. Free up some space on the phone and try again.',
    shareFailed: 'Couldn’t share the PDF. Try again.',
  },
  fileName: 'kapsel-report-{{year}}.pdf',
  document: {
    title: 'Deposit report {{year}}',
    createdOn: 'As of {{date}}',
    rates:
      'Estimated at {{deposit}} and {{co2Grams}} g of CO₂ per bottle or can. A count printed on a coupon replaces the estimate.',
    coupons: 'Coupons',
    noCoupons: 'No coupons in {{year}}.',
    total: 'Total',
  },
  columns: {
    month: 'Month',
    containers: 'Bottles',
    store: 'Store and note',
    issueDate: 'Issued',
    status: 'Status',
    amount: 'Amount',
  },
  status: { active: 'Valid until', expired: 'Expired', redeemed: 'Redeemed' },
};
