import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { DisplayAmount } from '@/components/ui/text/DisplayAmount';
import { RADII, SPACING } from '@/constants/layout';
import type { Savings } from '@/domain/stats/savings';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useFormatters } from '@/hooks/use-formatters';

interface RecoveredTotalProps {
  savings: Savings;
}

export function RecoveredTotal({ savings }: RecoveredTotalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatGroszeWithUnit } = useFormatters();
  const amountText = formatGroszeWithUnit(savings.recoveredGrosze);
  const countText = t('common.couponCount', { count: savings.redeemedCount });

  return (
    <CardFrame
      accessible
      aria-label={`${t('stats.recovered')} ${amountText}, ${countText}`}
      variant="outlined"
      style={styles.frame}
    >
      <AppText variant="label" color="primary">
        {t('stats.recovered')}
      </AppText>
      <DisplayAmount isCentered amountGrosze={savings.recoveredGrosze} />
      <View style={styles.countPill}>
        <AppText variant="pill" color="onPrimary">
          {countText}
        </AppText>
      </View>
    </CardFrame>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: { alignItems: 'center', gap: SPACING.xs, paddingVertical: 20 },
  countPill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: palette.primary,
  },
}));
