export const MINUTES_PER_DAY = 24 * 60;

/** Minutes since local midnight. `endMinute` is exclusive and exceeds a day for a range past midnight. */
export interface TimeRange {
  startMinute: number;
  endMinute: number;
}

export interface OpeningRule {
  /** Values of `Date.getDay()`. */
  weekdays: readonly number[];
  includesPublicHolidays: boolean;
  excludesNonTradingSundays: boolean;
  /** Empty for an `off` rule. */
  timeRanges: readonly TimeRange[];
  /** A rule after a comma adds to the earlier rules; a rule after a semicolon overrides them. */
  isAdditional: boolean;
}

const SUNDAY = 0;
const WEEKDAY_CODES = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];

const WEEKDAY = `(?:${WEEKDAY_CODES.join('|')})`;
const DAY_SELECTOR = `(?:ph|${WEEKDAY}(?:-${WEEKDAY})?)`;
const TIME_RANGE = '(?:[01]?\\d|2[0-3]):[0-5]\\d-(?:[01]?\\d|2[0-4]):[0-5]\\d';
const TRADING_SUNDAY_COMMENT = '"(?:tylko )?(?:w )?(?:niedziel[ae] )?handlow[ae]"';

const RULE_PATTERN = new RegExp(
  `^(${DAY_SELECTOR}(?:,${DAY_SELECTOR})*) ` +
    `(?:off|closed|(${TIME_RANGE}(?:,${TIME_RANGE})*)( ${TRADING_SUNDAY_COMMENT})?)$`,
);
const ADDITIONAL_RULE_SEPARATOR = /(?<=\d|"|off|closed),(?=[a-z])/;

function normalizeSyntax(openingHours: string): string {
  return openingHours
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?([,;-]) ?/g, '$1')
    .replace(/;$/, '')
    .replace(/^24\/7/, 'mo-su,ph 00:00-24:00')
    .replace(/^(?=\d|off|closed)/, 'mo-su ');
}

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, -3)) * 60 + Number(time.slice(-2));
}

function parseTimeRange(timeRange: string): TimeRange {
  const [startMinute = 0, endMinute = 0] = timeRange.split('-').map(parseMinuteOfDay);
  const endsOnNextDay = endMinute <= startMinute;
  return { startMinute, endMinute: endsOnNextDay ? endMinute + MINUTES_PER_DAY : endMinute };
}

/** `selector` is one weekday or a range, which may wrap around the week as in `fr-mo`. */
function parseWeekdays(selector: string): number[] {
  const firstWeekday = WEEKDAY_CODES.indexOf(selector.slice(0, 2));
  const lastWeekday = WEEKDAY_CODES.indexOf(selector.slice(-2));
  const dayCount = ((lastWeekday - firstWeekday + 7) % 7) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (firstWeekday + offset) % 7);
}

function parseRule(ruleText: string, isAdditional: boolean): OpeningRule | null {
  const [, days, times, tradingSundayComment] = RULE_PATTERN.exec(ruleText) ?? [];
  if (days === undefined) return null;

  const daySelectors = days.split(',');
  const weekdays = daySelectors.filter((selector) => selector !== 'ph').flatMap(parseWeekdays);
  // On a rule for other weekdays, the comment reveals a mistyped weekday.
  if (tradingSundayComment !== undefined && !weekdays.includes(SUNDAY)) return null;

  return {
    weekdays,
    includesPublicHolidays: daySelectors.includes('ph'),
    excludesNonTradingSundays: tradingSundayComment !== undefined,
    timeRanges: times?.split(',').map(parseTimeRange) ?? [],
    isAdditional,
  };
}

/** Parses an OpenStreetMap `opening_hours` value. Returns null when any part of it is unsupported. */
export function parseOpeningHours(openingHours: string): OpeningRule[] | null {
  const rules = normalizeSyntax(openingHours)
    .split(';')
    .flatMap((ruleGroup) =>
      ruleGroup
        .split(ADDITIONAL_RULE_SEPARATOR)
        .map((ruleText, index) => parseRule(ruleText, index > 0)),
    );
  return rules.every((rule) => rule !== null) ? rules : null;
}
