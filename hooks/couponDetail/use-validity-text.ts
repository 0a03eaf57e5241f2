import { useTranslation } from 'react-i18next';

import { isRedeemed } from '@/domain/coupon/couponLifecycle';
import { useFormatters } from '@/hooks/use-formatters';
import type { Coupon } from '@/types/coupon';

/** States until when `coupon` is or was valid, or when it was redeemed. */
export function useValidityText(coupon: Coupon): string {
  const { t } = useTranslation();
  const { formatCalendarDate, formatInstant } = useFormatters();

  if (isRedeemed(coupon)) {
    const date = formatInstant(new Date(coupon.redeemedAt), 'numeric');
    return t('couponDetail.redeemedOn', { date });
  }
  const date = formatCalendarDate(coupon.expiryDate, 'numeric');
  return coupon.status === 'expired'
    ? t('couponDetail.wasValidUntil', { date })
    : t('common.validUntil', { date });
}
