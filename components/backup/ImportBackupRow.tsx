import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportErrorSheet } from '@/components/backup/ImportErrorSheet';
import { ImportModeSheet } from '@/components/backup/ImportModeSheet';
import { ImportResultSheet } from '@/components/backup/ImportResultSheet';
import { ActionRow } from '@/components/settings/ActionRow';
import { useBackupPicker } from '@/hooks/backup/use-backup-picker';
import { useAppDispatch } from '@/hooks/use-store';
import { importBackup } from '@/store/backup/importBackup';
import type { ImportCounts } from '@/types/backup';

export function ImportBackupRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const picker = useBackupPicker();
  const [counts, setCounts] = useState<ImportCounts | null>(null);
  const { backup } = picker;

  return (
    <>
      <ActionRow
        icon="file-download"
        title={t('backup.import.title')}
        isBusy={picker.isReading}
        onPress={picker.pickBackup}
      />
      <ImportErrorSheet picker={picker} />
      {backup && (
        <ImportModeSheet
          backup={backup}
          onSelect={(mode) => {
            picker.clearSelection();
            setCounts(dispatch(importBackup(backup, mode)));
          }}
          onClose={picker.clearSelection}
        />
      )}
      {counts && <ImportResultSheet counts={counts} onClose={() => setCounts(null)} />}
    </>
  );
}
