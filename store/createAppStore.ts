import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { registerPendingDeleteListener } from '@/store/coupons/pendingDeleteListener';
import { registerDeviceListeners } from '@/store/deviceListeners';
import { readDeviceState } from '@/store/deviceSlice';
import { registerSaveListeners } from '@/store/persistence/saveListeners';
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
  registerPendingDeleteListener(startListening);
  registerSaveListeners(startListening);

  return store;
}
