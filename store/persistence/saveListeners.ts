import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { restoreState } from '@/store/actions';
import { setNotificationIds } from '@/store/coupons/couponActions';
import { reportSaveFailure, reportSaveSuccess } from '@/store/persistence/persistenceSlice';
import { writeRevision } from '@/store/persistence/revisionStorage';
import { serializeState } from '@/store/persistence/stateSerialization';
import { selectPersistedState } from '@/store/selectors';
import { createSerializedEffect } from '@/store/serializedEffect';
import type { AppThunk, RootState, StartListening } from '@/store/storeTypes';

const RETRY_DELAY_MS = 10_000;

export const retrySave = createAction('persistence/retrySave');

function isSaveRequired(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  if (state.persistence.loadStatus !== 'loaded' || restoreState.match(action)) return false;
  // notificationIds are read from the system again at every launch.
  if (setNotificationIds.match(action)) return false;
  if (retrySave.match(action)) return state.persistence.hasSaveFailed;
  return !shallowEqual(selectPersistedState(state), selectPersistedState(previousState));
}

function saveState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    try {
      await writeRevision(storage, serializeState(selectPersistedState(getState())));
      dispatch(reportSaveSuccess());
    } catch {
      dispatch(reportSaveFailure());
    }
  };
}

export function registerSaveListeners(startListening: StartListening): void {
  startListening({ predicate: isSaveRequired, effect: createSerializedEffect(saveState) });

  startListening({
    actionCreator: reportSaveFailure,
    effect: async (_, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(RETRY_DELAY_MS);
      dispatch(retrySave());
    },
  });
}
