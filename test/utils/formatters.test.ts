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
