import fc from 'fast-check';
import OpeningHours from 'opening_hours';

import { isPublicHoliday } from '@/domain/map/hours/polishCalendar';
import { getOpeningStatus } from '@/domain/map/openingHours';

const POLAND = { lat: '52', lon: '19', address: { country_code: 'pl', state: '' } };
const HALF_HOURS_PER_DAY = 48;

function formatHalfHour(halfHourIndex) {
  const hour = String(Math.floor(halfHourIndex / 2)).padStart(2, '0');
  return `${hour}:${halfHourIndex % 2 === 0 ? '00' : '30'}`;
}

function joinArbitraries(itemArbitrary, separatorArbitrary) {
  return fc
    .array(fc.tuple(separatorArbitrary, itemArbitrary), { minLength: 1, maxLength: 3 })
    .map((pairs) => pairs.flat().slice(1).join(''));
}

const weekday = fc.constantFrom('Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su');
const weekdayRange = fc
  .uniqueArray(weekday, { minLength: 1, maxLength: 2 })
  .map((weekdays) => weekdays.join('-'));
const weekdayList = joinArbitraries(weekdayRange, fc.constant(','));
const timePair = fc
  .uniqueArray(fc.nat(HALF_HOURS_PER_DAY - 1), { minLength: 2, maxLength: 2 })
  .map((halfHourIndexes) => halfHourIndexes.map(formatHalfHour).sort());
const sameDayRanges = joinArbitraries(
  timePair.map(([earlier, later]) => `${earlier}-${later}`),
  fc.constant(','),
);
const overnightRange = timePair.map(([earlier, later]) => `${later}-${earlier}`);
const sameDayRangesOrOff = fc.oneof(sameDayRanges, sameDayRanges, fc.constant('off'));

function createRuleArbitrary(timesArbitrary) {
  return fc.tuple(weekdayList, timesArbitrary).map((parts) => parts.join(' '));
}

/** Compares every half hour of the week that starts on `firstDay` January 2027. */
function expectWeekToMatchOracle(openingHours, firstDay) {
  const oracle = new OpeningHours(openingHours, POLAND);
  const instants = Array.from(
    { length: 7 * HALF_HOURS_PER_DAY },
    (_, index) => new Date(2027, 0, firstDay, 0, index * 30),
  );
  const mismatches = instants.filter(
    (instant) =>
      getOpeningStatus(openingHours, instant) !== (oracle.getState(instant) ? 'open' : 'closed'),
  );
  expect(mismatches).toEqual([]);
}

const weeklyRules = joinArbitraries(
  createRuleArbitrary(sameDayRangesOrOff),
  fc.constantFrom('; ', ', '),
);

test('agrees with opening_hours on overriding and additional rules', () => {
  fc.assert(
    fc.property(weeklyRules, (rules) => expectWeekToMatchOracle(rules, 11)),
    { numRuns: 50 },
  );
});

test('agrees with opening_hours on ranges past midnight that no rule overrides', () => {
  const overnightRules = joinArbitraries(createRuleArbitrary(overnightRange), fc.constant(', '));

  fc.assert(
    fc.property(overnightRules, (rules) => expectWeekToMatchOracle(rules, 11)),
    { numRuns: 25 },
  );
});

test('agrees with opening_hours on a PH rule in the week of 6 January', () => {
  fc.assert(
    fc.property(weeklyRules, sameDayRangesOrOff, (rules, holidayTimes) =>
      expectWeekToMatchOracle(`${rules}; PH ${holidayTimes}`, 4),
    ),
    { numRuns: 25 },
  );
});

test('agrees with opening_hours on the public holidays of 2026 to 2050', () => {
  const oracle = new OpeningHours('PH', POLAND);
  const dates = Array.from({ length: 25 * 365 }, (_, index) => new Date(2026, 0, 1 + index, 12));

  expect(dates.filter(isPublicHoliday)).toEqual(dates.filter((date) => oracle.getState(date)));
});
