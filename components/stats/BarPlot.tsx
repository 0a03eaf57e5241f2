import { Line, Rect, Svg } from 'react-native-svg';

import type { ChartBar } from '@/domain/stats/chartBars';
import { CHART_MONTH_COUNT } from '@/domain/stats/periodSummary';
import { usePalette } from '@/hooks/ui/use-palette';

export const MAX_BAR_HEIGHT = 108;
export const COLUMN_PERCENTAGE = 100 / CHART_MONTH_COUNT;

const BAR_PERCENTAGE = COLUMN_PERCENTAGE * 0.74;

interface BarPlotProps {
  bars: readonly ChartBar[];
  selectedIndex: number;
}

function getCenterPercentage(barIndex: number): number {
  return (barIndex + 0.5) * COLUMN_PERCENTAGE;
}

/** Draws the bars, and a line from the selected one up to its value. */
export function BarPlot({ bars, selectedIndex }: BarPlotProps) {
  const palette = usePalette();
  const lineX = `${getCenterPercentage(selectedIndex)}%`;

  return (
    <Svg width="100%" height={MAX_BAR_HEIGHT}>
      <Line
        x1={lineX}
        x2={lineX}
        y1={0}
        y2={MAX_BAR_HEIGHT}
        stroke={palette.primary}
        strokeDasharray="2 3"
      />
      {bars.map(({ month, height }, barIndex) => (
        <Rect
          key={month}
          x={`${getCenterPercentage(barIndex) - BAR_PERCENTAGE / 2}%`}
          y={MAX_BAR_HEIGHT - height}
          width={`${BAR_PERCENTAGE}%`}
          height={height}
          rx={Math.min(4, height / 2)}
          fill={barIndex === selectedIndex ? palette.primary : palette.graphicMuted}
        />
      ))}
    </Svg>
  );
}
