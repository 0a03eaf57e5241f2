import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { applyBackup, resetState, restoreState } from '@/store/actions';
import { undoRedemption } from '@/store/coupons/couponActions';
import type { UnlockedBadge } from '@/types/badge';

const initialState: readonly UnlockedBadge[] = [];

export const badgesSlice = createSlice({
  name: 'badges',
  initialState,
  reducers: {
    unlockBadges: (badges, action: PayloadAction<UnlockedBadge[]>) => {
      badges.push(...action.payload);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(undoRedemption, (badges, action) =>
        badges.filter((badge) => badge.unlockingCouponId !== action.payload.couponId),
      )
      .addCase(resetState, () => initialState)
      .addMatcher(isAnyOf(restoreState, applyBackup), (_, action) => action.payload.badges);
  },
});

export const { unlockBadges } = badgesSlice.actions;
