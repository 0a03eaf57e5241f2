import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ExactAlarmStatus } from '@/types/services/notifier';
import type { PermissionStatus } from '@/types/services/permission';

interface ReminderPermissions {
  /** Null until the first check completes. */
  permissionStatus: PermissionStatus | null;
  exactAlarmStatus: ExactAlarmStatus;
}

interface RemindersState extends ReminderPermissions {
  /** True at launch, because an Android force-stop clears alarms that are still listed as pending. */
  isFullRescheduleRequired: boolean;
  hasSchedulingFailed: boolean;
}

const initialState: RemindersState = {
  permissionStatus: null,
  exactAlarmStatus: 'notRequired',
  isFullRescheduleRequired: true,
  hasSchedulingFailed: false,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    setReminderPermissions: (reminders, { payload }: PayloadAction<ReminderPermissions>) => {
      // The alarm type is fixed when a reminder is scheduled.
      if (payload.exactAlarmStatus !== reminders.exactAlarmStatus)
        reminders.isFullRescheduleRequired = true;
      Object.assign(reminders, payload);
    },
    reportSchedulingSuccess: (reminders) => {
      reminders.isFullRescheduleRequired = false;
      reminders.hasSchedulingFailed = false;
    },
    reportSchedulingFailure: (reminders) => {
      reminders.hasSchedulingFailed = true;
    },
  },
});

export const { setReminderPermissions, reportSchedulingSuccess, reportSchedulingFailure } =
  remindersSlice.actions;

export const requestReminderUpdate = createAction('reminders/requestReminderUpdate');
