export const shareCard = {
  title: 'Udostępnij',
  send: 'Wyślij',
  couponLabel: 'Bon kaucyjny',
  codeMissing: 'Do kasy weź papierowy bon.',
  codeTooLong: 'Kod jest za długi, aby go pokazać. Do kasy weź papierowy bon.',
  warning: 'Każdy, kto dostanie ten obraz, może wykorzystać bon.',
  statusNotice: {
    expired: 'Ten bon wygasł, więc kasa może go nie przyjąć.',
    redeemed: 'Ten bon jest już wykorzystany.',
  },
  failure: 'Nie udało się udostępnić obrazu. Sprawdź miejsce w telefonie i spróbuj ponownie.',
  fileName: 'kapsel-bon-{{expiryDate}}.png',
};
