import { subDays } from 'date-fns/subDays';

import type { CalendarDate } from '@/types/calendar';
import type { Settings } from '@/types/settings';
import { getLocalTime } from '@/utils/calendarDate';

const DAYS_BEFORE_EXPIRY = [7, 2, 1];

interface ReminderTime {
  daysBeforeExpiry: number;
  triggerTime: Date;
}

/** Returns all three reminder times in chronological order, including those in the past. */
export function listReminderTimes(
  expiryDate: CalendarDate,
  { reminderHour, reminderMinute }: Settings,
): ReminderTime[] {
  const expiryDayStart = getLocalTime(expiryDate);
  return DAYS_BEFORE_EXPIRY.map((daysBeforeExpiry) => {
    const triggerTime = subDays(expiryDayStart, daysBeforeExpiry);
    triggerTime.setHours(reminderHour, reminderMinute);
    return { daysBeforeExpiry, triggerTime };
  });
}
