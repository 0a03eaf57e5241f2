export const wallet = {
  totalLabel: 'Do odebrania',
  expiringSoon: '{{amount}} wygasa w ciągu 7 dni',
  filters: { active: 'Aktywne', expired: 'Wygasłe', redeemed: 'Wykorzystane' },
  card: {
    active: 'do {{date}}',
    expired: 'był ważny do {{date}}',
    redeemed: 'wykorzystany {{date}}',
    sunday: 'Niedziela – sklep może być zamknięty',
  },
  empty: {
    first: {
      title: 'Nie masz jeszcze bonów – zeskanuj pierwszy',
      description: 'Przypomnimy o nim 7 dni, 2 dni i\u00A0dzień przed końcem ważności.',
    },
    active: {
      title: 'Nie masz aktywnych bonów',
      description: 'Butelki oddane? Zeskanuj bon z automatu.',
    },
    expired: {
      title: 'Nic nie przepadło',
      description: 'Tutaj trafiają bony, których termin minął.',
    },
    redeemed: {
      title: 'Brak wykorzystanych bonów',
      description: 'Pokaż bon przy kasie i oznacz go jako wykorzystany.',
    },
  },
};
