import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BadgeEmblem } from '@/components/badges/BadgeEmblem';
import { BadgeProgressBar } from '@/components/badges/BadgeProgressBar';
import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { describeBadgeState, getBadgeCaption } from '@/domain/badges/badgeCaption';
import type { BadgeState } from '@/domain/badges/badgeProgress';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useAppSelector } from '@/hooks/use-store';
import { selectLanguage } from '@/store/selectors';

// Fits the longest word of a title at a font scale of 1. Larger text can leave one tile per row.
const MIN_TILE_WIDTH = 84;

interface BadgeTileProps {
  badge: BadgeState;
  onPress: () => void;
}

export function BadgeTile({ badge, onPress }: BadgeTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const language = useAppSelector(selectLanguage);
  const title = t(`badges.items.${badge.id}.title`);
  const isLocked = badge.unlockedAt === null;

  return (
    <TouchTarget
      label={`${title}, ${describeBadgeState(badge, language)}`}
      accessibilityHint={t(`badges.items.${badge.id}.rule`)}
      onPress={onPress}
      style={[styles.root, { minWidth: MIN_TILE_WIDTH * fontScale }]}
    >
      <CardFrame variant="outlined" style={[styles.frame, isLocked && styles.lockedFrame]}>
        <BadgeEmblem badgeId={badge.id} size={64} isLocked={isLocked} />
        <View style={styles.textColumn}>
          <AppText
            isCentered
            variant="label"
            color={isLocked ? 'textSecondary' : 'text'}
            style={styles.titleText}
          >
            {title}
          </AppText>
          <AppText isCentered variant="caption" color="textSecondary">
            {getBadgeCaption(badge, language)}
          </AppText>
        </View>
        {isLocked && <BadgeProgressBar badge={badge} />}
      </CardFrame>
    </TouchTarget>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: { flexGrow: 1, flexBasis: '40%' },
  frame: { flexGrow: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  lockedFrame: { borderColor: palette.border },
  textColumn: { flexGrow: 1, alignSelf: 'stretch', gap: 2 },
  titleText: { letterSpacing: 0.5 },
}));
