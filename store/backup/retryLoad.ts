import { loadStoredState } from '@/store/persistence/loadStoredState';
import type { AppThunk } from '@/store/storeTypes';

/** Rejects when the stored state is still unreadable. */
export function retryLoad(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadStoredState());
    const { loadStatus } = getState().persistence;
    if (loadStatus !== 'loaded') throw new Error(`loadStatus is ${loadStatus} after a retry`);
  };
}
