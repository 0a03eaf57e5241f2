import { useTranslation } from 'react-i18next';

import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectActiveCoupons } from '@/store/coupons/couponSelectors';
import { enableNotifications } from '@/store/reminders/permissionThunks';
import { requestReminderUpdate } from '@/store/reminders/remindersSlice';

/** Visible while an active coupon's reminders cannot arrive. */
export function ReminderPermissionNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permissionStatus, hasSchedulingFailed } = useAppSelector((state) => state.reminders);
  const hasActiveCoupons = useAppSelector((state) => selectActiveCoupons(state).length > 0);
  if (!hasActiveCoupons) return null;

  if (hasSchedulingFailed) {
    return (
      <NoticeBox
        tone="warning"
        message={t('reminders.schedulingFailed')}
        action={{ label: t('common.retryShort'), onPress: () => dispatch(requestReminderUpdate()) }}
      />
    );
  }
  if (permissionStatus === null || permissionStatus === 'granted') return null;
  return (
    <NoticeBox
      tone="warning"
      icon="notifications-off"
      message={t('reminders.permissionMissing')}
      action={{ label: t('reminders.enable'), onPress: () => void dispatch(enableNotifications()) }}
    />
  );
}
