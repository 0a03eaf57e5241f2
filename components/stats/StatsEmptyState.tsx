import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

export function StatsEmptyState() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <EmptyState
      icon="bar-chart"
      title={t('stats.empty.title')}
      description={t('stats.empty.description')}
    >
      <ActionButton
        variant="secondary"
        label={t('common.openWallet')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Wallet', params: { statusFilter: 'active' } })
        }
      />
    </EmptyState>
  );
}
