export const stats = {
  allTime: 'Łącznie',
  recovered: 'Odzyskane',
  containers_one: 'opakowanie',
  containers_few: 'opakowania',
  containers_many: 'opakowań',
  containers_other: 'opakowania',
  co2: 'mniej CO₂',
  lost: 'przepadło',
  chart: { lastMonths: 'Ostatnie 12 miesięcy', year: '{{year}} według miesięcy' },
  history: { title: 'Historia', emptyYear: 'Brak bonów wykorzystanych w {{year}} roku.' },
  empty: {
    title: 'Wykorzystaj bon, aby zobaczyć oszczędności.',
    description: 'Policzymy złotówki, opakowania i\u00A0CO₂.',
  },
};
