export const couponDetail = {
  showAtTill: 'Pokaż przy kasie',
  markRedeemed: 'Oznacz jako wykorzystany',
  undoRedeem: 'Cofnij wykorzystanie',
  edit: 'Edytuj',
  shareCard: 'Udostępnij bon',
  redeemedOn: 'Wykorzystany {{date}}',
  wasValidUntil: 'Był ważny do {{date}}',
  sundayNotice: 'Ostatni dzień ważności to niedziela – sklep może być zamknięty.',
  expiredNotice:
    'Papierowy bon trafił do kasy na czas? Oznacz go jako wykorzystany, a doliczymy kwotę do oszczędności.',
  keepPaper:
    'Zachowaj papierowy bon, dopóki go nie wykorzystasz. Nie każda kasa czyta kody z ekranu.',
  code: {
    symbol: 'Kod do zeskanowania',
    tooLong: 'Ten kod jest za długi, aby go tu wyświetlić.',
    missingTitle: 'Bon bez kodu',
    missingHint: 'Przy kasie pokaż papierowy bon.',
  },
  fields: {
    redeemedAt: 'Wykorzystano',
    containerCount: 'Opakowania',
    estimatedCount: 'około {{containerCount}}',
    format: 'Format kodu',
  },
  reminders: {
    title: 'Przypomnienia',
    daysBefore_one: '{{count}} dzień wcześniej',
    daysBefore_few: '{{count}} dni wcześniej',
    daysBefore_many: '{{count}} dni wcześniej',
    daysBefore_other: '{{count}} dnia wcześniej',
    scheduled: 'zaplanowane',
    blocked: 'wyłączone',
    past: 'termin minął',
  },
  missing: {
    title: 'Tego bonu już nie ma',
    description: 'Został usunięty z tego telefonu.',
  },
};
