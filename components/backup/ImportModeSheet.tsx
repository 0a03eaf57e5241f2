import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackupSummary } from '@/components/backup/BackupSummary';
import { ReplaceWarning } from '@/components/backup/ReplaceWarning';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useAppSelector } from '@/hooks/use-store';
import { selectVisibleCoupons } from '@/store/coupons/couponSelectors';
import type { Backup, ImportMode } from '@/types/backup';

interface ImportModeSheetProps {
  backup: Backup;
  onSelect: (mode: ImportMode) => void;
  onClose: () => void;
}

export function ImportModeSheet({ backup, onSelect, onClose }: ImportModeSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const localCoupons = useAppSelector(selectVisibleCoupons);
  return (
    <ModalSheet isOpen title={t('backup.import.title')} onClose={onClose}>
      <BackupSummary backup={backup} />
      <AppText color="textSecondary">{t('backup.merge.description')}</AppText>
      <ActionButton label={t('backup.merge.button')} onPress={() => onSelect('merge')} />
      <View style={styles.separator} />
      <AppText color="textSecondary">{t('backup.replace.description')}</AppText>
      <ReplaceWarning localCoupons={localCoupons} backup={backup} />
      <ActionButton
        variant="destructiveSecondary"
        label={t('backup.replace.button')}
        onPress={() => onSelect('replace')}
      />
    </ModalSheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  separator: { height: 1, marginVertical: SPACING.xs, backgroundColor: palette.border },
}));
