import * as fc from 'fast-check';

import { getCalendarDate } from '@/utils/calendarDate';
import { FORMATTERS } from '@/utils/formatters';

test.each([
  ['pl', '2027-05-08', 'dayMonth', '8 maja'],
  ['pl', '2027-05-08', 'monthShort', 'maj'],
  ['pl', '2027-05-08', 'numeric', '08.05.2027'],
  ['pl', '2027-06-08', 'dayMonth', '8 cze'],
  ['en', '2027-05-08', 'dayMonth', '8 May'],
])('formats the %s date %s in the %s style as %s', (language, date, style, expectedText) => {
  expect(FORMATTERS[language].formatCalendarDate(date, style)).toBe(expectedText);
});

test.each(['pl', 'en'])(
  'the numeric form of a calendar date equals that of an instant in %s',
  (language) => {
    const { formatCalendarDate, formatInstant } = FORMATTERS[language];
    const instantArbitrary = fc.date({
      min: new Date(1900, 0, 1),
      max: new Date(2199, 11, 31),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(instantArbitrary, (instant) => {
        expect(formatCalendarDate(getCalendarDate(instant), 'numeric')).toBe(
          formatInstant(instant, 'numeric'),
        );
      }),
    );
  },
);
