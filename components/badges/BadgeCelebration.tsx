import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp, ZoomInRotate } from 'react-native-reanimated';

import { BadgeEmblem } from '@/components/badges/BadgeEmblem';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { FLOATING_SHADOW, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { dequeueCelebration } from '@/store/badges/celebrationsSlice';
import type { BadgeId } from '@/types/badge';

const VISIBLE_DURATION_MS = 3500;
const EMBLEM_ANIMATION = ZoomInRotate.duration(500).delay(200);

interface CelebrationCardProps {
  badgeId: BadgeId;
}

/** Mounted over the tabs, which show no barcode. A badge earned elsewhere waits for their focus. */
export function BadgeCelebration() {
  const badgeId = useAppSelector((state) => state.celebrations[0]?.id);
  const isFocused = useIsFocused();
  return isFocused && badgeId ? <CelebrationCard key={badgeId} badgeId={badgeId} /> : null;
}

function CelebrationCard({ badgeId }: CelebrationCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const dispatch = useAppDispatch();
  const title = t(`badges.items.${badgeId}.title`);
  useAnnouncement(`${t('badges.celebration')}: ${title}`);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(dequeueCelebration()), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch]);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      testID="badge-celebration"
      style={[styles.root, { top: insets.top + SPACING.xs }]}
    >
      <CardFrame variant="outlined" style={styles.frame}>
        <Animated.View entering={EMBLEM_ANIMATION}>
          <BadgeEmblem badgeId={badgeId} size={48} />
        </Animated.View>
        <View style={styles.textColumn}>
          <AppText variant="label" style={styles.headingText}>
            {t('badges.celebration')}
          </AppText>
          <AppText variant="sheetTitle">{title}</AppText>
        </View>
      </CardFrame>
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'none' },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: palette.status.success.fill,
    boxShadow: FLOATING_SHADOW,
  },
  textColumn: { flex: 1 },
  headingText: { color: palette.status.success.text },
}));
