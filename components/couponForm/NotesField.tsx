import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ControlledTextField } from '@/components/ui/form/ControlledTextField';
import { MAX_NOTES_LENGTH } from '@/constants/couponRules';
import type { CouponFieldProps } from '@/hooks/couponForm/use-coupon-form';

/** Has no `maxLength`, which would silently truncate pasted text. */
export function NotesField({ control, values }: CouponFieldProps) {
  const { t } = useTranslation();
  return (
    <ControlledTextField
      multiline
      control={control}
      name="notes"
      label={t('couponForm.notes')}
      placeholder={t('couponForm.notesPlaceholder')}
      hint={`${values.notes.length}/${MAX_NOTES_LENGTH}`}
      textAlignVertical="top"
      style={styles.textBox}
    />
  );
}

const styles = StyleSheet.create({
  // A longer note scrolls inside the input, so that the caret stays above the keyboard.
  textBox: { minHeight: 88, maxHeight: 140, fontWeight: '500' },
});
