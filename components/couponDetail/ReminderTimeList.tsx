import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderPermissionNotice } from '@/components/coupon/ReminderPermissionNotice';
import { AppIcon } from '@/components/ui/graphics/AppIcon';
import { AppText } from '@/components/ui/text/AppText';
import { SectionTitle } from '@/components/ui/text/SectionTitle';
import { SPACING } from '@/constants/layout';
import { listReminderTimes } from '@/domain/reminders/reminderTimes';
import { usePalette } from '@/hooks/ui/use-palette';
import { useCurrentMinute } from '@/hooks/use-current-minute';
import { useFormatters } from '@/hooks/use-formatters';
import { useAppSelector } from '@/hooks/use-store';
import { selectSettings } from '@/store/selectors';
import type { CalendarDate } from '@/types/calendar';

const STATE_ICONS = {
  scheduled: 'notifications-active',
  blocked: 'notifications-off',
  past: 'history',
} as const;

interface ReminderTimeListProps {
  expiryDate: CalendarDate;
}

export function ReminderTimeList({ expiryDate }: ReminderTimeListProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatInstant } = useFormatters();
  const now = useCurrentMinute();
  const settings = useAppSelector(selectSettings);
  const hasPermission = useAppSelector((state) => state.reminders.permissionStatus === 'granted');
  const futureState = hasPermission ? 'scheduled' : 'blocked';

  return (
    <View style={styles.root}>
      <SectionTitle title={t('couponDetail.reminders.title')} />
      <ReminderPermissionNotice />
      {listReminderTimes(expiryDate, settings).map(({ daysBeforeExpiry, triggerTime }) => {
        const reminderState = triggerTime <= now ? 'past' : futureState;
        const color = reminderState === 'scheduled' ? 'text' : 'textSecondary';
        const offsetText = t('couponDetail.reminders.daysBefore', { count: daysBeforeExpiry });
        const timeText = formatInstant(triggerTime, 'dayMonthTime');
        const stateText = t(`couponDetail.reminders.${reminderState}`);
        return (
          <View
            key={daysBeforeExpiry}
            accessible
            aria-label={`${offsetText}, ${timeText}, ${stateText}`}
            style={styles.row}
          >
            <AppIcon name={STATE_ICONS[reminderState]} size={18} color={palette[color]} />
            <AppText color={color} style={styles.offsetText}>
              {offsetText}
            </AppText>
            <AppText color={color}>{timeText}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: 10, marginTop: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  offsetText: { flexGrow: 1 },
});
