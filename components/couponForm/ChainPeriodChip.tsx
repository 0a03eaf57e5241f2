import { useTranslation } from 'react-i18next';

import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { AppIcon } from '@/components/ui/graphics/AppIcon';
import { AppText } from '@/components/ui/text/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { getStoreName } from '@/domain/coupon/couponIdentity';
import { findLongerChainDays } from '@/domain/couponForm/expiryRules';
import { convertValuesToFields, type CouponFormValues } from '@/domain/couponForm/formValues';
import { createStylesHook } from '@/hooks/ui/use-palette';

interface ChainPeriodChipProps {
  values: CouponFormValues;
  onPress: () => void;
}

/** Offers the selected chain's validity period where it exceeds the default. */
export function ChainPeriodChip({ values, onPress }: ChainPeriodChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dayCount = findLongerChainDays(values);
  if (dayCount === null) return null;

  const label = t('couponForm.applyChainPeriod', {
    store: getStoreName(convertValuesToFields(values)),
    period: t('common.dayCount', { count: dayCount }),
  });
  return (
    <TouchTarget label={label} onPress={onPress} style={styles.root}>
      <AppIcon name="more-time" size={20} />
      <AppText variant="bodyStrong" style={styles.text}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: {
    maxWidth: '100%',
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: palette.border,
    backgroundColor: palette.surfaceMuted,
  },
  text: { flexShrink: 1 },
}));
