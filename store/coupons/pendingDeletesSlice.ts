import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { applyBackup, resetState } from '@/store/actions';
import { commitDelete, requestDelete, undoDelete } from '@/store/coupons/couponActions';

const initialState: string[] = [];

export const pendingDeletesSlice = createSlice({
  name: 'pendingDeleteIds',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(requestDelete, (couponIds, action) => {
        if (!couponIds.includes(action.payload)) couponIds.push(action.payload);
      })
      .addMatcher(isAnyOf(undoDelete, commitDelete), (couponIds, action) =>
        couponIds.filter((couponId) => couponId !== action.payload),
      )
      .addMatcher(isAnyOf(applyBackup, resetState), () => initialState);
  },
});
