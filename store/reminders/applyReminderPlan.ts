import type { ReminderBuilder } from '@/domain/reminders/reminderContent';
import { planReminders } from '@/domain/reminders/reminderPlan';
import { setNotificationIds } from '@/store/coupons/couponActions';
import { refreshReminderPermissions } from '@/store/reminders/permissionThunks';
import { reportSchedulingFailure, reportSchedulingSuccess } from '@/store/reminders/remindersSlice';
import { selectLanguage } from '@/store/selectors';
import type { AppThunk, RootState } from '@/store/storeTypes';
import type { Notifier, PendingReminder } from '@/types/services/notifier';

function hasSameText(
  reminder: PendingReminder,
  otherReminder: PendingReminder | undefined,
): boolean {
  return reminder.title === otherReminder?.title && reminder.body === otherReminder.body;
}

/** Schedules every reminder even if one fails, and then throws the first error. */
async function scheduleReminders(notifier: Notifier, reminders: PendingReminder[]): Promise<void> {
  const results = await Promise.allSettled(
    reminders.map(({ couponId, triggerTime, title, body }) =>
      notifier.scheduleReminder(couponId, triggerTime, title, body),
    ),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

async function updatePendingReminders(
  notifier: Notifier,
  state: RootState,
  buildReminder: ReminderBuilder,
): Promise<void> {
  const pendingReminders = await notifier.getPendingReminders();
  const pendingRemindersById = new Map(pendingReminders.map((reminder) => [reminder.id, reminder]));
  const { upcomingReminders, overdueReminders } = planReminders(
    state.coupons,
    state.settings,
    new Date(),
    pendingReminders,
  );
  const expectedReminders = upcomingReminders.map((reminder) =>
    buildReminder(reminder, selectLanguage(state)),
  );

  const unchangedReminders = state.reminders.isFullRescheduleRequired
    ? []
    : expectedReminders.filter((reminder) =>
        hasSameText(reminder, pendingRemindersById.get(reminder.id)),
      );
  const retainedIds = new Set([...overdueReminders, ...unchangedReminders].map(({ id }) => id));

  // Cancelling first keeps the pending count within the platform limit.
  await notifier.cancelReminders(
    [...pendingRemindersById.keys()].filter((id) => !retainedIds.has(id)),
  );
  if (state.reminders.permissionStatus !== 'granted') return;
  await scheduleReminders(
    notifier,
    expectedReminders.filter(({ id }) => !retainedIds.has(id)),
  );
}

export function applyReminderPlan(buildReminder: ReminderBuilder): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier }) => {
    try {
      await dispatch(refreshReminderPermissions());
      await updatePendingReminders(notifier, getState(), buildReminder);
      dispatch(setNotificationIds(await notifier.getPendingReminders()));
      dispatch(reportSchedulingSuccess());
    } catch {
      dispatch(reportSchedulingFailure());
    }
  };
}
