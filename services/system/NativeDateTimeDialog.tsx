import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IosDateTimeDialog } from '@/services/system/IosDateTimeDialog';
import type { DateTimeDialogProps } from '@/types/services/dateTimeDialog';

/** Uses the imperative API: the library's component resets the open dialog when a callback changes. */
function AndroidDateTimeDialog({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: Omit<DateTimeDialogProps, 'isOpen'>) {
  const { t } = useTranslation();

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      maximumDate,
      is24Hour: true,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, value) => {
        onConfirm(value);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function NativeDateTimeDialog({ isOpen, ...dialogProps }: DateTimeDialogProps) {
  if (!isOpen) return null;
  return Platform.OS === 'android' ? (
    <AndroidDateTimeDialog {...dialogProps} />
  ) : (
    <IosDateTimeDialog {...dialogProps} />
  );
}
