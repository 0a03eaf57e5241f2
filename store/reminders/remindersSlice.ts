import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ExactAlarmStatus } from '@/types/services/notifier';
import type { PermissionStatus } from '@/types/services/permission';

interface ReminderPermissions {
  /** Null until the first check completes. */
  permissionStatus: PermissionStatus | null;
  exactAlarmStatus: ExactAlarmStatus;
}

const initialState: ReminderPermissions = {
  permissionStatus: null,
  exactAlarmStatus: 'notRequired',
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    setReminderPermissions: (reminders, action: PayloadAction<ReminderPermissions>) => {
      Object.assign(reminders, action.payload);
    },
  },
});

export const { setReminderPermissions } = remindersSlice.actions;
