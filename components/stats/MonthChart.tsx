import { useState } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { BarPlot, COLUMN_PERCENTAGE, MAX_BAR_HEIGHT } from '@/components/stats/BarPlot';
import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { getFirstDay } from '@/domain/stats/calendarMonth';
import { buildChartBars } from '@/domain/stats/chartBars';
import { CHART_MONTH_COUNT, type MonthlySavings } from '@/domain/stats/periodSummary';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';

interface MonthChartProps {
  monthlySavings: readonly MonthlySavings[];
}

/** A box that is centred on the bar and reaches the nearer edge. A wider value grows inward. */
function getValueBoxStyle(barIndex: number): TextStyle {
  const sideColumnCount = Math.min(barIndex, CHART_MONTH_COUNT - 1 - barIndex);
  return {
    alignSelf: sideColumnCount === barIndex ? 'flex-start' : 'flex-end',
    minWidth: `${(2 * sideColumnCount + 1) * COLUMN_PERCENTAGE}%`,
  };
}

export function MonthChart({ monthlySavings }: MonthChartProps) {
  const { formatCalendarDate, formatGroszeWithUnit } = useFormatters();
  const { hapticFeedback } = useServices();
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);

  const bars = buildChartBars(monthlySavings, MAX_BAR_HEIGHT);
  const highestIndex = bars.findLastIndex((bar) => bar.isHighest);
  const selectedIndex = pressedIndex ?? Math.max(highestIndex, 0);

  function selectBar(barIndex: number) {
    hapticFeedback.signalSelection();
    setPressedIndex(barIndex);
  }

  return (
    <View style={styles.root}>
      <AppText
        isCentered
        variant="bodyStrong"
        color="primary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.valueText, getValueBoxStyle(selectedIndex)]}
        testID="chart-value"
      >
        {formatGroszeWithUnit(bars[selectedIndex]?.recoveredGrosze ?? 0)}
      </AppText>
      <View role="radiogroup" style={styles.columns}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <BarPlot bars={bars} selectedIndex={selectedIndex} />
        </View>
        {bars.map(({ month, recoveredGrosze }, barIndex) => {
          const monthName = formatCalendarDate(getFirstDay(month), 'monthYear');
          const isSelected = barIndex === selectedIndex;
          return (
            <TouchTarget
              key={month}
              role="radio"
              label={`${monthName}: ${formatGroszeWithUnit(recoveredGrosze)}`}
              aria-checked={isSelected}
              onPress={() => selectBar(barIndex)}
              style={styles.column}
            >
              <AppText
                isCentered
                variant="pill"
                color={isSelected ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                numberOfLines={1}
                style={styles.monthText}
              >
                {formatCalendarDate(getFirstDay(month), 'monthShort')}
              </AppText>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: 2 },
  valueText: { fontWeight: '900' },
  columns: { flexDirection: 'row' },
  // Twelve columns of the minimum touch width do not fit a phone, so each takes the full height.
  column: { flex: 1, minWidth: 0, paddingTop: MAX_BAR_HEIGHT + SPACING.xs },
  monthText: { fontSize: 10 },
});
