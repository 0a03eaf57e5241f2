import { mergeBackup } from '@/domain/backup/mergeBackup';
import { replaceWithBackup } from '@/domain/backup/replaceWithBackup';
import { applyBackup } from '@/store/actions';
import { selectPersistedState } from '@/store/selectors';
import type { AppThunk } from '@/store/storeTypes';
import type { Backup, ImportCounts, ImportMode } from '@/types/backup';

export function importBackup(backup: Backup, mode: ImportMode): AppThunk<ImportCounts> {
  return (dispatch, getState) => {
    const computeResult = mode === 'merge' ? mergeBackup : replaceWithBackup;
    const { state, counts } = computeResult(selectPersistedState(getState()), backup);
    dispatch(applyBackup(state));
    return counts;
  };
}
