import notifee, { AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createNotifeeNotifier } from '@/services/system/notifeeNotifier';
import {
  notifeeNativeModule,
  resetNotifeeNativeModule,
} from '@/test/support/setup/notifeeNativeModule';
import { TEST_NOW } from '@/test/support/testClock';

const triggerTime = new Date(2027, 0, 9, 12, 2);
const notification = { id: 'reminder-1', data: { couponId: 'coupon-1' } };
const pressEvent = { type: EventType.PRESS, detail: { notification } };

function emitForegroundEvent(event) {
  DeviceEventEmitter.emit('app.notifee.notification-event', event);
}

async function collectPresses(notifier) {
  const couponIds = [];
  notifier.subscribeToPresses((couponId) => couponIds.push(couponId));
  await jest.advanceTimersByTimeAsync(0);
  return couponIds;
}

beforeEach(resetNotifeeNativeModule);

test('check 4: a reminder 2 minutes away is handed to the operating system', async () => {
  await createNotifeeNotifier().scheduleReminder('coupon-1', triggerTime, 'Title', 'Body');

  expect(notifeeNativeModule.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Title', body: 'Body' }),
    expect.objectContaining({ type: TriggerType.TIMESTAMP, timestamp: triggerTime.getTime() }),
  );
});

test.each(['coupon-1', null])(
  'lists a scheduled reminder with couponId %s unchanged',
  async (couponId) => {
    const notifier = createNotifeeNotifier();

    const id = await notifier.scheduleReminder(couponId, triggerTime, 'A & B', 'Body');

    expect(await notifier.getPendingReminders()).toEqual([
      { id, couponId, triggerTime, title: 'A & B', body: 'Body' },
    ]);
  },
);

test('skips a trigger time that is not in the future', async () => {
  expect(
    await createNotifeeNotifier().scheduleReminder('coupon-1', TEST_NOW, 'Title', 'Body'),
  ).toBeNull();
});

test('schedules nothing without the permission', async () => {
  notifeeNativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(
    await createNotifeeNotifier().scheduleReminder('coupon-1', triggerTime, 'Title', 'Body'),
  ).toBeNull();
});

test('delivers a foreground press that preceded the subscription', async () => {
  const notifier = createNotifeeNotifier();

  emitForegroundEvent(pressEvent);

  expect(await collectPresses(notifier)).toEqual(['coupon-1']);
});

test('delivers a background press', async () => {
  jest.spyOn(notifee, 'onBackgroundEvent');
  const notifier = createNotifeeNotifier();
  const [emitBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await emitBackgroundEvent(pressEvent);

  expect(await collectPresses(notifier)).toEqual(['coupon-1']);
});

test('delivers the press that launched the app', async () => {
  notifeeNativeModule.getInitialNotification.mockResolvedValue({ notification });

  expect(await collectPresses(createNotifeeNotifier())).toEqual(['coupon-1']);
});

test('delivers a press once when both the event and the initial notification report it', async () => {
  notifeeNativeModule.getInitialNotification.mockResolvedValue({ notification });
  const notifier = createNotifeeNotifier();

  emitForegroundEvent(pressEvent);

  expect(await collectPresses(notifier)).toEqual(['coupon-1']);
});

test('ignores a dismissed notification', async () => {
  const notifier = createNotifeeNotifier();

  emitForegroundEvent({ ...pressEvent, type: EventType.DISMISSED });

  expect(await collectPresses(notifier)).toEqual([]);
});
