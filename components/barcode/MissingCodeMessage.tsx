import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/ui/graphics/IconCircle';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';

export function MissingCodeMessage() {
  const { t } = useTranslation();
  return (
    <View style={styles.root}>
      <IconCircle icon="receipt-long" />
      <View style={styles.textColumn}>
        <AppText variant="rowTitle">{t('couponDetail.code.missingTitle')}</AppText>
        <AppText color="textSecondary">{t('couponDetail.code.missingHint')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  textColumn: { flex: 1, gap: 2 },
});
