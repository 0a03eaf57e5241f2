import type { Timestamp } from '@/types/calendar';
import { isCalendarDate } from '@/utils/calendarDate';

// The years of isCalendarDate. Near year 0 or 9999, an offset leaves the four-digit stored form.
const DATE = String.raw`(?:19|20|21)\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const HOUR = String.raw`(?:[01]\d|2[0-3])`;
const TIME = String.raw`${HOUR}:[0-5]\d:[0-5]\d`;

const STORED_TIMESTAMP_PATTERN = new RegExp(String.raw`^${DATE}T${TIME}\.\d{3}Z$`);
const ISO_TIMESTAMP_PATTERN = new RegExp(
  String.raw`^(${DATE})[T ](${TIME})(?:\.(\d+))?(?:Z|([+-]${HOUR})(?::?([0-5]\d))?)$`,
);

/** Skips the slower calendar check for the days that every month has. */
function hasExistingDay(timestampText: string): boolean {
  return timestampText.slice(8, 10) <= '28' || isCalendarDate(timestampText.slice(0, 10));
}

/** Converts an ISO 8601 timestamp with a time zone to the stored UTC form, or returns null. */
export function parseTimestamp(text: string): Timestamp | null {
  if (!hasExistingDay(text)) return null;
  if (STORED_TIMESTAMP_PATTERN.test(text)) return text;

  const match = ISO_TIMESTAMP_PATTERN.exec(text);
  if (!match) return null;
  const [, date, time, fractionDigits = '', offsetHours = '+00', offsetMinutes = '00'] = match;
  // ECMAScript defines date parsing only for three fraction digits and a full offset.
  const milliseconds = fractionDigits.padEnd(3, '0').slice(0, 3);
  const instant = new Date(`${date}T${time}.${milliseconds}${offsetHours}:${offsetMinutes}`);
  const timestamp = instant.toISOString();
  return STORED_TIMESTAMP_PATTERN.test(timestamp) ? timestamp : null;
}
