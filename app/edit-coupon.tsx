import { MissingCouponScreen } from '@/components/couponDetail/MissingCouponScreen';
import { CouponEditor } from '@/components/couponForm/CouponEditor';
import { convertCouponToValues } from '@/domain/couponForm/formValues';
import { useFormEnvironment } from '@/hooks/couponForm/use-form-environment';
import { useAppSelector } from '@/hooks/use-store';
import { selectCouponById } from '@/store/coupons/couponSelectors';
import type { StackRouteProps } from '@/types/navigation';

export function EditCouponScreen({ route }: StackRouteProps<'EditCoupon'>) {
  const { couponId, scannedBarcode } = route.params;
  const environment = useFormEnvironment();
  const coupon = useAppSelector((state) => selectCouponById(state, couponId));
  if (!coupon) return <MissingCouponScreen />;

  return (
    <CouponEditor
      initialValues={convertCouponToValues(coupon, environment)}
      editedCouponId={couponId}
      scannedBarcode={scannedBarcode}
    />
  );
}
