import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectVisibleCoupons } from '@/store/coupons/couponSelectors';
import type { CouponStatus } from '@/types/coupon';

const STATUS_ICONS = { active: undefined, expired: 'event-available', redeemed: 'check' } as const;

interface WalletEmptyStateProps {
  statusFilter: CouponStatus;
}

export function WalletEmptyState({ statusFilter }: WalletEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const hasCoupons = useAppSelector((state) => selectVisibleCoupons(state).length > 0);
  const textKey = statusFilter === 'active' && !hasCoupons ? 'first' : statusFilter;

  return (
    <EmptyState
      icon={STATUS_ICONS[statusFilter]}
      title={t(`wallet.empty.${textKey}.title`)}
      description={t(`wallet.empty.${textKey}.description`)}
    >
      {statusFilter === 'active' && (
        <ActionButton
          icon="qr-code-scanner"
          label={t('common.addMenu.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
      )}
    </EmptyState>
  );
}
