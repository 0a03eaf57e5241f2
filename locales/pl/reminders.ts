export const reminders = {
  channelName: 'Przypomnienia o terminach',
  titleTomorrow: 'Bon {{store}} na {{amount}} wygasa jutro',
  titleInDays: 'Bon {{store}} na {{amount}} wygasa za {{dayCount}} dni',
  body: 'Wykorzystaj go do {{date}}.',
  bodySunday: 'Wykorzystaj go do {{date}}. To niedziela, więc sklep może być zamknięty.',
  summaryTitle_one: '{{count}} bon wkrótce wygaśnie, razem {{amount}}',
  summaryTitle_few: '{{count}} bony wkrótce wygasną, razem {{amount}}',
  summaryTitle_many: '{{count}} bonów wkrótce wygaśnie, razem {{amount}}',
  summaryTitle_other: '{{count}} bonu wkrótce wygaśnie, razem {{amount}}',
  summaryBody: 'Najbliższy termin to {{date}}.',
  summaryBodySunday:
    'Najbliższy termin to {{date}}. Część wygasa w niedzielę, gdy sklepy mogą być zamknięte.',
  couponMissing: 'Tego bonu nie ma już w portfelu',
  permissionMissing: 'Przypomnienia są wyłączone',
  enable: 'Włącz',
  schedulingFailed: 'Nie udało się ustawić części przypomnień',
};
