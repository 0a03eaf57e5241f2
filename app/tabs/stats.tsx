import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { BadgeGrid } from '@/components/badges/BadgeGrid';
import { ReportButton } from '@/components/report/ReportButton';
import { HistoryMonthHeader } from '@/components/stats/HistoryMonthHeader';
import { HistoryRow } from '@/components/stats/HistoryRow';
import { MonthChart } from '@/components/stats/MonthChart';
import { PeriodPicker } from '@/components/stats/PeriodPicker';
import { RecoveredTotal } from '@/components/stats/RecoveredTotal';
import { SavingsTiles } from '@/components/stats/SavingsTiles';
import { StatsEmptyState } from '@/components/stats/StatsEmptyState';
import { StatsSection } from '@/components/stats/StatsSection';
import { TAB_CONTENT_STYLE, TabScreen } from '@/components/ui/layout/TabScreen';
import { AppText } from '@/components/ui/text/AppText';
import { ScreenTitle } from '@/components/ui/text/ScreenTitle';
import { SPACING } from '@/constants/layout';
import type { HistoryItem } from '@/domain/stats/historyItems';
import { usePeriodStats } from '@/hooks/stats/use-period-stats';

function renderHistoryItem({ item }: ListRenderItemInfo<HistoryItem>) {
  if (item.type === 'coupon') return <HistoryRow coupon={item.coupon} />;
  return <HistoryMonthHeader month={item.month} recoveredGrosze={item.recoveredGrosze} />;
}

export function StatsScreen() {
  const { t } = useTranslation();
  const {
    periods,
    period,
    selectPeriod,
    hasSavings,
    summary,
    badges,
    historyItems,
    extendHistory,
  } = usePeriodStats();
  const listRef = useRef<FlatList<HistoryItem>>(null);
  useScrollToTop(listRef);
  const year = period === 'allTime' ? undefined : period;

  return (
    <TabScreen>
      <FlatList
        ref={listRef}
        data={historyItems}
        renderItem={renderHistoryItem}
        onEndReached={extendHistory}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={TAB_CONTENT_STYLE}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <View style={styles.titleRow}>
              <ScreenTitle title={t('common.tabs.Stats')} />
              {hasSavings && <ReportButton initialYear={year} />}
            </View>
            {hasSavings ? (
              <>
                <PeriodPicker periods={periods} selectedPeriod={period} onSelect={selectPeriod} />
                <RecoveredTotal savings={summary.savings} />
              </>
            ) : (
              <StatsEmptyState />
            )}
            <SavingsTiles savings={summary.savings} />
            {summary.savings.redeemedCount > 0 && (
              <StatsSection
                title={year ? t('stats.chart.year', { year }) : t('stats.chart.lastMonths')}
              >
                <MonthChart key={period} monthlySavings={summary.monthlySavings} />
              </StatsSection>
            )}
            <StatsSection title={t('badges.title')}>
              <BadgeGrid badges={badges} />
            </StatsSection>
            {hasSavings && (
              <StatsSection title={t('stats.history.title')}>
                {historyItems.length === 0 && (
                  <AppText color="textSecondary">{t('stats.history.emptyYear', { year })}</AppText>
                )}
              </StatsSection>
            )}
          </View>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
});
