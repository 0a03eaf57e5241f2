import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { AppIcon, type IconName } from '@/components/ui/graphics/AppIcon';
import { AppText } from '@/components/ui/text/AppText';
import { CONTROL_HEIGHT, OUTLINE_WIDTH, RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/ui/use-palette';

const SECONDARY_HEIGHT = 48;

const VARIANT_COLORS = {
  primary: { fill: 'primary', outline: 'primary', foreground: 'onPrimary' },
  secondary: { fill: null, outline: 'primary', foreground: 'primary' },
  destructive: { fill: 'destructive', outline: 'destructive', foreground: 'onDestructive' },
  destructiveSecondary: { fill: null, outline: 'error', foreground: 'error' },
} as const;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Uses smaller text, for buttons that share a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ActionButtonProps) {
  const palette = usePalette();
  const { fill, outline, foreground } = VARIANT_COLORS[variant];
  const regularTextVariant = fill ? 'button' : 'buttonSecondary';

  return (
    <TouchTarget
      label={label}
      disabled={isDisabled}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.root,
        { borderColor: palette[outline] },
        fill && { minHeight: CONTROL_HEIGHT, backgroundColor: palette[fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={palette[foreground]} />}
      {!isBusy && icon && <AppIcon name={icon} size={20} color={palette[foreground]} />}
      <AppText
        isCentered
        variant={isCompact ? 'label' : regularTextVariant}
        color={foreground}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  root: {
    minHeight: SECONDARY_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.control,
  },
  text: { flexShrink: 1 },
});
