import { isSunday } from 'date-fns/isSunday';
import type { TFunction } from 'i18next';

import type { StatusTone } from '@/constants/palettes';
import type { CalendarDate } from '@/types/calendar';
import type { Coupon } from '@/types/coupon';
import { countDaysBetween, getLocalTime } from '@/utils/calendarDate';

export const WARNING_DAY_COUNT = 7;
const DANGER_DAY_COUNT = 2;

interface StatusDescription {
  tone: StatusTone;
  label: string;
}

function getUrgencyTone(remainingDayCount: number): StatusTone {
  if (remainingDayCount <= DANGER_DAY_COUNT) return 'danger';
  return remainingDayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral';
}

function formatRemainingDays(remainingDayCount: number, t: TFunction): string {
  if (remainingDayCount === 0) return t('common.status.today');
  if (remainingDayCount === 1) return t('common.status.tomorrow');
  return t('common.dayCount', { count: remainingDayCount });
}

export function describeCouponStatus(
  coupon: Coupon,
  today: CalendarDate,
  t: TFunction,
): StatusDescription {
  if (coupon.status === 'redeemed') return { tone: 'success', label: t('common.status.redeemed') };
  if (coupon.status === 'expired') return { tone: 'neutral', label: t('common.status.expired') };
  const remainingDayCount = countDaysBetween(today, coupon.expiryDate);
  return {
    tone: getUrgencyTone(remainingDayCount),
    label: formatRemainingDays(remainingDayCount, t),
  };
}

/** Most shops in Poland are closed on Sundays, so such a coupon may have one usable day fewer. */
export function isSundayExpiry(expiryDate: CalendarDate): boolean {
  return isSunday(getLocalTime(expiryDate));
}
