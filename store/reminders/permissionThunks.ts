import { requestReminderUpdate, setReminderPermissions } from '@/store/reminders/remindersSlice';
import type { AppThunk } from '@/store/storeTypes';

export function refreshReminderPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    const [permissionStatus, exactAlarmStatus] = await Promise.all([
      notifier.getPermissionStatus(),
      notifier.getExactAlarmStatus(),
    ]);
    dispatch(setReminderPermissions({ permissionStatus, exactAlarmStatus }));
  };
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    await notifier.requestPermission();
    dispatch(requestReminderUpdate());
  };
}

/** Shows the system prompt while the system allows it, and opens the system settings otherwise. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return (dispatch, getState, { notifier }) =>
    getState().reminders.permissionStatus === 'undetermined'
      ? dispatch(requestNotificationPermission())
      : notifier.openNotificationSettings();
}
