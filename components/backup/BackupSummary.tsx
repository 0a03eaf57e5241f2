import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/ui/graphics/IconCircle';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';
import type { Backup } from '@/types/backup';

interface BackupSummaryProps {
  backup: Backup;
}

export function BackupSummary({ backup }: BackupSummaryProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const date = formatInstant(new Date(backup.exportedAt), 'numericWithTime');
  return (
    <CardFrame accessible variant="outlined" style={styles.frame}>
      <IconCircle icon="description" />
      <View style={styles.textColumn}>
        <AppText variant="rowAmount">
          {t('common.couponCount', { count: backup.coupons.length })}
        </AppText>
        <AppText color="textSecondary">{t('backup.import.exportedAt', { date })}</AppText>
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  textColumn: { flex: 1 },
});
