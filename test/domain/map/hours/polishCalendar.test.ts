import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';

import { isNonTradingSunday, isPublicHoliday } from '@/domain/map/hours/polishCalendar';

function formatMatchingDays(year, predicate) {
  return eachDayOfInterval({ start: new Date(year, 0, 1), end: new Date(year, 11, 31) })
    .filter(predicate)
    .map((date) => format(date, 'dd.MM'))
    .join(' ');
}

test('finds the 14 public holidays of 2027', () => {
  expect(formatMatchingDays(2027, isPublicHoliday)).toBe(
    '01.01 06.01 28.03 29.03 01.05 03.05 16.05 27.05 15.08 01.11 11.11 24.12 25.12 26.12',
  );
});

test.each([
  [2026, '25.01 29.03 26.04 28.06 30.08 06.12 13.12 20.12'],
  [2027, '31.01 21.03 25.04 27.06 29.08 05.12 12.12 19.12'],
  [2028, '30.01 09.04 30.04 25.06 27.08 03.12 10.12 17.12'],
])('finds the trading Sundays of %i', (year, expectedDays) => {
  const isTradingSunday = (date) => date.getDay() === 0 && !isNonTradingSunday(date);

  expect(formatMatchingDays(year, isTradingSunday)).toBe(expectedDays);
});

test('Easter on the last Sunday of April is not a trading Sunday', () => {
  expect(isNonTradingSunday(new Date(2038, 3, 25))).toBe(true);
});
