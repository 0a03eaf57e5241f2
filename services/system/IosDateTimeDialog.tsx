import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT, OUTLINE_WIDTH, RADII, SPACING } from '@/constants/layout';
import { PALETTES, type Palette } from '@/constants/palettes';
import { MAX_COMPACT_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import type { DateTimeDialogProps } from '@/types/services/dateTimeDialog';

// The region selects the 24-hour clock and the Monday-first week that the rest of the app uses.
const PICKER_LOCALES: Record<string, string> = { pl: 'pl-PL', en: 'en-GB' };

interface DialogButtonProps {
  label: string;
  palette: Palette;
  isPrimary?: boolean;
  onPress: () => void;
}

function DialogButton({ label, palette, isPrimary, onPress }: DialogButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.action,
        { borderColor: palette.primary },
        isPrimary && { backgroundColor: palette.primary },
        pressed && styles.pressed,
      ]}
    >
      <Text
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[TEXT_VARIANTS.button, { color: isPrimary ? palette.onPrimary : palette.primary }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** iOS has a picker view but no dialog, so this presents the view in a bottom panel. */
export function IosDateTimeDialog({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: Omit<DateTimeDialogProps, 'isOpen'>) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[colorScheme];
  const [pickedValue, setPickedValue] = useState(initialValue);

  function confirmValue() {
    onConfirm(pickedValue);
    onClose();
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={[styles.fill, { backgroundColor: palette.scrim }]}>
        <Pressable accessible={false} onPress={onClose} style={styles.fill} />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { backgroundColor: palette.sheet, paddingBottom: Math.max(insets.bottom, SPACING.lg) },
          ]}
        >
          <Text
            role="heading"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[TEXT_VARIANTS.sheetTitle, styles.titleText, { color: palette.text }]}
          >
            {title}
          </Text>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={pickedValue}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            locale={PICKER_LOCALES[i18n.language]}
            themeVariant={colorScheme}
            accentColor={palette.accent}
            onValueChange={(_event, value) => setPickedValue(value)}
            style={styles.nativePicker}
          />
          <View style={styles.actionPair}>
            <DialogButton label={t('common.cancel')} palette={palette} onPress={onClose} />
            <DialogButton
              isPrimary
              label={t('common.done')}
              palette={palette}
              onPress={confirmValue}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // No horizontal padding: the calendar is 320 points wide, like the narrowest screen.
  panel: {
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  titleText: { paddingHorizontal: SPACING.lg },
  nativePicker: { alignSelf: 'center' },
  actionPair: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  action: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.control,
  },
  pressed: { opacity: 0.6 },
});
