import { memo } from 'react';
import { View } from 'react-native';

import { StoreTile } from '@/components/coupon/StoreTile';
import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { getStoreName } from '@/domain/coupon/couponIdentity';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useFormatters } from '@/hooks/use-formatters';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import type { RedeemedCoupon } from '@/types/coupon';

interface HistoryRowProps {
  coupon: RedeemedCoupon;
}

export const HistoryRow = memo(function HistoryRow({ coupon }: HistoryRowProps) {
  const styles = useStyles();
  const { formatGroszeWithUnit, formatInstant } = useFormatters();
  const navigation = useStackNavigation();

  const storeName = getStoreName(coupon);
  const amountText = `+${formatGroszeWithUnit(coupon.amountGrosze)}`;
  const timeText = formatInstant(new Date(coupon.redeemedAt), 'dayMonthTime');

  return (
    <TouchTarget
      label={`${storeName}, ${amountText}, ${timeText}`}
      onPress={() => navigation.navigate('CouponDetail', { couponId: coupon.id })}
      style={styles.root}
    >
      <CardFrame style={styles.frame}>
        <StoreTile issuer={coupon} size={40} />
        <View style={styles.columns}>
          <View style={styles.textColumn}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {storeName}
            </AppText>
            <AppText color="textSecondary">{timeText}</AppText>
          </View>
          <AppText variant="rowAmount" style={styles.amountText}>
            {amountText}
          </AppText>
        </View>
      </CardFrame>
    </TouchTarget>
  );
});

const useStyles = createStylesHook((palette) => ({
  root: { marginBottom: SPACING.sm },
  frame: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  textColumn: { flexGrow: 1, flexShrink: 1, flexBasis: '56%' },
  amountText: { fontSize: 16, color: palette.status.success.text },
}));
