import { getStatusDate } from '@/domain/coupon/couponLifecycle';
import { getTranslator } from '@/locales/i18n';
import type { CalendarDate } from '@/types/calendar';
import type { Coupon } from '@/types/coupon';
import type { Language } from '@/types/settings';
import { FORMATTERS } from '@/utils/formatters';

const MAX_EXCERPT_LENGTH = 120;

/** The redemption date or the expiry date. The year is omitted when it is the current one. */
export function describeCouponDate(
  coupon: Coupon,
  today: CalendarDate,
  language: Language,
): string {
  const date = getStatusDate(coupon);
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const dateText = FORMATTERS[language].formatCalendarDate(
    date,
    isCurrentYear ? 'dayMonth' : 'dayMonthYear',
  );
  return getTranslator(language)(`wallet.card.${coupon.status}`, { date: dateText });
}

export function getNotesExcerpt(notes: string): string {
  return notes.replace(/\s+/g, ' ').trim().slice(0, MAX_EXCERPT_LENGTH);
}
