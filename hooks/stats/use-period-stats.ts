import { useMemo, useState } from 'react';

import { listBadgeStates } from '@/domain/badges/badgeProgress';
import { buildHistoryItems, HISTORY_PAGE_MONTH_COUNT } from '@/domain/stats/historyItems';
import { groupCouponsByMonth, hasRedemptions } from '@/domain/stats/monthGroups';
import { listYears, summarizePeriod, type Period } from '@/domain/stats/periodSummary';
import { useSelectorWhileFocused } from '@/hooks/stats/use-selector-while-focused';
import { selectVisibleCoupons } from '@/store/coupons/couponSelectors';
import { selectSettings, selectToday } from '@/store/selectors';

/** Everything that the Stats tab shows for the selected period. */
export function usePeriodStats() {
  const coupons = useSelectorWhileFocused(selectVisibleCoupons);
  const unlockedBadges = useSelectorWhileFocused((state) => state.badges);
  const settings = useSelectorWhileFocused(selectSettings);
  const today = useSelectorWhileFocused(selectToday);
  const [selectedPeriod, selectPeriod] = useState<Period>('allTime');
  const [historyMonthCount, setHistoryMonthCount] = useState(HISTORY_PAGE_MONTH_COUNT);

  const groups = useMemo(() => groupCouponsByMonth(coupons), [coupons]);

  const overview = useMemo(() => {
    const periods: Period[] = ['allTime', ...listYears(groups, today)];
    const hasSavings = groups.some(hasRedemptions);
    // A delete or an undo can remove the selected year, or the whole picker.
    const period = hasSavings && periods.includes(selectedPeriod) ? selectedPeriod : 'allTime';
    return {
      periods,
      period,
      hasSavings,
      summary: summarizePeriod(groups, period, settings, today),
      badges: listBadgeStates(groups, unlockedBadges, today),
    };
  }, [groups, selectedPeriod, settings, today, unlockedBadges]);

  const periodGroups = overview.summary.groups;
  const historyItems = useMemo(
    () => buildHistoryItems(periodGroups, historyMonthCount),
    [periodGroups, historyMonthCount],
  );

  function extendHistory() {
    if (historyMonthCount < periodGroups.length) {
      setHistoryMonthCount(historyMonthCount + HISTORY_PAGE_MONTH_COUNT);
    }
  }

  return { ...overview, selectPeriod, historyItems, extendHistory };
}
