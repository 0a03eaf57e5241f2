import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { createReminderBuilder } from '@/domain/reminders/reminderContent';
import { applyBackup, resumeApp } from '@/store/actions';
import { addCoupon, setNotificationIds } from '@/store/coupons/couponActions';
import { applyReminderPlan } from '@/store/reminders/applyReminderPlan';
import { requestNotificationPermission } from '@/store/reminders/permissionThunks';
import { requestReminderUpdate } from '@/store/reminders/remindersSlice';
import { createSerializedEffect } from '@/store/serializedEffect';
import type { RootState, StartListening } from '@/store/storeTypes';

function isPlanOutdated(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  // Unreadable data must not cancel the reminders of the coupons that it contains.
  if (state.persistence.loadStatus !== 'loaded' || setNotificationIds.match(action)) return false;
  return (
    resumeApp.match(action) ||
    requestReminderUpdate.match(action) ||
    state.coupons !== previousState.coupons ||
    state.settings !== previousState.settings
  );
}

export function registerReminderListeners(startListening: StartListening): void {
  const buildReminder = createReminderBuilder();
  startListening({
    predicate: isPlanOutdated,
    effect: createSerializedEffect(() => applyReminderPlan(buildReminder)),
  });

  // Asks once per launch. The system shows no prompt when the user has already decided.
  startListening({
    matcher: isAnyOf(addCoupon, applyBackup),
    effect: async (_, { dispatch, unsubscribe }) => {
      unsubscribe();
      await dispatch(requestNotificationPermission());
    },
  });
}
