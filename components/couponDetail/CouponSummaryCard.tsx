import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { MissingCodeMessage } from '@/components/barcode/MissingCodeMessage';
import { CouponStatusPill } from '@/components/coupon/CouponStatusPill';
import { StoreTile } from '@/components/coupon/StoreTile';
import { CouponCodePanel } from '@/components/couponDetail/CouponCodePanel';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { DisplayAmount } from '@/components/ui/text/DisplayAmount';
import { OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { getCouponBarcode } from '@/domain/barcode/couponBarcode';
import { getStoreName } from '@/domain/coupon/couponIdentity';
import { ColorSchemeContext, usePalette } from '@/hooks/ui/use-palette';
import type { Coupon } from '@/types/coupon';

interface CouponSummaryCardProps {
  coupon: Coupon;
}

export function CouponSummaryCard({ coupon }: CouponSummaryCardProps) {
  const palette = usePalette();
  const barcode = getCouponBarcode(coupon);

  return (
    <CardFrame variant="outlined" style={styles.frame}>
      <View style={styles.section}>
        <View style={styles.titleRow}>
          <View style={styles.storeGroup}>
            <StoreTile issuer={coupon} size={40} />
            <AppText
              role="heading"
              variant="rowAmount"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.storeText}
            >
              {getStoreName(coupon)}
            </AppText>
          </View>
          <CouponStatusPill coupon={coupon} />
        </View>
        <DisplayAmount amountGrosze={coupon.amountGrosze} />
      </View>
      {/* iOS cannot draw a dashed border on one side of a view. */}
      <Svg width="100%" height={OUTLINE_WIDTH}>
        <Line
          x2="100%"
          y1={OUTLINE_WIDTH / 2}
          y2={OUTLINE_WIDTH / 2}
          stroke={palette.primary}
          strokeWidth={OUTLINE_WIDTH}
          strokeDasharray="6 4"
        />
      </Svg>
      {barcode ? (
        <ColorSchemeContext value="light">
          <CouponCodePanel barcode={barcode} />
        </ColorSchemeContext>
      ) : (
        <View style={styles.section}>
          <MissingCodeMessage />
        </View>
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, overflow: 'hidden' },
  section: { gap: SPACING.xs, padding: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  storeGroup: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  storeText: { flexShrink: 1, textTransform: 'uppercase' },
});
