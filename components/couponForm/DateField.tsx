import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { LabeledField } from '@/components/ui/form/LabeledField';
import { AppIcon } from '@/components/ui/graphics/AppIcon';
import { AppText } from '@/components/ui/text/AppText';
import { CONTROL_HEIGHT, OUTLINE_WIDTH, RADII, SPACING } from '@/constants/layout';
import type { CouponFieldProps } from '@/hooks/couponForm/use-coupon-form';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import type { CalendarDate } from '@/types/calendar';
import { getCalendarDate, getLocalTime } from '@/utils/calendarDate';

const ICON_SIZE = 20;
const WIDTH_WITHOUT_TEXT = 2 * OUTLINE_WIDTH + SPACING.lg + ICON_SIZE + SPACING.md;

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
  const { formatCalendarDate } = useFormatters();
  const { DateTimeDialog } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [textWidth, setTextWidth] = useState(0);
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
      // The date, and not the longer hint, decides whether two fields share a row.
      // Yoga keeps the first flexBasis of a mounted view, so this sets width.
      style={[styles.root, { width: WIDTH_WITHOUT_TEXT + textWidth }]}
    >
      <TouchTarget
        label={`${label}, ${dateText}`}
        onPress={openDialog}
        style={[styles.frame, error && styles.invalidFrame]}
      >
        <AppText
          variant="rowTitle"
          onLayout={(event) => setTextWidth(Math.ceil(event.nativeEvent.layout.width))}
          style={styles.digits}
        >
          {dateText}
        </AppText>
        <AppIcon name="calendar-today" size={ICON_SIZE} />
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
  digits: { fontSize: 15, fontWeight: '600', fontVariant: ['tabular-nums'] },
}));
