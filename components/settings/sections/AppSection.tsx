import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/settings/ActionRow';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { useShowToast } from '@/hooks/ui/use-toasts';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useServices } from '@/hooks/use-services';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

export function AppSection() {
  const { t } = useTranslation();
  const { operatingSystem } = useServices();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { startTask: shareApp } = useExclusiveTask(
    () => operatingSystem.shareText(t('settings.app.shareMessage')),
    () => showToast({ message: t('settings.app.shareFailure') }),
  );

  return (
    <SettingsGroup title={t('settings.app.title')}>
      <LanguageRow />
      <ActionRow icon="share" title={t('settings.app.share')} onPress={shareApp} />
      <ActionRow
        icon="info"
        title={t('about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </SettingsGroup>
  );
}
