import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { applyBackup, resetState, restoreState } from '@/store/actions';
import type { Settings } from '@/types/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (settings, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(settings, action.payload);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(resetState, () => DEFAULT_SETTINGS)
      .addMatcher(isAnyOf(restoreState, applyBackup), (_, action) => action.payload.settings);
  },
});

export const { updateSettings } = settingsSlice.actions;
