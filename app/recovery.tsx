import { useTranslation } from 'react-i18next';

import { ExportRawDataRow } from '@/components/recovery/ExportRawDataRow';
import { RestoreBackupRow } from '@/components/recovery/RestoreBackupRow';
import { RetryLoadCard } from '@/components/recovery/RetryLoadCard';
import { DeleteAllButton } from '@/components/settings/DeleteAllButton';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { StackScreen } from '@/components/ui/layout/StackScreen';

export function RecoveryScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen hasBackButton={false}>
      <RetryLoadCard />
      <SettingsGroup title={t('recovery.optionsTitle')}>
        <ExportRawDataRow />
        <RestoreBackupRow />
      </SettingsGroup>
      <DeleteAllButton
        warning={<NoticeBox tone="warning" message={t('recovery.overwriteWarning')} />}
      />
    </StackScreen>
  );
}
