import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { AppIcon, type IconName } from '@/components/ui/graphics/AppIcon';
import { OUTLINE_WIDTH, RADII } from '@/constants/layout';
import { createStylesHook, usePalette } from '@/hooks/ui/use-palette';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'filled' | 'surface';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TouchTarget
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.root, styles[variant]]}
    >
      <AppIcon name={icon} color={variant === 'filled' ? palette.onPrimary : palette.text} />
    </TouchTarget>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  plain: {},
  outlined: { borderWidth: OUTLINE_WIDTH, borderColor: palette.primary },
  filled: { backgroundColor: palette.primary },
  surface: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.background },
}));
