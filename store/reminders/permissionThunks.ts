import { setReminderPermissions } from '@/store/reminders/remindersSlice';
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

/** Shows the system prompt while the system allows it, and opens the system settings otherwise. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier }) => {
    if (getState().reminders.permissionStatus !== 'undetermined') {
      await notifier.openNotificationSettings();
      return;
    }
    await notifier.requestPermission();
    await dispatch(refreshReminderPermissions());
  };
}
