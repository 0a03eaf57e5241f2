import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { applyBackup, resetState } from '@/store/actions';
import { undoRedemption } from '@/store/coupons/couponActions';
import type { UnlockedBadge } from '@/types/badge';

const initialState: UnlockedBadge[] = [];

/** The queue of new badges to show to the user. It is not persisted. */
export const celebrationsSlice = createSlice({
  name: 'celebrations',
  initialState,
  reducers: {
    enqueueCelebrations: (queue, action: PayloadAction<UnlockedBadge[]>) => {
      queue.push(...action.payload);
    },
    dequeueCelebration: (queue) => queue.slice(1),
  },
  extraReducers: (builder) => {
    builder
      .addCase(undoRedemption, (queue, action) =>
        queue.filter((badge) => badge.unlockingCouponId !== action.payload.couponId),
      )
      .addMatcher(isAnyOf(applyBackup, resetState), () => initialState);
  },
});

export const { enqueueCelebrations, dequeueCelebration } = celebrationsSlice.actions;
