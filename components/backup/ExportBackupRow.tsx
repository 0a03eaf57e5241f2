import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/settings/ActionRow';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useAppDispatch } from '@/hooks/use-store';
import { exportBackup } from '@/store/backup/exportThunks';

/** Shows no success message, because a cancelled share sheet also resolves. */
export function ExportBackupRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function shareBackup() {
    const result = await dispatch(exportBackup());
    if (!result.isValid) setErrorMessage(result.errorMessage);
  }

  const { isRunning, startTask } = useExclusiveTask(shareBackup, () =>
    setErrorMessage(t('backup.export.writeFailure')),
  );

  return (
    <>
      <ActionRow
        icon="file-upload"
        title={t('backup.export.title')}
        isBusy={isRunning}
        onPress={startTask}
      />
      {errorMessage !== null && (
        <ModalSheet
          isOpen
          title={t('backup.export.errorTitle')}
          onClose={() => setErrorMessage(null)}
        >
          <NoticeBox tone="danger" message={errorMessage} />
        </ModalSheet>
      )}
    </>
  );
}
