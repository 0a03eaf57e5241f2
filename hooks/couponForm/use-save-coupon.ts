import { useTranslation } from 'react-i18next';

import { getStoreName } from '@/domain/coupon/couponIdentity';
import { findDuplicateCoupon } from '@/domain/couponForm/formErrors';
import { useShowToast } from '@/hooks/ui/use-toasts';
import { useFormatters } from '@/hooks/use-formatters';
import { useAppDispatch } from '@/hooks/use-store';
import { addCoupon, commitDelete, editCoupon } from '@/store/coupons/couponActions';
import { selectCouponById } from '@/store/coupons/couponSelectors';
import type { AppThunk } from '@/store/storeTypes';
import type { Coupon, CouponFields } from '@/types/coupon';

function upsertCoupon(fields: CouponFields, editedCouponId?: string): AppThunk<Coupon | undefined> {
  return (dispatch, getState, { createId }) => {
    const { coupons, pendingDeleteIds } = getState();
    const deletedCoupons = coupons.filter((coupon) => pendingDeleteIds.includes(coupon.id));
    const deletedDuplicate = findDuplicateCoupon(deletedCoupons, fields);
    // Undo would otherwise restore a second coupon with the same code and network.
    if (deletedDuplicate) dispatch(commitDelete(deletedDuplicate.id));

    const couponId = editedCouponId ?? createId();
    dispatch(editedCouponId ? editCoupon(couponId, fields) : addCoupon(couponId, fields));
    return selectCouponById(getState(), couponId);
  };
}

/** Returns a function that adds or edits a coupon, shows a toast and returns the stored coupon. */
export function useSaveCoupon(
  editedCouponId?: string,
): (fields: CouponFields) => Coupon | undefined {
  const { t } = useTranslation();
  const { formatGroszeWithUnit } = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return (fields) => {
    const savedCoupon = dispatch(upsertCoupon(fields, editedCouponId));
    showToast({
      message: t(editedCouponId ? 'couponForm.saved.edit' : 'couponForm.saved.add', {
        store: getStoreName(fields),
        amount: formatGroszeWithUnit(fields.amountGrosze),
      }),
    });
    return savedCoupon;
  };
}
