import { parseTimestamp } from '@/domain/backup/parseTimestamp';

test.each([
  ['2027-01-09T08:00:00.123Z', '2027-01-09T08:00:00.123Z'],
  ['2027-01-09T08:00:00Z', '2027-01-09T08:00:00.000Z'],
  ['2027-01-09T08:00:00.5Z', '2027-01-09T08:00:00.500Z'],
  ['2027-01-09T08:00:00.123999Z', '2027-01-09T08:00:00.123Z'],
  ['2027-01-09 08:00:00Z', '2027-01-09T08:00:00.000Z'],
  ['2027-01-01T00:30:00+01:00', '2026-12-31T23:30:00.000Z'],
  ['2027-01-09T08:00:00+0530', '2027-01-09T02:30:00.000Z'],
  ['2027-01-09T08:00:00-05', '2027-01-09T13:00:00.000Z'],
  ['2028-02-29T08:00:00.000Z', '2028-02-29T08:00:00.000Z'],
])('converts %s to %s', (text, expectedTimestamp) => {
  expect(parseTimestamp(text)).toBe(expectedTimestamp);
});

test.each([
  ['no time zone', '2027-01-09T08:00:00'],
  ['no time', '2027-01-09'],
  ['a day that does not exist', '2027-02-29T08:00:00.000Z'],
  ['hour 24', '2027-01-09T24:00:00.000Z'],
  ['a year after 2199', '9999-12-31T23:59:59.000Z'],
  ['an offset that moves it before 1900', '1900-01-01T00:00:00+01:00'],
])('rejects a timestamp with %s', (_description, text) => {
  expect(parseTimestamp(text)).toBeNull();
});
