export const report = {
  title: 'Raport PDF',
  description:
    'Sumy miesięczne, bilans ekologiczny i\u00A0lista bonów z\u00A0wybranego roku. Raport nie zawiera kodów.',
  redeemed: 'Wykorzystane',
  create: 'Utwórz PDF',
  creating: 'Tworzenie PDF…',
  failure: {
    printFailed: 'Nie udało się utworzyć raportu. Zwolnij miejsce w telefonie i spróbuj ponownie.',
    shareFailed: 'Nie udało się udostępnić raportu. Spróbuj ponownie.',
  },
  fileName: 'kapsel-raport-{{year}}.pdf',
  document: {
    title: 'Raport kaucji {{year}}',
    createdOn: 'Stan na {{date}}',
    rates:
      'Przyjęto {{deposit}} kaucji i {{co2Grams}} g CO₂ na opakowanie. Liczba opakowań odczytana z bonu zastępuje szacunek.',
    coupons: 'Bony',
    noCoupons: 'Brak bonów w {{year}} roku.',
    total: 'Razem',
  },
  columns: {
    month: 'Miesiąc',
    containers: 'Opakowania',
    store: 'Sklep i notatka',
    issueDate: 'Wydany',
    status: 'Status',
    amount: 'Kwota',
  },
  status: { active: 'Ważny do', expired: 'Wygasł', redeemed: 'Wykorzystany' },
};
