import { isAnyOf } from '@reduxjs/toolkit';

import { applyBackup, restoreState, resumeApp, setToday } from '@/store/actions';
import { readDeviceState, setDeviceLanguage } from '@/store/deviceSlice';
import type { StartListening } from '@/store/storeTypes';

export function registerDeviceListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(restoreState, applyBackup, resumeApp),
    effect: (_, { dispatch, extra: services }) => {
      const { today, language } = readDeviceState(services.operatingSystem);
      dispatch(setDeviceLanguage(language));
      dispatch(setToday(today));
    },
  });
}
