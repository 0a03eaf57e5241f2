import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';

const TITLE_ROW_HEIGHT = 80;
const HALF_OPEN_RATIO = 0.6;
// The height of Poland at the lowest zoom level.
const COUNTRY_HEIGHT = 216;

interface MapLayout {
  /** The sheet stays below the title row and above the tab bar. */
  sheetInsets: { top: number; bottom: number };
  halfOpenHeight: number;
  /** A taller panel leaves too little of the map for the whole country. */
  maxFittingPanelHeight: number;
  mapTopInset: number;
}

export function useMapLayout(): MapLayout {
  const { height } = useSafeAreaFrame();
  const { top, tabBarClearance } = useScreenInsets();
  const sheetInsets = { top: top + TITLE_ROW_HEIGHT, bottom: tabBarClearance + SPACING.sm };
  const maxSheetHeight = height - sheetInsets.top - sheetInsets.bottom;
  const halfOpenHeight = Math.round(maxSheetHeight * HALF_OPEN_RATIO);
  return {
    sheetInsets,
    halfOpenHeight,
    maxFittingPanelHeight: height - top - COUNTRY_HEIGHT - sheetInsets.bottom,
    mapTopInset: top + SPACING.xl,
  };
}
