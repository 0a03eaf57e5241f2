import { isSameDay } from 'date-fns/isSameDay';

import { listReminderTimes } from '@/domain/reminders/reminderTimes';
import type { Coupon } from '@/types/coupon';
import type { PendingReminder } from '@/types/services/notifier';
import type { Settings } from '@/types/settings';
import { groupItems } from '@/utils/groupItems';

/** Android's limit. iOS keeps 64 and silently drops the others. */
const MAX_PENDING_REMINDER_COUNT = 50;

export interface PlannedReminder {
  triggerTime: Date;
  /** More than one coupon when the reminders of a day are merged. */
  coupons: Coupon[];
}

interface ReminderPlan {
  /** Chronological. */
  upcomingReminders: PlannedReminder[];
  /** Due earlier today and still valid. An inexact alarm fires late, so these must stay pending. */
  overdueReminders: PendingReminder[];
}

/** Returns one entry for each day with reminders, in chronological order, including past days. */
function groupRemindersByDay(coupons: readonly Coupon[], settings: Settings): PlannedReminder[] {
  const activeCoupons = coupons.filter((coupon) => coupon.status === 'active');
  const couponsByTimeMs = new Map<number, Coupon[]>();
  for (const [expiryDate, expiringCoupons] of groupItems(
    activeCoupons,
    (coupon) => coupon.expiryDate,
  )) {
    for (const { triggerTime } of listReminderTimes(expiryDate, settings)) {
      const timeMs = triggerTime.getTime();
      couponsByTimeMs.set(timeMs, expiringCoupons.concat(couponsByTimeMs.get(timeMs) ?? []));
    }
  }
  return Array.from(couponsByTimeMs, ([timeMs, dayCoupons]) => ({
    triggerTime: new Date(timeMs),
    coupons: dayCoupons,
  })).sort((left, right) => left.triggerTime.getTime() - right.triggerTime.getTime());
}

function fitIntoLimit(dailyReminders: PlannedReminder[], maxCount: number): PlannedReminder[] {
  const unmergedCount = dailyReminders.reduce((count, { coupons }) => count + coupons.length, 0);
  if (unmergedCount > maxCount) return dailyReminders.slice(0, maxCount);
  return dailyReminders.flatMap(({ triggerTime, coupons }) =>
    coupons.map((coupon) => ({ triggerTime, coupons: [coupon] })),
  );
}

function isPartOfDay(
  reminder: PendingReminder,
  { triggerTime, coupons }: PlannedReminder,
): boolean {
  if (reminder.triggerTime.getTime() !== triggerTime.getTime()) return false;
  return reminder.couponId === null || coupons.some((coupon) => coupon.id === reminder.couponId);
}

export function planReminders(
  coupons: readonly Coupon[],
  settings: Settings,
  now: Date,
  pendingReminders: readonly PendingReminder[] = [],
): ReminderPlan {
  const dailyReminders = groupRemindersByDay(coupons, settings);
  const lastDueDay = dailyReminders.findLast(({ triggerTime }) => triggerTime <= now);
  const overdueReminders =
    lastDueDay && isSameDay(lastDueDay.triggerTime, now)
      ? pendingReminders.filter((reminder) => isPartOfDay(reminder, lastDueDay))
      : [];
  const upcomingReminders = fitIntoLimit(
    dailyReminders.filter(({ triggerTime }) => triggerTime > now),
    MAX_PENDING_REMINDER_COUNT - overdueReminders.length,
  );
  return { upcomingReminders, overdueReminders };
}
