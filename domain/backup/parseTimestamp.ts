import type { Timestamp } from '@/types/calendar';
import { isCalendarDate } from '@/utils/calendarDate';

const DATE = String.raw`\d{4}-\d\d-\d\d`;
const HOUR = String.raw`(?:[01]\d|2[0-3])`;
const TIME = String.raw`${HOUR}:[0-5]\d:[0-5]\d`;

const STORED_TIMESTAMP_PATTERN = new RegExp(String.raw`^${DATE}T${TIME}\.\d{3}Z$`);
const ISO_TIMESTAMP_PATTERN = new RegExp(
  String.raw`^(${DATE})[T ](${TIME})(?:\.(\d+))?(?:Z|([+-]${HOUR})(?::?([0-5]\d))?)$`,
);

function startsWithCalendarDate(timestampText: string): boolean {
  return isCalendarDate(timestampText.slice(0, 10));
}

/** Converts an ISO 8601 timestamp with a time zone to the stored UTC form, or returns null. */
export function parseTimestamp(text: string): Timestamp | null {
  if (!startsWithCalendarDate(text)) return null;
  if (STORED_TIMESTAMP_PATTERN.test(text)) return text;

  const match = ISO_TIMESTAMP_PATTERN.exec(text);
  if (!match) return null;
  const [, date, time, fractionDigits = '', offsetHours = '+00', offsetMinutes = '00'] = match;
  // ECMAScript defines date parsing only for three fraction digits and a full offset.
  const milliseconds = fractionDigits.padEnd(3, '0').slice(0, 3);
  const instant = new Date(`${date}T${time}.${milliseconds}${offsetHours}:${offsetMinutes}`);
  const timestamp = instant.toISOString();
  // The offset can move the instant out of the supported years.
  return startsWithCalendarDate(timestamp) ? timestamp : null;
}
