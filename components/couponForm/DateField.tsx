import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { LabeledField } from '@/components/ui/form/LabeledField';
import { AppIcon } from '@/components/ui/graphics/AppIcon';
import { AppText } from '@/components/ui/text/AppText';
import { CONTROL_HEIGHT, OUTLINE_WIDTH, RADII, SPACING } from '@/constants/layout';
import type { CouponFieldProps } from '@/hooks/couponForm/use-coupon-form';
import { useFormatters } from '@/hooks/use-formatters';
import { createStylesHook } from '@/hooks/use-palette';
import { useServices } from '@/hooks/use-services';
import type { CalendarDate } from '@/types/calendar';
import { getCalendarDate, getLocalTime } from '@/utils/calendarDate';

/** Fits a date and the icon at a font scale of 1. Two wider fields wrap onto separate rows. */
const MIN_WIDTH = 136;

interface DateFieldProps {
  control: CouponFieldProps['control'];
  name: 'issueDate' | 'expiryDate';
  hint?: string;
  maximumDate?: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

export function DateField({ control, name, hint, maximumDate, onPick }: DateFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { formatCalendarDate } = useFormatters();
  const { DateTimeDialog } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const {
    field: { value: date },
    fieldState: { error },
  } = useController({ control, name });

  const label = t(`couponForm.${name}`);
  const dateText = formatCalendarDate(date, 'numeric');

  function openDialog() {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  return (
    <LabeledField
      label={label}
      hint={hint}
      errorMessage={error?.message}
      style={[styles.root, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <TouchTarget
        label={`${label}, ${dateText}`}
        onPress={openDialog}
        style={[styles.frame, error && styles.invalidFrame]}
      >
        <AppText variant="rowTitle" style={styles.digits}>
          {dateText}
        </AppText>
        <AppIcon name="calendar-today" size={20} />
      </TouchTarget>
      <DateTimeDialog
        isOpen={isDialogOpen}
        mode="date"
        title={label}
        initialValue={getLocalTime(date)}
        maximumDate={maximumDate === undefined ? undefined : getLocalTime(maximumDate, 23, 59)}
        onConfirm={(value) => onPick(getCalendarDate(value))}
        onClose={() => setIsDialogOpen(false)}
      />
    </LabeledField>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: { flexGrow: 1, flexShrink: 1 },
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.control,
    borderColor: palette.primary,
  },
  invalidFrame: { borderColor: palette.error },
  digits: { flexShrink: 1, fontSize: 15, fontWeight: '600' },
}));
