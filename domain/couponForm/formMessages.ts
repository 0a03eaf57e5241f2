import type { TFunction } from 'i18next';

import type { StatusTone } from '@/constants/palettes';
import { getStoreName } from '@/domain/coupon/couponIdentity';
import { convertValuesToFields, type CouponFormValues } from '@/domain/couponForm/formValues';
import type { VoucherCapture } from '@/types/voucherCapture';
import { countDaysBetween } from '@/utils/calendarDate';

type VoucherField = 'networkId' | 'amountGrosze' | 'issueDate' | 'code';

const REQUIRED_FIELDS = ['networkId', 'amountGrosze'] as const;

const READABLE_FIELDS = {
  code: ['networkId', 'amountGrosze', 'issueDate'],
  photo: ['networkId', 'amountGrosze', 'issueDate', 'code'],
} as const;

const SOURCE_NAMES = {
  networkId: 'storeSource',
  amountGrosze: 'amountSource',
  issueDate: 'issueDateSource',
} as const;

/** Hermes has no Intl.ListFormat. */
function formatFieldList(fields: readonly VoucherField[], t: TFunction): string {
  const labels = fields.map((field) => t(`couponForm.reading.fields.${field}`));
  const last = labels.pop() ?? '';
  if (labels.length === 0) return last;
  return t('couponForm.reading.list', { leading: labels.join(', '), last });
}

/** Says which fields `capture` filled, and which required fields it did not. */
export function describeCapture(
  { source, suggestion }: VoucherCapture,
  t: TFunction,
): { tone: StatusTone; message: string } {
  const readFields = READABLE_FIELDS[source].filter((field) => suggestion[field] !== null);
  const missingFields = REQUIRED_FIELDS.filter((field) => suggestion[field] === null);
  const readText =
    readFields.length > 0
      ? t(`couponForm.reading.from.${source}`, { fields: formatFieldList(readFields, t) })
      : t(`couponForm.reading.withoutFields.${source}`);
  if (missingFields.length === 0) return { tone: 'success', message: readText };

  const missingText = t('couponForm.reading.missing', {
    fields: formatFieldList(missingFields, t),
  });
  // Most barcodes hold no fields, so only an incomplete photo is a warning.
  const tone = source === 'photo' ? 'warning' : 'success';
  return { tone, message: `${readText} ${missingText}` };
}

export function describeFieldsReadFromCode(
  values: CouponFormValues,
  t: TFunction,
): string | undefined {
  const readFields = READABLE_FIELDS.code.filter((field) => values[SOURCE_NAMES[field]] === 'code');
  if (readFields.length === 0) return undefined;
  return t('couponForm.reading.from.code', { fields: formatFieldList(readFields, t) });
}

export function describeExpirySource(values: CouponFormValues, t: TFunction): string {
  return t(`couponForm.expirySource.${values.expirySource}`, {
    store: getStoreName(convertValuesToFields(values)),
    period: t('common.dayCount', { count: countDaysBetween(values.issueDate, values.expiryDate) }),
  });
}
