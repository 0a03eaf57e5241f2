import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

const FIXED_HOLIDAYS_BY_MONTH: Partial<Record<number, readonly number[]>> = {
  1: [1, 6],
  5: [1, 3],
  8: [15],
  11: [1, 11],
  12: [24, 25, 26],
};

/** Easter Sunday, Easter Monday, Pentecost and Corpus Christi, in days after Easter Sunday. */
const MOVABLE_HOLIDAY_OFFSETS = [0, 1, 49, 60];

const MONTHS_WITH_LAST_SUNDAY_TRADING = [1, 4, 6, 8];

/** Gauss's Easter algorithm with Lichtenberg's correction. */
function getEasterSunday(year: number): Date {
  const century = Math.floor(year / 100);
  const leapDayCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + leapDayCorrection - Math.floor((8 * century + 13) / 25);
  const metonicIndex = year % 19;
  const fullMoonOffset = (19 * metonicIndex + lunarShift) % 30;
  const fullMoonCorrection = Math.floor((fullMoonOffset + Math.floor(metonicIndex / 11)) / 29);
  const fullMoonDayOfMarch = 21 + fullMoonOffset - fullMoonCorrection;
  const fullMoonWeekday = new Date(year, 2, fullMoonDayOfMarch).getDay();
  return new Date(year, 2, fullMoonDayOfMarch + 7 - fullMoonWeekday);
}

function countDaysSinceEaster(date: Date): number {
  return differenceInCalendarDays(date, getEasterSunday(date.getFullYear()));
}

export function isPublicHoliday(date: Date): boolean {
  const fixedHolidays = FIXED_HOLIDAYS_BY_MONTH[date.getMonth() + 1] ?? [];
  return (
    fixedHolidays.includes(date.getDate()) ||
    MOVABLE_HOLIDAY_OFFSETS.includes(countDaysSinceEaster(date))
  );
}

/** True on a Sunday on which the Polish Sunday trading ban applies. */
export function isNonTradingSunday(date: Date): boolean {
  if (date.getDay() !== 0) return false;

  const month = date.getMonth() + 1;
  const day = date.getDate();
  const isLastSundayOfMonth = day + 7 > getDaysInMonth(date);
  const isWithinThreeWeeksBeforeChristmasEve = month === 12 && day >= 3 && day < 24;
  const isExempt =
    (isLastSundayOfMonth && MONTHS_WITH_LAST_SUNDAY_TRADING.includes(month)) ||
    isWithinThreeWeeksBeforeChristmasEve ||
    countDaysSinceEaster(date) === -7;
  return !isExempt || isPublicHoliday(date);
}
