export const badges = {
  title: 'Odznaki',
  items: {
    firstCoupon: { title: 'Pierwszy bon', rule: 'Wykorzystaj swój pierwszy bon.' },
    tenCoupons: { title: '10 bonów', rule: 'Wykorzystaj 10 bonów.' },
    fiftyCoupons: { title: '50 bonów', rule: 'Wykorzystaj 50 bonów.' },
    hundredZloty: { title: '100 zł', rule: 'Odzyskaj łącznie 100 zł.' },
    threeMonthStreak: {
      title: '3 miesiące z\u00A0rzędu',
      rule: 'Wykorzystaj bon w każdym z trzech kolejnych miesięcy.',
    },
    noLossMonth: {
      title: 'Miesiąc bez strat',
      rule: 'W jednym miesiącu wykorzystaj co najmniej 3 bony i nie pozwól żadnemu wygasnąć.',
    },
  },
  progress: '{{value}} z {{target}}',
  amountProgress: '{{value}} ze {{target}}',
  blockedBy: {
    activeCoupon: 'Wykorzystaj bony wygasające w tym miesiącu',
    expiredCoupon: 'Spróbuj w przyszłym miesiącu',
  },
  locked: 'Do zdobycia: {{caption}}',
  unlocked: 'Zdobyta {{caption}}',
  celebration: 'Nowa odznaka',
};
