import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';

interface TouchTargetProps extends Omit<PressableProps, 'style'> {
  /** The name that a screen reader speaks. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, the minimum touch size and a pressed state. */
export function TouchTarget({
  label,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: TouchTargetProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.root,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  root: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
