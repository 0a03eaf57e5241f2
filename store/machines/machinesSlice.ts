import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { resetState } from '@/store/actions';
import type { MachineCache } from '@/types/machine';
import type { PositionResult } from '@/types/services/locationSource';
import type { MachineQueryFailure } from '@/types/services/machineSource';

/** `pending`: no attempt to read the location has finished. */
export type UserLocation = PositionResult | { status: 'pending' | 'undetermined' | 'denied' };

export type MissingLocationStatus = Exclude<UserLocation['status'], 'found'>;

interface MachinesState {
  isTabVisible: boolean;
  /** The exact position exists only here, in memory. */
  location: UserLocation;
  isLocating: boolean;
  /** True from choosing a city until asking for the location again. Not persisted. */
  isCityPreferred: boolean;
  cache: MachineCache | null;
  isCacheLoaded: boolean;
  isQuerying: boolean;
  /** No query starts while this is set, and only a user action clears it. */
  queryFailure: MachineQueryFailure | null;
  isRetryBlocked: boolean;
}

const initialState: MachinesState = {
  isTabVisible: false,
  location: { status: 'pending' },
  isLocating: false,
  isCityPreferred: false,
  cache: null,
  isCacheLoaded: false,
  isQuerying: false,
  queryFailure: null,
  isRetryBlocked: false,
};

function clearQueryFailure(machines: MachinesState): void {
  if (!machines.isRetryBlocked) machines.queryFailure = null;
}

export const machinesSlice = createSlice({
  name: 'machines',
  initialState,
  reducers: {
    setTabVisibility: (machines, action: PayloadAction<boolean>) => {
      machines.isTabVisible = action.payload;
    },
    startLocating: (machines) => {
      machines.isLocating = true;
      clearQueryFailure(machines);
    },
    setUserLocation: (machines, action: PayloadAction<UserLocation>) => {
      machines.location = action.payload;
      machines.isLocating = false;
    },
    preferCity: (machines) => {
      machines.isCityPreferred = true;
      clearQueryFailure(machines);
    },
    preferUserPosition: (machines) => {
      machines.isCityPreferred = false;
    },
    restoreCache: (machines, action: PayloadAction<MachineCache | null>) => {
      // A reset during the read has already replaced the stored cache.
      if (!machines.isCacheLoaded) machines.cache = action.payload;
      machines.isCacheLoaded = true;
    },
    startQuery: (machines) => {
      machines.isQuerying = true;
    },
    completeQuery: (machines, action: PayloadAction<MachineCache>) => {
      // A reset clears isQuerying, which discards the response to a request in flight.
      if (machines.isQuerying) machines.cache = action.payload;
      machines.isQuerying = false;
    },
    failQuery: (machines, action: PayloadAction<MachineQueryFailure>) => {
      machines.isQuerying = false;
      machines.queryFailure = action.payload;
      machines.isRetryBlocked = action.payload === 'refused';
    },
    unblockRetry: (machines) => {
      machines.isRetryBlocked = false;
    },
    retryQuery: clearQueryFailure,
  },
  extraReducers: (builder) => {
    builder.addCase(resetState, (machines) => {
      machines.cache = null;
      machines.isCacheLoaded = true;
      machines.isCityPreferred = false;
      machines.isQuerying = false;
    });
  },
});

export const {
  completeQuery,
  failQuery,
  preferCity,
  preferUserPosition,
  restoreCache,
  retryQuery,
  setTabVisibility,
  setUserLocation,
  startLocating,
  startQuery,
  unblockRetry,
} = machinesSlice.actions;
