import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { applyBackup, resetState, restoreState } from '@/store/actions';

interface PersistenceState {
  /** Nothing is written unless this is `loaded`. */
  loadStatus: 'loading' | 'loaded' | 'unreadable';
  hasSaveFailed: boolean;
}

const initialState: PersistenceState = { loadStatus: 'loading', hasSaveFailed: false };

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    reportLoadFailure: (persistence) => {
      persistence.loadStatus = 'unreadable';
    },
    reportSaveFailure: (persistence) => {
      persistence.hasSaveFailed = true;
    },
    reportSaveSuccess: (persistence) => {
      persistence.hasSaveFailed = false;
    },
  },
  extraReducers: (builder) => {
    // An import and a reset are confirmed by the user, so they may replace unreadable data.
    builder.addMatcher(isAnyOf(restoreState, applyBackup, resetState), (persistence) => {
      persistence.loadStatus = 'loaded';
    });
  },
});

export const { reportLoadFailure, reportSaveFailure, reportSaveSuccess } = persistenceSlice.actions;
