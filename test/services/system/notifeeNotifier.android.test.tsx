import { AlarmType, AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifeeNotifier } from '@/services/system/notifeeNotifier';
import {
  notifeeNativeModule,
  resetNotifeeNativeModule,
} from '@/test/support/setup/notifeeNativeModule';

async function scheduleNativeReminder(title = 'Title') {
  await createNotifeeNotifier().scheduleReminder(
    'coupon-1',
    new Date(2027, 0, 9, 12, 2),
    title,
    'Body',
  );
  const [notification, trigger] = notifeeNativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => {
  resetNotifeeNativeModule();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])(
  'check 4: with exact alarms %s, the reminder is an AlarmManager alarm of type %s',
  async (alarmSetting, expectedType) => {
    notifeeNativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
      android: { alarm: AndroidNotificationSetting[alarmSetting] },
    });

    const { trigger } = await scheduleNativeReminder();

    expect(trigger.alarmManager).toEqual({ type: AlarmType[expectedType] });
  },
);

test('escapes markup in the title', async () => {
  const { notification } = await scheduleNativeReminder('<b>A&B');

  expect(notification.title).toBe('&#60;b&#62;A&#38;B');
});

test('makes a press launch the app', async () => {
  const { notification } = await scheduleNativeReminder();

  expect(notification.android.pressAction).toMatchObject({ launchActivity: 'default' });
});

test('treats a blocked channel as a denied permission', async () => {
  notifeeNativeModule.isChannelBlocked.mockResolvedValue(true);

  expect(await createNotifeeNotifier().getPermissionStatus()).toBe('denied');
});

test('opens the settings of the channel when it is blocked', async () => {
  notifeeNativeModule.isChannelBlocked.mockResolvedValue(true);

  await createNotifeeNotifier().openNotificationSettings();

  expect(notifeeNativeModule.openNotificationSettings).toHaveBeenCalledWith('expiry-reminders');
});

test('needs no exact-alarm permission before Android 12', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

  expect(await createNotifeeNotifier().getExactAlarmStatus()).toBe('notRequired');
});
