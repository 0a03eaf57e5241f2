import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { SPACING } from '@/constants/layout';

interface SaveButtonsProps {
  onSave: () => void;
  onSaveAndScan?: () => void;
}

export function SaveButtons({ onSave, onSaveAndScan }: SaveButtonsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.root}>
      {onSaveAndScan && (
        <ActionButton
          isCompact
          variant="secondary"
          label={t('couponForm.saveAndScanNext')}
          onPress={onSaveAndScan}
          style={styles.scanNextAction}
        />
      )}
      <ActionButton label={t('common.save')} onPress={onSave} style={styles.mainAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', gap: SPACING.md },
  scanNextAction: { width: '42%', minWidth: 138 },
  mainAction: { flex: 1 },
});
