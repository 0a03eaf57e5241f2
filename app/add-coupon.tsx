import { CouponEditor } from '@/components/couponForm/CouponEditor';
import { convertCaptureToValues } from '@/domain/couponForm/formSuggestions';
import { createEmptyValues } from '@/domain/couponForm/formValues';
import { useFormEnvironment } from '@/hooks/couponForm/use-form-environment';
import type { StackRouteProps } from '@/types/navigation';

export function AddCouponScreen({ route }: StackRouteProps<'AddCoupon'>) {
  const { capture, scannedBarcode } = route.params ?? {};
  const environment = useFormEnvironment();
  const initialValues = capture
    ? convertCaptureToValues(capture, environment)
    : createEmptyValues(environment.today);

  return (
    <CouponEditor initialValues={initialValues} capture={capture} scannedBarcode={scannedBarcode} />
  );
}
