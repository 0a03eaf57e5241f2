import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/settings/ActionRow';
import { PermissionRow } from '@/components/settings/PermissionRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { enableNotifications } from '@/store/reminders/permissionThunks';
import { selectSettings } from '@/store/selectors';
import { updateSettings } from '@/store/settingsSlice';
import { getLocalTime } from '@/utils/calendarDate';

// Not today: on the day that daylight saving starts, 02:30 does not exist.
const REFERENCE_DATE = '2026-01-15';

export function RemindersSection() {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { DateTimeDialog, notifier } = useServices();
  const dispatch = useAppDispatch();
  const { reminderHour, reminderMinute } = useAppSelector(selectSettings);
  const { permissionStatus, exactAlarmStatus } = useAppSelector((state) => state.reminders);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const reminderTime = getLocalTime(REFERENCE_DATE, reminderHour, reminderMinute);

  function saveReminderTime(time: Date) {
    dispatch(updateSettings({ reminderHour: time.getHours(), reminderMinute: time.getMinutes() }));
  }

  return (
    <SettingsGroup
      title={t('settings.reminders.title')}
      footnote={t('settings.reminders.footnote')}
    >
      <ActionRow
        icon="schedule"
        title={t('settings.reminders.time')}
        value={formatInstant(reminderTime, 'time')}
        onPress={() => setIsDialogOpen(true)}
      />
      {permissionStatus !== null && (
        <PermissionRow
          icon="notifications"
          permissionName="notifications"
          isEnabled={permissionStatus === 'granted'}
          onEnable={() => dispatch(enableNotifications())}
        />
      )}
      {exactAlarmStatus !== 'notRequired' && (
        <PermissionRow
          icon="alarm"
          permissionName="exactAlarms"
          isEnabled={exactAlarmStatus === 'enabled'}
          onEnable={() => notifier.openExactAlarmSettings()}
        />
      )}
      <DateTimeDialog
        isOpen={isDialogOpen}
        mode="time"
        title={t('settings.reminders.timeDialogTitle')}
        initialValue={reminderTime}
        onConfirm={saveReminderTime}
        onClose={() => setIsDialogOpen(false)}
      />
    </SettingsGroup>
  );
}
