import { getCodeValues, getEnteredBarcode, type CodeValues } from '@/domain/couponForm/codeValues';
import {
  applyChainPeriod,
  changeIssueDate,
  changeNetwork,
  findLongerChainDays,
} from '@/domain/couponForm/expiryRules';
import {
  createEmptyValues,
  type CouponFormValues,
  type FormEnvironment,
} from '@/domain/couponForm/formValues';
import { suggestCouponFields } from '@/domain/voucher/suggestCouponFields';
import type { CalendarDate } from '@/types/calendar';
import type { VoucherCapture } from '@/types/voucherCapture';

function fillUnsetFields(
  currentValues: CouponFormValues,
  { source, suggestion }: VoucherCapture,
  { formatGrosze }: FormEnvironment,
): CouponFormValues {
  const { networkId, customStore, amountGrosze, issueDate } = suggestion;
  let values = currentValues;
  if (networkId !== null && values.storeSource !== 'user') {
    values = { ...changeNetwork(values, networkId, source), customStore: customStore ?? '' };
  }
  if (amountGrosze !== null && values.amountSource !== 'user') {
    values = { ...values, amountText: formatGrosze(amountGrosze), amountSource: source };
  }
  // A date from a photo stays too: the UTC date in a barcode can precede the printed one.
  if (issueDate !== null && values.issueDateSource === 'default') {
    values = changeIssueDate(values, issueDate, source);
  }
  const isChainRecognized =
    networkId === values.networkId &&
    (values.storeSource === source || values.issueDateSource === source);
  return isChainRecognized && findLongerChainDays(values) !== null
    ? applyChainPeriod(values)
    : values;
}

function resetFieldsReadFromCode(
  currentValues: CouponFormValues,
  today: CalendarDate,
): CouponFormValues {
  let values = currentValues;
  if (values.storeSource === 'code') values = changeNetwork(values, null, 'default');
  if (values.amountSource === 'code') {
    values = { ...values, amountText: '', amountSource: 'default' };
  }
  if (values.issueDateSource === 'code') values = changeIssueDate(values, today, 'default');
  return values;
}

/** Replaces the code, and with it the values that were read from the previous code. */
export function changeCode(
  values: CouponFormValues,
  codeValues: CodeValues,
  environment: FormEnvironment,
): CouponFormValues {
  const { today } = environment;
  const barcode = getEnteredBarcode(codeValues);
  const barcodes = barcode ? [barcode] : [];
  return fillUnsetFields(
    { ...resetFieldsReadFromCode(values, today), ...codeValues },
    { source: 'code', suggestion: suggestCouponFields({ textLines: [], barcodes, today }) },
    environment,
  );
}

export function convertCaptureToValues(
  capture: VoucherCapture,
  environment: FormEnvironment,
): CouponFormValues {
  const { code, format, hasLeadingFnc1, notes } = capture.suggestion;
  const { amountGrosze, containerCount, expiryDate, expirySource } = capture.suggestion;
  const hasContainerCount = containerCount !== null && amountGrosze !== null;
  return {
    ...fillUnsetFields(createEmptyValues(environment.today), capture, environment),
    ...getCodeValues({ code, format: format ?? 'NONE', hasLeadingFnc1: hasLeadingFnc1 ?? false }),
    ...(expiryDate !== null && expirySource !== null && { expiryDate, expirySource }),
    countedContainers: hasContainerCount ? { count: containerCount, amountGrosze } : null,
    notes: notes ?? '',
  };
}
