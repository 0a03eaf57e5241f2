import { useTranslation } from 'react-i18next';

import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { useFormatters } from '@/hooks/use-formatters';
import { useAppSelector } from '@/hooks/use-store';
import { selectActiveCoupons } from '@/store/coupons/couponSelectors';
import { sumGrosze } from '@/utils/money';

export function ActiveCouponsWarning() {
  const { t } = useTranslation();
  const { formatGroszeWithUnit } = useFormatters();
  const activeCoupons = useAppSelector(selectActiveCoupons);
  if (activeCoupons.length === 0) return null;

  return (
    <NoticeBox
      tone="warning"
      message={t('settings.deleteAll.activeCoupons', {
        count: activeCoupons.length,
        amount: formatGroszeWithUnit(sumGrosze(activeCoupons)),
      })}
    />
  );
}
