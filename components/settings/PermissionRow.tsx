import { useTranslation } from 'react-i18next';

import { RowLayout } from '@/components/settings/RowLayout';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import { StatusPill } from '@/components/ui/feedback/StatusPill';
import type { IconName } from '@/components/ui/graphics/AppIcon';
import { useShowToast } from '@/hooks/ui/use-toasts';

interface PermissionRowProps {
  icon: IconName;
  permissionName: 'notifications' | 'exactAlarms';
  isEnabled: boolean;
  onEnable: () => Promise<void>;
}

export function PermissionRow({ icon, permissionName, isEnabled, onEnable }: PermissionRowProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const title = t(`settings.reminders.${permissionName}.title`);

  function enablePermission() {
    onEnable().catch(() => showToast({ message: t('settings.reminders.enableFailure') }));
  }

  if (isEnabled) {
    return (
      <RowLayout
        icon={icon}
        title={title}
        value={<StatusPill tone="success" label={t('settings.reminders.enabled')} />}
      />
    );
  }
  return (
    <RowLayout
      icon={icon}
      title={title}
      value={<StatusPill tone="warning" label={t('settings.reminders.disabled')} />}
      description={t(`settings.reminders.${permissionName}.consequence`)}
    >
      <ActionButton
        isCompact
        variant="secondary"
        label={t(`settings.reminders.${permissionName}.enable`)}
        onPress={enablePermission}
      />
    </RowLayout>
  );
}
