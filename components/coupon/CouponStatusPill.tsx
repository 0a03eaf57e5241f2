import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/feedback/StatusPill';
import { describeCouponStatus } from '@/domain/coupon/couponUrgency';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/store/selectors';
import type { Coupon } from '@/types/coupon';

const TONE_ICONS = {
  neutral: undefined,
  warning: 'schedule',
  danger: 'schedule',
  success: 'check',
} as const;

interface CouponStatusPillProps {
  coupon: Coupon;
}

export function CouponStatusPill({ coupon }: CouponStatusPillProps) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const { tone, label } = describeCouponStatus(coupon, today, t);
  return <StatusPill tone={tone} label={label} icon={TONE_ICONS[tone]} />;
}
