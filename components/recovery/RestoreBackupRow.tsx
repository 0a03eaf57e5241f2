import { useTranslation } from 'react-i18next';

import { BackupSummary } from '@/components/backup/BackupSummary';
import { ImportErrorSheet } from '@/components/backup/ImportErrorSheet';
import { ActionRow } from '@/components/settings/ActionRow';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { useBackupPicker } from '@/hooks/backup/use-backup-picker';
import { useShowToast } from '@/hooks/ui/use-toasts';
import { useAppDispatch } from '@/hooks/use-store';
import { getCurrentTranslator } from '@/store/backup/getCurrentTranslator';
import { importBackup } from '@/store/backup/importBackup';
import type { Backup } from '@/types/backup';

/** Offers only Replace, because there are no readable coupons to merge with. */
export function RestoreBackupRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const picker = useBackupPicker();
  const { backup } = picker;

  function restoreBackup(confirmedBackup: Backup) {
    picker.clearSelection();
    const { addedCount } = dispatch(importBackup(confirmedBackup, 'replace'));
    const translate = dispatch(getCurrentTranslator());
    showToast({ message: translate('recovery.restore.success', { count: addedCount }) });
  }

  return (
    <>
      <ActionRow
        icon="file-download"
        title={t('backup.import.title')}
        description={t('recovery.restore.description')}
        isBusy={picker.isReading}
        onPress={picker.pickBackup}
      />
      <ImportErrorSheet picker={picker} />
      {backup && (
        <ModalSheet isOpen title={t('backup.import.title')} onClose={picker.clearSelection}>
          <BackupSummary backup={backup} />
          <NoticeBox tone="warning" message={t('recovery.overwriteWarning')} />
          <ActionButton
            variant="destructive"
            label={t('backup.replace.button')}
            onPress={() => restoreBackup(backup)}
          />
        </ModalSheet>
      )}
    </>
  );
}
