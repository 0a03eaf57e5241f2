import { getDuplicateKey } from '@/domain/coupon/couponIdentity';
import { findCouponErrors, type CouponErrorReason } from '@/domain/coupon/couponValidation';
import { convertValuesToFields, type CouponFormValues } from '@/domain/couponForm/formValues';
import type { Coupon, CouponFields } from '@/types/coupon';
import { parseGrosze } from '@/utils/money';

/** The values that can have an error, in screen order. */
export const INPUT_NAMES = [
  'networkId',
  'customStore',
  'amountText',
  'issueDate',
  'expiryDate',
  'codeText',
  'notes',
] as const;

export type InputName = (typeof INPUT_NAMES)[number];

type ErrorMessageKey =
  | `validation.${CouponErrorReason}`
  | `couponForm.errors.${'storeMissing' | 'amountUnparsable' | 'duplicateCode'}`;

type ErrorMessageKeys = Partial<Record<InputName, ErrorMessageKey>>;

const INPUT_NAMES_BY_FIELD = {
  customStore: 'customStore',
  amountGrosze: 'amountText',
  issueDate: 'issueDate',
  expiryDate: 'expiryDate',
  code: 'codeText',
  notes: 'notes',
} as const;

export function findDuplicateCoupon(
  coupons: readonly Coupon[],
  fields: CouponFields,
): Coupon | undefined {
  const duplicateKey = getDuplicateKey(fields);
  if (duplicateKey === null) return undefined;
  return coupons.find((coupon) => getDuplicateKey(coupon) === duplicateKey);
}

/** `otherCoupons` excludes the coupon being edited. */
export function findFormErrors(
  values: CouponFormValues,
  otherCoupons: readonly Coupon[],
): ErrorMessageKeys {
  const fields = convertValuesToFields(values);
  const errors: ErrorMessageKeys = {};
  for (const { field, reason } of findCouponErrors(fields)) {
    errors[INPUT_NAMES_BY_FIELD[field]] = `validation.${reason}`;
  }
  if (parseGrosze(values.amountText) === null) {
    errors.amountText = 'couponForm.errors.amountUnparsable';
  }
  if (values.networkId === null) {
    delete errors.customStore;
    errors.networkId = 'couponForm.errors.storeMissing';
  } else if (findDuplicateCoupon(otherCoupons, fields)) {
    errors.codeText = 'couponForm.errors.duplicateCode';
  }
  return errors;
}
