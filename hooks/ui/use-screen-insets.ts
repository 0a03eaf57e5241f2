import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BAR_HEIGHT, SPACING } from '@/constants/layout';

interface ScreenInsets {
  top: number;
  /** Clears the home indicator, with a minimum margin on phones that have none. */
  bottom: number;
  /** Distance from the bottom of the screen to the top of the floating tab bar. */
  tabBarClearance: number;
}

export function useScreenInsets(): ScreenInsets {
  const safeAreaInsets = useSafeAreaInsets();
  const bottom = Math.max(safeAreaInsets.bottom, SPACING.md);
  return { top: safeAreaInsets.top, bottom, tabBarClearance: bottom + FLOATING_BAR_HEIGHT };
}
