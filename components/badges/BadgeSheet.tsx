import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeEmblem } from '@/components/badges/BadgeEmblem';
import { BadgeProgressBar } from '@/components/badges/BadgeProgressBar';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { describeBadgeState } from '@/domain/badges/badgeCaption';
import type { BadgeState } from '@/domain/badges/badgeProgress';
import { useAppSelector } from '@/hooks/use-store';
import { selectLanguage } from '@/store/selectors';

interface BadgeSheetProps {
  badge: BadgeState;
  onClose: () => void;
}

export function BadgeSheet({ badge, onClose }: BadgeSheetProps) {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const isLocked = badge.unlockedAt === null;

  return (
    <ModalSheet isOpen title={t(`badges.items.${badge.id}.title`)} onClose={onClose}>
      <View style={styles.body}>
        <BadgeEmblem badgeId={badge.id} size={120} isLocked={isLocked} />
        <AppText isCentered variant="rowTitle">
          {t(`badges.items.${badge.id}.rule`)}
        </AppText>
        {isLocked && <BadgeProgressBar badge={badge} />}
        <AppText isCentered color="textSecondary">
          {describeBadgeState(badge, language)}
        </AppText>
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
});
