import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { resolveLanguage } from '@/locales/i18n';
import { setToday } from '@/store/actions';
import type { CalendarDate } from '@/types/calendar';
import type { OperatingSystem } from '@/types/services/operatingSystem';
import type { Language } from '@/types/settings';
import { getCalendarDate } from '@/utils/calendarDate';

interface DeviceState {
  today: CalendarDate;
  language: Language;
}

export function readDeviceState(operatingSystem: OperatingSystem): DeviceState {
  return {
    today: getCalendarDate(new Date()),
    language: resolveLanguage(operatingSystem.getLanguageCodes()),
  };
}

// createAppStore preloads this slice with readDeviceState.
const initialState: DeviceState = { today: '1970-01-01', language: 'en' };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setDeviceLanguage: (device, action: PayloadAction<Language>) => {
      device.language = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(setToday, (device, action) => {
      device.today = action.payload;
    });
  },
});

export const { setDeviceLanguage } = deviceSlice.actions;
