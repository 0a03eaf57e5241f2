import { useState, type ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

const ANIMATED_ROW_COUNT = 8;
const DURATION_MS = 360;
const ROW_DELAY_MS = 40;

interface StaggeredEntranceProps {
  rowIndex: number;
  children: ReactNode;
}

/** Fades the first rows of a list in from below. Reanimated skips this under reduced motion. */
export function StaggeredEntrance({ rowIndex, children }: StaggeredEntranceProps) {
  const [enteringAnimation] = useState(() =>
    rowIndex < ANIMATED_ROW_COUNT
      ? FadeInDown.duration(DURATION_MS).delay(rowIndex * ROW_DELAY_MS)
      : undefined,
  );
  return <Animated.View entering={enteringAnimation}>{children}</Animated.View>;
}
