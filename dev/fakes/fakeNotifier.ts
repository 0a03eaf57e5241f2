import { createFakePermissionGate, type FakePermissionGate } from '@/dev/fakes/fakePermissionGate';
import type { DeviceConditions } from '@/dev/scenarios';
import { getReminderId } from '@/domain/reminders/reminderId';
import type {
  ExactAlarmStatus,
  Notifier,
  PendingReminder,
  ReminderPressListener,
} from '@/types/services/notifier';
import { createBufferedChannel } from '@/utils/bufferedChannel';

interface FakeNotifier extends Notifier, FakePermissionGate {
  exactAlarmStatus: ExactAlarmStatus;
  pressReminder: ReminderPressListener;
}

export function createFakeNotifier({ permissionStatus }: DeviceConditions): FakeNotifier {
  const remindersById = new Map<string, PendingReminder>();
  const pressChannel = createBufferedChannel<string | null>();

  const notifier: FakeNotifier = {
    ...createFakePermissionGate(permissionStatus),
    exactAlarmStatus: permissionStatus === 'denied' ? 'disabled' : 'notRequired',

    async scheduleReminder(couponId, triggerTime, title, body) {
      if (notifier.permission.status !== 'granted' || triggerTime <= new Date()) return null;
      const id = getReminderId(couponId, triggerTime);
      remindersById.set(id, { id, couponId, triggerTime, title, body });
      return id;
    },
    async cancelReminders(ids) {
      ids.forEach((id) => remindersById.delete(id));
    },
    getPendingReminders: async () => [...remindersById.values()],
    getExactAlarmStatus: async () => notifier.exactAlarmStatus,
    async openNotificationSettings() {
      notifier.permission.status = 'granted';
    },
    async openExactAlarmSettings() {
      notifier.exactAlarmStatus = 'enabled';
    },
    subscribeToPresses: pressChannel.subscribeListener,
    pressReminder: pressChannel.emitEvent,
  };
  return notifier;
}
