import { isAnyOf } from '@reduxjs/toolkit';

import { isRefreshRequired, roundCoordinates } from '@/domain/map/cachePolicy';
import { resetState } from '@/store/actions';
import {
  readMachineCache,
  removeMachineCache,
  writeMachineCache,
} from '@/store/machines/cacheStorage';
import {
  completeQuery,
  failQuery,
  preferCity,
  restoreCache,
  retryQuery,
  setUserLocation,
  startQuery,
  unblockRetry,
} from '@/store/machines/machinesSlice';
import { selectSearchCenter } from '@/store/machines/searchSelectors';
import { createSerializedEffect } from '@/store/serializedEffect';
import type { AppThunk, StartListening } from '@/store/storeTypes';

// The public Overpass server asks for this pause after a refusal.
const RETRY_DELAY_MS = 30_000;

function refreshMachines(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { machineSource, storage }) => {
    if (!getState().machines.isCacheLoaded) dispatch(restoreCache(await readMachineCache(storage)));

    const { isTabVisible, queryFailure, cache } = getState().machines;
    const searchCenter = selectSearchCenter(getState());
    if (!isTabVisible || queryFailure || !searchCenter) return;
    if (!isRefreshRequired(cache, searchCenter, new Date())) return;

    const center = roundCoordinates(searchCenter);
    dispatch(startQuery());
    const result = await machineSource.fetchMachines(center);
    dispatch(
      result.status === 'success'
        ? completeQuery({ center, fetchedAt: new Date().toISOString(), machines: result.machines })
        : failQuery(result.status),
    );
  };
}

function persistCache(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { storage }) => {
    const { cache } = getState().machines;
    return cache ? writeMachineCache(storage, cache) : removeMachineCache(storage);
  };
}

export function registerMachineListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(setUserLocation, preferCity, retryQuery),
    effect: createSerializedEffect(refreshMachines),
  });

  startListening({
    matcher: isAnyOf(completeQuery, resetState),
    effect: createSerializedEffect(persistCache),
  });

  startListening({
    actionCreator: failQuery,
    effect: async ({ payload: queryFailure }, { delay, dispatch }) => {
      if (queryFailure !== 'refused') return;
      await delay(RETRY_DELAY_MS);
      dispatch(unblockRetry());
    },
  });
}
