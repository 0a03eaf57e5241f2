import { getOpeningStatus } from '@/domain/map/openingHours';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';
const TRADING_SUNDAY = '2027-01-31';
const HOLIDAY_WEDNESDAY = '2027-01-06';

function getStatusAt(openingHours, date, time) {
  return getOpeningStatus(openingHours, new Date(`${date}T${time}`));
}

test.each([
  ['06:59', 'closed'],
  ['07:00', 'open'],
  ['21:59', 'open'],
  ['22:00', 'closed'],
])('a range includes its start and excludes its end: %s is %s', (time, expectedStatus) => {
  expect(getStatusAt('Mo-Sa 07:00-22:00', MONDAY, time)).toBe(expectedStatus);
});

test('a weekday without a rule is closed', () => {
  expect(getStatusAt('Mo,We-Fr 07:00-22:00', TUESDAY, '12:00')).toBe('closed');
});

test('a weekday range wraps around the week', () => {
  expect(getStatusAt('Fr-Mo 07:00-22:00', SUNDAY, '12:00')).toBe('open');
});

test('a value without weekdays applies to every day', () => {
  expect(getStatusAt('06:00-23:00', SUNDAY, '12:00')).toBe('open');
});

test('the gap between two ranges is closed', () => {
  expect(getStatusAt('Mo 08:00-12:00,13:00-17:00', MONDAY, '12:30')).toBe('closed');
});

test('a rule after a semicolon overrides earlier rules', () => {
  expect(getStatusAt('Mo-Sa 06:00-22:00; Sa 10:00-14:00', SATURDAY, '08:00')).toBe('closed');
});

test('a rule after a comma adds to earlier rules', () => {
  expect(getStatusAt('Mo-Sa 06:00-09:00, Sa 10:00-14:00', SATURDAY, '08:00')).toBe('open');
});

test.each(['24/7; Su off', 'Mo-Su 06:00-22:00, Su closed', 'closed'])(
  '%s is closed on Sunday',
  (openingHours) => {
    expect(getStatusAt(openingHours, SUNDAY, '12:00')).toBe('closed');
  },
);

test.each(['mo-sa 6:00 - 22:00', ' Mo, Tu  06:00-22:00; ', 'Su 09:00-10:00,Mo 06:00-22:00'])(
  'accepts the loose syntax of "%s"',
  (openingHours) => {
    expect(getStatusAt(openingHours, MONDAY, '12:00')).toBe('open');
  },
);

test.each([
  null,
  '',
  'od świtu do zmierzchu',
  'Mo-Fr',
  'Mo-Su 08:00+',
  'Mo 25:00-26:00',
  'Mo 08:00-12:00; 13:00-17:00',
  'Mo-Sa 06:00-22:00; Nov-Mar off',
  'Mo-Sa 06:00-22:00 "po umówieniu"',
])('the unsupported value %j is unknown', (openingHours) => {
  expect(getStatusAt(openingHours, MONDAY, '12:00')).toBe('unknown');
});

describe('a range past midnight', () => {
  test.each([
    [FRIDAY, '00:30', 'closed'],
    [SATURDAY, '00:30', 'open'],
    [SATURDAY, '01:00', 'closed'],
  ])('ends on the next day: %s %s is %s', (date, time, expectedStatus) => {
    expect(getStatusAt('Fr 06:00-01:00', date, time)).toBe(expectedStatus);
  });

  test('continues into a day that has its own hours', () => {
    expect(getStatusAt('Fr 06:00-01:00; Sa 06:00-23:00', SATURDAY, '00:30')).toBe('open');
  });

  test('stops at a day that is off', () => {
    expect(getStatusAt('Mo-Sa 06:00-01:00; Su off', SUNDAY, '00:30')).toBe('closed');
  });

  test('continues after the 23-hour day of a daylight saving change', () => {
    expect(getStatusAt('Su 06:00-01:00', '2026-03-30', '00:30')).toBe('open');
  });

  test('is unknown when it starts on a public holiday without a rule', () => {
    expect(getStatusAt('Mo-Sa 06:00-01:00', '2027-01-07', '00:30')).toBe('unknown');
  });
});

test.each([
  ['Mo-Sa 06:00-22:00', 'unknown'],
  ['Mo-Sa 06:00-22:00; PH off', 'closed'],
  ['Mo-Sa 06:00-08:00; Su,PH 10:00-18:00', 'open'],
  ['24/7', 'open'],
])('on a public holiday, %s is %s', (openingHours, expectedStatus) => {
  expect(getStatusAt(openingHours, HOLIDAY_WEDNESDAY, '12:00')).toBe(expectedStatus);
});

describe.each(['tylko niedziele handlowe', 'Tylko w niedziele handlowe', 'Niedziela handlowa'])(
  'a Sunday rule with the comment "%s"',
  (comment) => {
    const openingHours = `Mo-Sa 06:00-22:00; Su 09:00-18:00 "${comment}"`;

    test('applies on a trading Sunday', () => {
      expect(getStatusAt(openingHours, TRADING_SUNDAY, '12:00')).toBe('open');
    });

    test('does not apply on another Sunday', () => {
      expect(getStatusAt(openingHours, SUNDAY, '12:00')).toBe('closed');
    });
  },
);

test('the trading Sunday comment leaves the other weekdays of its rule open', () => {
  expect(getStatusAt('Mo-Su 06:00-22:00 "tylko niedziele handlowe"', MONDAY, '12:00')).toBe('open');
});

test('the trading Sunday comment on a rule without Sunday is unknown', () => {
  expect(getStatusAt('Sa 09:00-18:00 "tylko niedziele handlowe"', SATURDAY, '12:00')).toBe(
    'unknown',
  );
});
