import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event as NotifeeEvent,
  type Notification as NotifeeNotification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { getReminderId } from '@/domain/reminders/reminderId';
import { getTranslator, resolveLanguage } from '@/locales/i18n';
import { deviceOperatingSystem } from '@/services/system/deviceOperatingSystem';
import type { ExactAlarmStatus, Notifier, PendingReminder } from '@/types/services/notifier';
import type { PermissionStatus } from '@/types/services/permission';
import { createBufferedChannel } from '@/utils/bufferedChannel';
import { escapeHtml } from '@/utils/text';

const CHANNEL_ID = 'expiry-reminders';
// plugins/withNotificationIcon.js installs this drawable.
const SMALL_ICON_NAME = 'notification_icon';
const FIRST_API_LEVEL_WITH_EXACT_ALARM_PERMISSION = 31;

function getCouponId({ data }: NotifeeNotification): string | null {
  return typeof data?.couponId === 'string' ? data.couponId : null;
}

/** Android reports DENIED both before the first prompt and after a refusal. */
async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

async function getExactAlarmStatus(): Promise<ExactAlarmStatus> {
  if (Platform.OS !== 'android' || Platform.Version < FIRST_API_LEVEL_WITH_EXACT_ALARM_PERMISSION)
    return 'notRequired';
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED ? 'enabled' : 'disabled';
}

async function scheduleReminder(
  couponId: string | null,
  date: Date,
  title: string,
  body: string,
): Promise<string | null> {
  if ((await getPermissionStatus()) !== 'granted') return null;

  // The system settings show the channel, so its name is in the system language.
  const t = getTranslator(resolveLanguage(deviceOperatingSystem.getLanguageCodes()));
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('reminders.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  // Without the permission, Notifee accepts an exact alarm and schedules nothing.
  const alarmType =
    (await getExactAlarmStatus()) === 'disabled'
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;

  // Notifee throws for a timestamp that is not in the future.
  if (date.getTime() <= Date.now()) return null;
  return notifee.createTriggerNotification(
    {
      id: getReminderId(couponId, date),
      // Android renders the title as HTML, and it contains the store name that the user typed.
      title: Platform.OS === 'android' ? escapeHtml(title) : title,
      body,
      data: { plainTitle: title, ...(couponId !== null && { couponId }) },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: SMALL_ICON_NAME,
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: body },
      },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp: date.getTime(), alarmManager: { type: alarmType } },
  );
}

async function getPendingReminders(): Promise<PendingReminder[]> {
  const triggerNotifications = await notifee.getTriggerNotifications();
  return triggerNotifications.flatMap(({ notification, trigger }) => {
    if (trigger.type !== TriggerType.TIMESTAMP) return [];
    const { id = '', body = '', data } = notification;
    return {
      id,
      couponId: getCouponId(notification),
      triggerTime: new Date(trigger.timestamp),
      title: String(data?.plainTitle),
      body,
    };
  });
}

async function openNotificationSettings(): Promise<void> {
  // Notifee's openNotificationSettings does nothing on iOS.
  if (Platform.OS === 'ios') return Linking.openSettings();
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return notifee.openNotificationSettings(isChannelBlocked ? CHANNEL_ID : undefined);
}

/** Must run before the root component is registered: Android delivers events without any view. */
export function createNotifeeNotifier(): Notifier {
  const pressChannel = createBufferedChannel<string | null>();
  let lastPressedId: string | undefined;

  function emitPress(notification: NotifeeNotification | undefined) {
    // A cold start reports one press both as an event and as the initial notification.
    if (!notification || notification.id === lastPressedId) return;
    lastPressedId = notification.id;
    pressChannel.emitEvent(getCouponId(notification));
  }

  function forwardEvent({ type, detail }: NotifeeEvent) {
    if (type === EventType.PRESS) emitPress(detail.notification);
  }

  notifee.onForegroundEvent(forwardEvent);
  notifee.onBackgroundEvent(async (event) => forwardEvent(event));

  return {
    scheduleReminder,
    getPendingReminders,
    getPermissionStatus,
    getExactAlarmStatus,
    openNotificationSettings,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async cancelReminders(ids) {
      await Promise.all(ids.map((id) => notifee.cancelTriggerNotification(id)));
    },

    async requestPermission() {
      await notifee.requestPermission();
      return getPermissionStatus();
    },

    subscribeToPresses(listener) {
      void notifee.getInitialNotification().then((initial) => emitPress(initial?.notification));
      return pressChannel.subscribeListener(listener);
    },
  };
}
