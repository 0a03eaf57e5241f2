import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/settings/ActionRow';
import { useShowToast } from '@/hooks/ui/use-toasts';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useAppDispatch } from '@/hooks/use-store';
import { exportRawData } from '@/store/backup/exportThunks';

export function ExportRawDataRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { isRunning, startTask } = useExclusiveTask(
    () => dispatch(exportRawData()),
    () => showToast({ message: t('recovery.exportRaw.failure') }),
  );

  return (
    <ActionRow
      icon="file-upload"
      title={t('recovery.exportRaw.title')}
      description={t('recovery.exportRaw.description')}
      isBusy={isRunning}
      onPress={startTask}
    />
  );
}
