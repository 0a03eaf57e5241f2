import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';

const TITLE_ROW_HEIGHT = 80;
const HALF_OPEN_RATIO = 0.6;

interface MapLayout {
  /** The sheet stays below the title row and above the tab bar. */
  sheetInsets: { top: number; bottom: number };
  halfOpenHeight: number;
  mapInsets: { top: number; bottom: number };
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
    mapInsets: { top: top + SPACING.xl, bottom: sheetInsets.bottom + halfOpenHeight },
  };
}
