import { combineReducers } from '@reduxjs/toolkit';

import { badgesSlice } from '@/store/badges/badgesSlice';
import { celebrationsSlice } from '@/store/badges/celebrationsSlice';
import { reduceCoupons } from '@/store/coupons/couponsReducer';
import { pendingDeletesSlice } from '@/store/coupons/pendingDeletesSlice';
import { deviceSlice } from '@/store/deviceSlice';
import { machinesSlice } from '@/store/machines/machinesSlice';
import { persistenceSlice } from '@/store/persistence/persistenceSlice';
import { remindersSlice } from '@/store/reminders/remindersSlice';
import { settingsSlice } from '@/store/settingsSlice';

export const rootReducer = combineReducers({
  badges: badgesSlice.reducer,
  celebrations: celebrationsSlice.reducer,
  coupons: reduceCoupons,
  device: deviceSlice.reducer,
  machines: machinesSlice.reducer,
  pendingDeleteIds: pendingDeletesSlice.reducer,
  persistence: persistenceSlice.reducer,
  reminders: remindersSlice.reducer,
  settings: settingsSlice.reducer,
});
