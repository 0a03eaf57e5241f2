import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { LabeledField } from '@/components/ui/form/LabeledField';
import { AppText } from '@/components/ui/text/AppText';
import { CONTROL_HEIGHT, OUTLINE_WIDTH, RADII, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { createStylesHook, usePalette } from '@/hooks/ui/use-palette';

interface ControlledTextFieldProps<Values extends FieldValues, SubmittedValues>
  extends
    Omit<TextInputProps, 'value' | 'defaultValue' | 'onFocus' | 'onBlur'>,
    Pick<
      UseControllerProps<Values, FieldPathByValue<Values, string>, SubmittedValues>,
      'control' | 'name' | 'rules'
    > {
  label: string;
  hint?: string;
  unit?: string;
  trailingButton?: ReactNode;
  /** Required inside a ModalSheet, which then moves above the keyboard. */
  isInSheet?: boolean;
}

export function ControlledTextField<Values extends FieldValues, SubmittedValues>({
  control,
  name,
  rules,
  label,
  hint,
  unit,
  trailingButton,
  isInSheet,
  style,
  onChangeText,
  ...inputProps
}: ControlledTextFieldProps<Values, SubmittedValues>) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  const InputComponent = isInSheet ? BottomSheetTextInput : TextInput;

  return (
    <LabeledField label={label} hint={hint} errorMessage={error?.message}>
      <View style={[styles.frame, isFocused && styles.focusedFrame, error && styles.invalidFrame]}>
        <InputComponent
          ref={registerInput}
          aria-label={label}
          value={value}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.textSecondary}
          onChangeText={(text) => {
            onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[styles.text, style]}
          {...inputProps}
        />
        {unit !== undefined && (
          <AppText variant="bodyStrong" style={styles.unit}>
            {unit}
          </AppText>
        )}
        {trailingButton}
      </View>
    </LabeledField>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.control,
    borderColor: palette.primary,
  },
  focusedFrame: { borderColor: palette.accent },
  invalidFrame: { borderColor: palette.error },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
    fontSize: 16,
    fontWeight: '600',
    color: palette.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { paddingRight: SPACING.md },
}));
