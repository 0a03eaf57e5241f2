import { useTranslation } from 'react-i18next';

import { getStoreName } from '@/domain/coupon/couponIdentity';
import { useShowToast } from '@/hooks/ui/use-toasts';
import { useFormatters } from '@/hooks/use-formatters';
import { useAppDispatch } from '@/hooks/use-store';
import { requestDelete, undoDelete } from '@/store/coupons/couponActions';
import type { Coupon } from '@/types/coupon';

/** Returns a function that starts a pending delete and shows its undo toast. */
export function useDeleteCoupon(): (coupon: Coupon) => void {
  const { t } = useTranslation();
  const { formatGroszeWithUnit } = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return (coupon) => {
    dispatch(requestDelete(coupon.id));
    showToast({
      message: t('common.couponDeleted', {
        amount: formatGroszeWithUnit(coupon.amountGrosze),
        store: getStoreName(coupon),
      }),
      action: { label: t('common.undo'), onPress: () => dispatch(undoDelete(coupon.id)) },
    });
  };
}
