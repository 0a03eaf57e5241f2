import type { CalendarMonth } from '@/domain/stats/calendarMonth';
import type { MonthlySavings } from '@/domain/stats/periodSummary';

const EMPTY_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 6;

export interface ChartBar {
  month: CalendarMonth;
  recoveredGrosze: number;
  height: number;
  isHighest: boolean;
}

/** Scales the highest month to `maxHeight`. A month with any amount is taller than an empty one. */
export function buildChartBars(months: readonly MonthlySavings[], maxHeight: number): ChartBar[] {
  const maxGrosze = Math.max(...months.map(({ recoveredGrosze }) => recoveredGrosze));
  return months.map(({ month, recoveredGrosze }) => ({
    month,
    recoveredGrosze,
    height:
      recoveredGrosze === 0
        ? EMPTY_BAR_HEIGHT
        : Math.max(MIN_BAR_HEIGHT, Math.round((recoveredGrosze / maxGrosze) * maxHeight)),
    isHighest: recoveredGrosze > 0 && recoveredGrosze === maxGrosze,
  }));
}
