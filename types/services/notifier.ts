import type { PermissionGate } from '@/types/services/permission';

/** `notRequired` on iOS and before Android 12, where reminders are always exact. */
export type ExactAlarmStatus = 'enabled' | 'disabled' | 'notRequired';

/** `couponId` is null for a reminder that covers several coupons. */
export type ReminderPressListener = (couponId: string | null) => void;

export interface PendingReminder {
  id: string;
  couponId: string | null;
  triggerTime: Date;
  title: string;
  body: string;
}

export interface Notifier extends PermissionGate {
  /**
   * Returns the notification id, or null when permission is missing or `date` has passed.
   * The same `couponId` and `date` give the same id and replace the pending notification.
   */
  scheduleReminder: (
    couponId: string | null,
    date: Date,
    title: string,
    body: string,
  ) => Promise<string | null>;
  cancelReminders: (ids: readonly string[]) => Promise<void>;
  getPendingReminders: () => Promise<PendingReminder[]>;
  getExactAlarmStatus: () => Promise<ExactAlarmStatus>;
  openNotificationSettings: () => Promise<void>;
  openExactAlarmSettings: () => Promise<void>;
  /** Also delivers a press that preceded the subscription. Returns the unsubscribe function. */
  subscribeToPresses: (listener: ReminderPressListener) => () => void;
}
