import { getStoreName } from '@/domain/coupon/couponIdentity';
import { isSundayExpiry } from '@/domain/coupon/couponUrgency';
import { getReminderId } from '@/domain/reminders/reminderId';
import type { PlannedReminder } from '@/domain/reminders/reminderPlan';
import { getTranslator } from '@/locales/i18n';
import type { Coupon } from '@/types/coupon';
import type { PendingReminder } from '@/types/services/notifier';
import type { Language } from '@/types/settings';
import { countDaysBetween, getCalendarDate } from '@/utils/calendarDate';
import { FORMATTERS } from '@/utils/formatters';
import { sumGrosze } from '@/utils/money';

type ReminderText = Pick<PendingReminder, 'title' | 'body'>;

function buildCouponText(coupon: Coupon, triggerTime: Date, language: Language): ReminderText {
  const t = getTranslator(language);
  const { formatGroszeWithUnit, formatCalendarDate } = FORMATTERS[language];
  const dayCount = countDaysBetween(getCalendarDate(triggerTime), coupon.expiryDate);
  return {
    title: t(dayCount === 1 ? 'reminders.titleTomorrow' : 'reminders.titleInDays', {
      store: getStoreName(coupon),
      amount: formatGroszeWithUnit(coupon.amountGrosze),
      dayCount,
    }),
    body: t(isSundayExpiry(coupon.expiryDate) ? 'reminders.bodySunday' : 'reminders.body', {
      date: formatCalendarDate(coupon.expiryDate, 'numeric'),
    }),
  };
}

function buildSummaryText(coupons: Coupon[], language: Language): ReminderText {
  const t = getTranslator(language);
  const { formatGroszeWithUnit, formatCalendarDate } = FORMATTERS[language];
  const expiryDates = [...new Set(coupons.map((coupon) => coupon.expiryDate))];
  const firstExpiryDate = expiryDates.reduce((left, right) => (left < right ? left : right));
  return {
    title: t('reminders.summaryTitle', {
      count: coupons.length,
      amount: formatGroszeWithUnit(sumGrosze(coupons)),
    }),
    body: t(
      expiryDates.some(isSundayExpiry) ? 'reminders.summaryBodySunday' : 'reminders.summaryBody',
      {
        date: formatCalendarDate(firstExpiryDate, 'numeric'),
      },
    ),
  };
}

export function buildReminder(
  { triggerTime, coupons }: PlannedReminder,
  language: Language,
): PendingReminder {
  const onlyCoupon = coupons.length === 1 ? coupons[0] : undefined;
  const couponId = onlyCoupon?.id ?? null;
  const text = onlyCoupon
    ? buildCouponText(onlyCoupon, triggerTime, language)
    : buildSummaryText(coupons, language);
  return { id: getReminderId(couponId, triggerTime), couponId, triggerTime, ...text };
}
