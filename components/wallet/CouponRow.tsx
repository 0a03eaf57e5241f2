import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaggeredEntrance } from '@/components/ui/layout/StaggeredEntrance';
import { CouponCard } from '@/components/wallet/CouponCard';
import { SwipeToDelete } from '@/components/wallet/SwipeToDelete';
import { SPACING } from '@/constants/layout';
import { useDeleteCoupon } from '@/hooks/use-delete-coupon';
import type { Coupon } from '@/types/coupon';

interface CouponRowProps {
  coupon: Coupon;
  rowIndex: number;
  onScrollEnabledChange: (isEnabled: boolean) => void;
}

export const CouponRow = memo(function CouponRow({
  coupon,
  rowIndex,
  onScrollEnabledChange,
}: CouponRowProps) {
  const deleteCoupon = useDeleteCoupon();
  return (
    <View style={styles.root}>
      <StaggeredEntrance rowIndex={rowIndex}>
        <SwipeToDelete
          onDelete={() => deleteCoupon(coupon)}
          onScrollEnabledChange={onScrollEnabledChange}
        >
          <CouponCard coupon={coupon} onDelete={() => deleteCoupon(coupon)} />
        </SwipeToDelete>
      </StaggeredEntrance>
    </View>
  );
});

const styles = StyleSheet.create({
  root: { paddingBottom: SPACING.md },
});
