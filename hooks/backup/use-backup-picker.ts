import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeBackupError } from '@/domain/backup/backupError';
import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/backupLimits';
import { parseBackup } from '@/domain/backup/parseBackup';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useServices } from '@/hooks/use-services';
import type { Backup } from '@/types/backup';

export interface BackupPicker {
  isReading: boolean;
  /** The picked file, when it is valid. */
  backup: Backup | null;
  /** Why the picked file was rejected. */
  errorMessage: string | null;
  pickBackup: () => void;
  clearSelection: () => void;
}

/** Picks and validates a backup file without changing the store. */
export function useBackupPicker(): BackupPicker {
  const { t } = useTranslation();
  const { fileExchange } = useServices();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function readBackup() {
    const file = await fileExchange.pickTextFile(MAX_BACKUP_BYTE_COUNT);
    if (file.status === 'cancelled') return;
    if (file.status === 'tooLarge') {
      setErrorMessage(t('backup.errors.tooLarge'));
      return;
    }
    const result = parseBackup(file.text);
    if (result.isValid) setBackup(result.backup);
    else setErrorMessage(describeBackupError(result.error, t));
  }

  const { isRunning, startTask } = useExclusiveTask(readBackup, () =>
    setErrorMessage(t('backup.errors.unreadable')),
  );

  function clearSelection() {
    setBackup(null);
    setErrorMessage(null);
  }

  function pickBackup() {
    clearSelection();
    startTask();
  }

  return { isReading: isRunning, backup, errorMessage, pickBackup, clearSelection };
}
