import { useForm, useWatch, type Control, type FieldErrors, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findFormErrors, INPUT_NAMES } from '@/domain/couponForm/formErrors';
import { convertValuesToFields, type CouponFormValues } from '@/domain/couponForm/formValues';
import { useAppSelector } from '@/hooks/use-store';
import { selectVisibleCoupons } from '@/store/coupons/couponSelectors';
import type { CouponFields } from '@/types/coupon';

type ValuesUpdater = (values: CouponFormValues) => Partial<CouponFormValues>;

export interface CouponFieldProps {
  control: Control<CouponFormValues, unknown, CouponFields>;
  values: CouponFormValues;
  updateValues: (updater: ValuesUpdater) => void;
}

function useCouponResolver(
  editedCouponId: string | undefined,
): Resolver<CouponFormValues, unknown, CouponFields> {
  const { t } = useTranslation();
  const coupons = useAppSelector(selectVisibleCoupons);
  const otherCoupons = coupons.filter((coupon) => coupon.id !== editedCouponId);

  return (values) => {
    const messageKeys = findFormErrors(values, otherCoupons);
    const errors: FieldErrors<CouponFormValues> = {};
    for (const inputName of INPUT_NAMES) {
      const messageKey = messageKeys[inputName];
      if (messageKey) errors[inputName] = { type: 'validate', message: t(messageKey) };
    }
    if (Object.keys(errors).length > 0) return { values: {}, errors };
    return { values: convertValuesToFields(values), errors: {} };
  };
}

export function useCouponForm(initialValues: CouponFormValues, editedCouponId?: string) {
  const resolver = useCouponResolver(editedCouponId);
  const form = useForm({ defaultValues: initialValues, resolver, shouldFocusError: false });
  const { control } = form;
  // Without `compute`, useWatch types every value as optional.
  const values = useWatch({ control, compute: (allValues: CouponFormValues) => allValues });

  function updateValues(updater: ValuesUpdater) {
    form.setValues(updater, { shouldDirty: true });
    // A change can resolve another input's error, and a date conflict is shown before Save.
    void form.trigger(
      INPUT_NAMES.filter((name) => name === 'expiryDate' || form.getFieldState(name).invalid),
    );
  }

  const fieldProps: CouponFieldProps = { control, values, updateValues };
  return { form, fieldProps };
}
