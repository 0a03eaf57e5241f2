import { resetState } from '@/store/actions';
import type { AppThunk } from '@/store/storeTypes';

/** Listeners of resetState save the empty state, cancel reminders and remove the machine cache. */
export function deleteAllData(): AppThunk<Promise<{ hasRemainingFiles: boolean }>> {
  return async (dispatch, _getState, { fileExchange, photoReader }) => {
    dispatch(resetState());
    const results = await Promise.allSettled([
      fileExchange.deleteSharedFiles(),
      photoReader.deleteTemporaryPhotos(),
    ]);
    return { hasRemainingFiles: results.some((result) => result.status === 'rejected') };
  };
}
