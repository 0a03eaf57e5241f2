import { View } from 'react-native';

import { RADII } from '@/constants/layout';
import type { LockedBadge } from '@/domain/badges/badgeProgress';
import { BADGE_RULES } from '@/domain/badges/badgeRules';
import { createStylesHook } from '@/hooks/ui/use-palette';

interface BadgeProgressBarProps {
  badge: LockedBadge;
}

/** Decorative: the badge's caption states the same progress in words. */
export function BadgeProgressBar({ badge }: BadgeProgressBarProps) {
  const styles = useStyles();
  const percentage = (100 * badge.value) / BADGE_RULES[badge.id].target;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: palette.border,
  },
  fill: { height: 6, borderRadius: RADII.pill, backgroundColor: palette.textSecondary },
}));
