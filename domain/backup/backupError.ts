import type { TFunction } from 'i18next';

import { getStoreName } from '@/domain/coupon/couponIdentity';
import type { CouponErrorReason } from '@/domain/coupon/couponValidation';
import { getTranslator } from '@/locales/i18n';
import type { Coupon } from '@/types/coupon';
import type { Language } from '@/types/settings';
import { FORMATTERS } from '@/utils/formatters';

export interface InvalidCouponError {
  kind: 'invalidCoupon';
  couponIndex: number;
  /** Null when the element is not an object. */
  field: string | null;
  reason: CouponErrorReason | 'malformed' | 'repeatedId';
}

export type BackupError =
  | { kind: 'empty' | 'notJson' | 'notBackup' | 'unknownVersion' | 'tooLarge' | 'tooManyCoupons' }
  | { kind: 'invalidField'; field: string }
  | InvalidCouponError;

function describeCouponProblem({ field, reason }: InvalidCouponError, t: TFunction): string {
  if (field === null) return t('backup.problems.notCoupon');
  const isStructural = reason === 'malformed' || reason === 'repeatedId';
  const problem = isStructural ? t(`backup.problems.${reason}`) : t(`validation.${reason}`);
  return t('backup.problems.inField', { field, problem });
}

export function describeBackupError(error: BackupError, t: TFunction): string {
  switch (error.kind) {
    case 'invalidCoupon':
      return t('backup.errors.invalidCoupon', {
        position: error.couponIndex + 1,
        problem: describeCouponProblem(error, t),
      });
    case 'invalidField':
      return t('backup.errors.invalidField', { field: error.field });
    default:
      return t(`backup.errors.${error.kind}`);
  }
}

/** Names a coupon by store and amount, because the user has no file to count positions in. */
export function describeExportError(
  error: BackupError,
  coupons: readonly Coupon[],
  language: Language,
): string {
  const t = getTranslator(language);
  const coupon = error.kind === 'invalidCoupon' && coupons[error.couponIndex];
  if (!coupon) return describeBackupError(error, t);
  return t('backup.export.invalidCoupon', {
    store: getStoreName(coupon),
    amount: FORMATTERS[language].formatGroszeWithUnit(coupon.amountGrosze),
    problem: describeCouponProblem(error, t),
  });
}
