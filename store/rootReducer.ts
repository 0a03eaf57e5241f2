import { combineReducers } from '@reduxjs/toolkit';

import { badgesSlice } from '@/store/badges/badgesSlice';
import { reduceCoupons } from '@/store/coupons/couponsReducer';
import { pendingDeletesSlice } from '@/store/coupons/pendingDeletesSlice';
import { deviceSlice } from '@/store/deviceSlice';
import { persistenceSlice } from '@/store/persistence/persistenceSlice';
import { remindersSlice } from '@/store/reminders/remindersSlice';
import { settingsSlice } from '@/store/settingsSlice';

export const rootReducer = combineReducers({
  badges: badgesSlice.reducer,
  coupons: reduceCoupons,
  device: deviceSlice.reducer,
  pendingDeleteIds: pendingDeletesSlice.reducer,
  persistence: persistenceSlice.reducer,
  reminders: remindersSlice.reducer,
  settings: settingsSlice.reducer,
});
