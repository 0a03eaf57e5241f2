import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { applyBackup, resetState, restoreState } from '@/store/actions';
import type { UnlockedBadge } from '@/types/badge';

const initialState: readonly UnlockedBadge[] = [];

export const badgesSlice = createSlice({
  name: 'badges',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(resetState, () => initialState)
      .addMatcher(isAnyOf(restoreState, applyBackup), (_, action) => action.payload.badges);
  },
});
