import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { registerBadgeListeners } from '@/store/badges/badgeListeners';
import { registerPendingDeleteListener } from '@/store/coupons/pendingDeleteListener';
import { registerDeviceListeners } from '@/store/deviceListeners';
import { readDeviceState } from '@/store/deviceSlice';
import { registerMachineListeners } from '@/store/machines/machineListeners';
import { registerSaveListeners } from '@/store/persistence/saveListeners';
import { registerReminderListeners } from '@/store/reminders/reminderListeners';
import { rootReducer } from '@/store/rootReducer';
import type { AppDispatch, RootState } from '@/store/storeTypes';
import type { Services } from '@/types/services/services';

export function createAppStore(services: Services) {
  const { middleware: listenerMiddleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    Services
  >({ extra: services });

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { device: readDeviceState(services.operatingSystem) },
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse every coupon on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware),
  });

  registerDeviceListeners(startListening);
  registerBadgeListeners(startListening);
  registerMachineListeners(startListening);
  registerPendingDeleteListener(startListening);
  registerSaveListeners(startListening);
  registerReminderListeners(startListening);

  return store;
}
