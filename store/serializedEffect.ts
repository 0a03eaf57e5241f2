import type { AppDispatch, AppThunk } from '@/store/storeTypes';
import { createSerialQueue } from '@/utils/taskQueue';

/**
 * Returns a listener effect that runs one thunk at a time. Actions that arrive while a run is
 * queued share that run, because the thunk reads the newest state when it starts.
 */
export function createSerializedEffect(createThunk: () => AppThunk<Promise<void>>) {
  const enqueueTask = createSerialQueue();
  let isRunQueued = false;

  return async (_action: unknown, { dispatch }: { dispatch: AppDispatch }): Promise<void> => {
    if (isRunQueued) return;
    isRunQueued = true;
    await enqueueTask(() => {
      isRunQueued = false;
      return dispatch(createThunk());
    });
  };
}
