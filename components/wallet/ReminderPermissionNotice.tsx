import { useTranslation } from 'react-i18next';

import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectActiveCoupons } from '@/store/coupons/couponSelectors';
import { enableNotifications } from '@/store/reminders/permissionThunks';

export function ReminderPermissionNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permissionStatus = useAppSelector((state) => state.reminders.permissionStatus);
  const hasActiveCoupons = useAppSelector((state) => selectActiveCoupons(state).length > 0);
  if (!hasActiveCoupons || permissionStatus === null || permissionStatus === 'granted') return null;

  return (
    <NoticeBox
      tone="warning"
      icon="notifications-off"
      message={t('wallet.remindersOff')}
      action={{
        label: t('wallet.enableReminders'),
        onPress: () => void dispatch(enableNotifications()),
      }}
    />
  );
}
