import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BadgeSheet } from '@/components/badges/BadgeSheet';
import { BadgeTile } from '@/components/badges/BadgeTile';
import { SPACING } from '@/constants/layout';
import type { BadgeState } from '@/domain/badges/badgeProgress';
import type { BadgeId } from '@/types/badge';

interface BadgeGridProps {
  badges: readonly BadgeState[];
}

export function BadgeGrid({ badges }: BadgeGridProps) {
  const [openBadgeId, setOpenBadgeId] = useState<BadgeId | null>(null);
  const openBadge = badges.find((badge) => badge.id === openBadgeId);

  return (
    <View style={styles.root}>
      {badges.map((badge) => (
        <BadgeTile key={badge.id} badge={badge} onPress={() => setOpenBadgeId(badge.id)} />
      ))}
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadgeId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
