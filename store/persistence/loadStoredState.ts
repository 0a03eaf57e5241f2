import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { restoreState } from '@/store/actions';
import { reportLoadFailure } from '@/store/persistence/persistenceSlice';
import { readNewestRevision } from '@/store/persistence/revisionStorage';
import { deserializeState } from '@/store/persistence/stateSerialization';
import type { AppThunk } from '@/store/storeTypes';
import type { PersistedState } from '@/types/persistedState';

const EMPTY_STATE: PersistedState = { coupons: [], settings: DEFAULT_SETTINGS, badges: [] };

export function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    try {
      const serializedState = await readNewestRevision(storage);
      dispatch(restoreState(serializedState ? deserializeState(serializedState) : EMPTY_STATE));
    } catch {
      dispatch(reportLoadFailure());
    }
  };
}
