import { StyleSheet, View } from 'react-native';

import { StatusPill } from '@/components/ui/feedback/StatusPill';
import { AppText } from '@/components/ui/text/AppText';
import { DisplayAmount } from '@/components/ui/text/DisplayAmount';
import { SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { getStoreName } from '@/domain/coupon/couponIdentity';
import { useValidityText } from '@/hooks/couponDetail/use-validity-text';
import type { Coupon } from '@/types/coupon';

// Font sizes as fractions of `areaHeight`.
const AMOUNT_SIZE_RATIO = 0.14;
const STORE_NAME_SIZE_RATIO = 0.055;

const MAX_SHORT_NAME_LENGTH = 14;
const COMPACT_NAME_FONT_SIZE = 18;

const STATUS_TONES = { expired: 'danger', redeemed: 'success' } as const;

interface TillCouponSummaryProps {
  coupon: Coupon;
  areaHeight: number;
  isBesideCode: boolean;
}

export function TillCouponSummary({ coupon, areaHeight, isBesideCode }: TillCouponSummaryProps) {
  const validityText = useValidityText(coupon);
  const storeName = getStoreName(coupon);
  const isNameCompact = isBesideCode || storeName.length > MAX_SHORT_NAME_LENGTH;
  const fontSize = isNameCompact ? COMPACT_NAME_FONT_SIZE : areaHeight * STORE_NAME_SIZE_RATIO;

  return (
    <View accessible style={styles.root}>
      <AppText
        isCentered
        variant="rowAmount"
        color="primary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.storeText, { fontSize }]}
      >
        {storeName}
      </AppText>
      <DisplayAmount
        isCentered
        amountGrosze={coupon.amountGrosze}
        maxFontSize={areaHeight * AMOUNT_SIZE_RATIO}
      />
      <View style={styles.validityRow}>
        {coupon.status === 'active' ? (
          <AppText isCentered color="textSecondary">
            {validityText}
          </AppText>
        ) : (
          <StatusPill tone={STATUS_TONES[coupon.status]} label={validityText} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { paddingHorizontal: SPACING.lg },
  storeText: { textTransform: 'uppercase' },
  validityRow: { minHeight: SPACING.xl, alignItems: 'center', marginTop: SPACING.xs },
});
