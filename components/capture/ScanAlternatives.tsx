import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { SPACING } from '@/constants/layout';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

interface ScanAlternativesProps {
  /** True when a form opened the scanner, so that manual entry returns to it. */
  hasOpenForm: boolean;
}

export function ScanAlternatives({ hasOpenForm }: ScanAlternativesProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View style={styles.root}>
      {!hasOpenForm && (
        <ActionButton
          variant="secondary"
          icon="photo-camera"
          label={t('common.addMenu.photo')}
          onPress={() => navigation.replace('PhotoRead')}
          style={styles.action}
        />
      )}
      <ActionButton
        variant="secondary"
        icon="edit"
        label={t('common.addMenu.manual')}
        onPress={() => (hasOpenForm ? navigation.goBack() : navigation.replace('AddCoupon'))}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1, minHeight: 56 },
});
