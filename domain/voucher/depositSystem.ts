/** The deposit system started in 2025, so an earlier date is a misreading. */
export const EARLIEST_ISSUE_DATE = '2025-01-01';

export const MAX_PERIOD_DAYS = 366;

export const UNIT_PRICES_GROSZE = { plasticOrCan: 50, glass: 100, nonDeposit: 10 };

/** True when some set of containers adds up to `grosze`. */
export function isSumOfUnitPrices(grosze: number): boolean {
  return grosze % UNIT_PRICES_GROSZE.nonDeposit === 0;
}
