import { weakMapMemoize } from '@reduxjs/toolkit';

import { getStoreName } from '@/domain/coupon/couponIdentity';
import { isSundayExpiry } from '@/domain/coupon/couponUrgency';
import { getReminderId } from '@/domain/reminders/reminderId';
import type { PlannedReminder } from '@/domain/reminders/reminderPlan';
import { getTranslator } from '@/locales/i18n';
import type { CalendarDate } from '@/types/calendar';
import type { PendingReminder } from '@/types/services/notifier';
import type { Language } from '@/types/settings';
import { countDaysBetween, getCalendarDate } from '@/utils/calendarDate';
import { FORMATTERS } from '@/utils/formatters';
import { sumGrosze } from '@/utils/money';

type ReminderText = Pick<PendingReminder, 'title' | 'body'>;

export type ReminderBuilder = (reminder: PlannedReminder, language: Language) => PendingReminder;

function formatCouponText(
  language: Language,
  store: string,
  amountGrosze: number,
  triggerDate: CalendarDate,
  expiryDate: CalendarDate,
): ReminderText {
  const t = getTranslator(language);
  const { formatGroszeWithUnit, formatCalendarDate } = FORMATTERS[language];
  const dayCount = countDaysBetween(triggerDate, expiryDate);
  const titleKey = dayCount === 1 ? 'reminders.titleTomorrow' : 'reminders.titleInDays';
  const bodyKey = isSundayExpiry(expiryDate) ? 'reminders.bodySunday' : 'reminders.body';
  return {
    title: t(titleKey, { store, amount: formatGroszeWithUnit(amountGrosze), dayCount }),
    body: t(bodyKey, { date: formatCalendarDate(expiryDate, 'numeric') }),
  };
}

function formatSummaryText(
  language: Language,
  couponCount: number,
  totalGrosze: number,
  ...expiryDates: CalendarDate[]
): ReminderText {
  const t = getTranslator(language);
  const { formatGroszeWithUnit, formatCalendarDate } = FORMATTERS[language];
  const firstExpiryDate = expiryDates.reduce((left, right) => (left < right ? left : right));
  const bodyKey = expiryDates.some(isSundayExpiry)
    ? 'reminders.summaryBodySunday'
    : 'reminders.summaryBody';
  return {
    title: t('reminders.summaryTitle', {
      count: couponCount,
      amount: formatGroszeWithUnit(totalGrosze),
    }),
    body: t(bodyKey, { date: formatCalendarDate(firstExpiryDate, 'numeric') }),
  };
}

/** The builder caches its texts: a save changes three reminders, and translating all 50 is slow. */
export function createReminderBuilder(): ReminderBuilder {
  const getCouponText = weakMapMemoize(formatCouponText);
  const getSummaryText = weakMapMemoize(formatSummaryText);

  return ({ triggerTime, coupons }, language) => {
    const onlyCoupon = coupons.length === 1 ? coupons[0] : undefined;
    const couponId = onlyCoupon?.id ?? null;
    const text = onlyCoupon
      ? getCouponText(
          language,
          getStoreName(onlyCoupon),
          onlyCoupon.amountGrosze,
          getCalendarDate(triggerTime),
          onlyCoupon.expiryDate,
        )
      : getSummaryText(
          language,
          coupons.length,
          sumGrosze(coupons),
          ...new Set(coupons.map((coupon) => coupon.expiryDate)),
        );
    return { id: getReminderId(couponId, triggerTime), couponId, triggerTime, ...text };
  };
}
