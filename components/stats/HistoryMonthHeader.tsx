import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { getFirstDay, type CalendarMonth } from '@/domain/stats/calendarMonth';
import { useFormatters } from '@/hooks/use-formatters';

interface HistoryMonthHeaderProps {
  month: CalendarMonth;
  recoveredGrosze: number;
}

export function HistoryMonthHeader({ month, recoveredGrosze }: HistoryMonthHeaderProps) {
  const { formatCalendarDate, formatGroszeWithUnit } = useFormatters();
  const monthName = formatCalendarDate(getFirstDay(month), 'monthYear');
  const amountText = formatGroszeWithUnit(recoveredGrosze);

  return (
    <View accessible role="heading" aria-label={`${monthName}, ${amountText}`} style={styles.root}>
      <AppText variant="bodyStrong" color="textSecondary" style={styles.monthText}>
        {monthName}
      </AppText>
      <AppText variant="bodyStrong" color="textSecondary">
        {amountText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  monthText: { textTransform: 'capitalize' },
});
