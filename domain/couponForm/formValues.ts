import { DEFAULT_VALIDITY_DAYS } from '@/constants/couponRules';
import {
  EMPTY_CODE_VALUES,
  getCodeFields,
  getCodeValues,
  type CodeValues,
} from '@/domain/couponForm/codeValues';
import { getValidityDays } from '@/domain/voucher/validityPeriod';
import type { CalendarDate } from '@/types/calendar';
import type { Coupon, CouponFields } from '@/types/coupon';
import type { ExpirySource } from '@/types/couponSuggestion';
import type { NetworkId } from '@/types/network';
import type { VoucherCapture } from '@/types/voucherCapture';
import { addCalendarDays, countDaysBetween } from '@/utils/calendarDate';
import type { Formatters } from '@/utils/formatters';
import { parseGrosze } from '@/utils/money';

/** Where a value came from. A suggestion never replaces a `user` value. */
type ValueSource = 'default' | VoucherCapture['source'] | 'user';

export interface CouponFormValues extends CodeValues {
  networkId: NetworkId | null;
  customStore: string;
  storeSource: ValueSource;
  amountText: string;
  amountSource: ValueSource;
  /** `count` is saved only while the amount equals `amountGrosze`. */
  countedContainers: { count: number; amountGrosze: number } | null;
  issueDate: CalendarDate;
  issueDateSource: ValueSource;
  expiryDate: CalendarDate;
  expirySource: ExpirySource | 'user';
  notes: string;
}

export interface FormEnvironment {
  today: CalendarDate;
  formatGrosze: Formatters['formatGrosze'];
}

export function createEmptyValues(today: CalendarDate): CouponFormValues {
  return {
    ...EMPTY_CODE_VALUES,
    networkId: null,
    customStore: '',
    storeSource: 'default',
    amountText: '',
    amountSource: 'default',
    countedContainers: null,
    issueDate: today,
    issueDateSource: 'default',
    expiryDate: addCalendarDays(today, DEFAULT_VALIDITY_DAYS),
    expirySource: 'defaultPeriod',
    notes: '',
  };
}

/** The source is not stored, so an expiry date that matches no known period counts as edited. */
function inferExpirySource(coupon: Coupon): CouponFormValues['expirySource'] {
  const dayCount = countDaysBetween(coupon.issueDate, coupon.expiryDate);
  if (dayCount === DEFAULT_VALIDITY_DAYS) return 'defaultPeriod';
  return dayCount === getValidityDays(coupon.networkId, coupon.issueDate) ? 'chainPeriod' : 'user';
}

export function convertCouponToValues(
  coupon: Coupon,
  { formatGrosze }: FormEnvironment,
): CouponFormValues {
  const { amountGrosze, containerCount } = coupon;
  return {
    ...getCodeValues(coupon),
    networkId: coupon.networkId,
    customStore: coupon.customStore ?? '',
    storeSource: 'user',
    amountText: formatGrosze(amountGrosze),
    amountSource: 'user',
    countedContainers: containerCount === null ? null : { count: containerCount, amountGrosze },
    issueDate: coupon.issueDate,
    issueDateSource: 'user',
    expiryDate: coupon.expiryDate,
    expirySource: inferExpirySource(coupon),
    notes: coupon.notes,
  };
}

/** A missing store or an unparsable amount becomes a value that `findCouponErrors` rejects. */
export function convertValuesToFields(values: CouponFormValues): CouponFields {
  const { networkId, countedContainers } = values;
  const amountGrosze = parseGrosze(values.amountText) ?? 0;
  return {
    ...getCodeFields(values),
    networkId: networkId ?? 'other',
    customStore: networkId === 'other' ? values.customStore.trim() : null,
    amountGrosze,
    containerCount:
      countedContainers?.amountGrosze === amountGrosze ? countedContainers.count : null,
    issueDate: values.issueDate,
    expiryDate: values.expiryDate,
    notes: values.notes.trim(),
  };
}
