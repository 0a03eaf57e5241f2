import { DEFAULT_VALIDITY_DAYS } from '@/constants/couponRules';
import type { CouponFormValues } from '@/domain/couponForm/formValues';
import { getValidityDays } from '@/domain/voucher/validityPeriod';
import type { CalendarDate } from '@/types/calendar';
import type { NetworkId } from '@/types/network';
import { addCalendarDays, countDaysBetween } from '@/utils/calendarDate';

function getChainDays({ networkId, issueDate }: CouponFormValues): number {
  return networkId === null ? DEFAULT_VALIDITY_DAYS : getValidityDays(networkId, issueDate);
}

export function applyChainPeriod(values: CouponFormValues): CouponFormValues {
  const expiryDate = addCalendarDays(values.issueDate, getChainDays(values));
  return { ...values, expiryDate, expirySource: 'chainPeriod' };
}

/** Returns the chain's period in days while the form uses the shorter default, otherwise null. */
export function findLongerChainDays(values: CouponFormValues): number | null {
  const dayCount = getChainDays(values);
  const isLonger = values.expirySource === 'defaultPeriod' && dayCount > DEFAULT_VALIDITY_DAYS;
  return isLonger ? dayCount : null;
}

/** An expiry date that comes from a period follows `issueDate`. A printed or picked one stays. */
export function changeIssueDate(
  values: CouponFormValues,
  issueDate: CalendarDate,
  issueDateSource: CouponFormValues['issueDateSource'],
): CouponFormValues {
  const changedValues = { ...values, issueDate, issueDateSource };
  if (values.expirySource === 'user' || values.expirySource === 'printedDate') return changedValues;
  if (values.expirySource === 'chainPeriod') return applyChainPeriod(changedValues);
  const dayCount = countDaysBetween(values.issueDate, values.expiryDate);
  return { ...changedValues, expiryDate: addCalendarDays(issueDate, dayCount) };
}

/** An expiry date that comes from the previous chain's period returns to the default. */
export function changeNetwork(
  values: CouponFormValues,
  networkId: NetworkId | null,
  storeSource: CouponFormValues['storeSource'],
): CouponFormValues {
  const changedValues = { ...values, networkId, storeSource };
  if (values.expirySource !== 'chainPeriod' || networkId === values.networkId) return changedValues;
  const expiryDate = addCalendarDays(values.issueDate, DEFAULT_VALIDITY_DAYS);
  return { ...changedValues, expiryDate, expirySource: 'defaultPeriod' };
}
