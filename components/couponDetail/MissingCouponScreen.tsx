import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

/** Replaces a screen whose coupon was deleted, for example after a press on an old reminder. */
export function MissingCouponScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <StackScreen>
      <EmptyState
        icon="search-off"
        title={t('couponDetail.missing.title')}
        description={t('couponDetail.missing.description')}
      >
        <ActionButton
          label={t('common.openWallet')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Wallet' })}
        />
      </EmptyState>
    </StackScreen>
  );
}
