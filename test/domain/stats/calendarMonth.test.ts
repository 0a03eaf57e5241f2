/** @jest-environment ./test/support/setup/timeZoneEnvironment.js */
import { format } from 'date-fns/format';
import fc from 'fast-check';

import { addCalendarMonths, getLocalMonth } from '@/domain/stats/calendarMonth';

test.each([
  ['Europe/Warsaw', '2026-12-31T22:59:59.999Z', '2026-12'],
  ['Europe/Warsaw', '2026-12-31T23:00:00.000Z', '2027-01'],
  ['Europe/Warsaw', '2026-06-30T22:00:00.000Z', '2026-07'],
  ['Europe/Warsaw', '2027-02-28T23:00:00.000Z', '2027-03'],
  ['America/Chicago', '2027-01-01T05:59:59.999Z', '2026-12'],
])('in %s, %s is in the month %s', (timeZone, timestamp, expectedMonth) => {
  setTimeZone(timeZone);

  expect(getLocalMonth(timestamp)).toBe(expectedMonth);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'getLocalMonth agrees with date-fns in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    fc.assert(
      fc.property(fc.nat({ max: 3 * 365 * 24 }), (hourCount) => {
        const instant = new Date(Date.UTC(2026, 0, 1, hourCount));
        expect(getLocalMonth(instant.toISOString())).toBe(format(instant, 'yyyy-MM'));
      }),
      { numRuns: 500 },
    );
  },
);

test.each([
  ['2026-11', 2, '2027-01'],
  ['2027-01', -11, '2026-02'],
])('%s plus %i months is %s', (month, monthCount, expectedMonth) => {
  expect(addCalendarMonths(month, monthCount)).toBe(expectedMonth);
});
