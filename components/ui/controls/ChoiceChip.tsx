import type { StyleProp, ViewStyle } from 'react-native';

import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { AppText } from '@/components/ui/text/AppText';
import { OUTLINE_WIDTH, RADII, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/ui/use-palette';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  shape?: 'box' | 'pill';
  style?: StyleProp<ViewStyle>;
}

export function ChoiceChip({ label, isSelected, onPress, shape = 'box', style }: ChoiceChipProps) {
  const styles = useStyles();
  return (
    <TouchTarget
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.root, styles[shape], isSelected && styles.selected, style]}
    >
      <AppText isCentered variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: { justifyContent: 'center', borderColor: palette.border },
  box: { paddingHorizontal: SPACING.xs, borderWidth: OUTLINE_WIDTH, borderRadius: RADII.control },
  pill: { paddingHorizontal: SPACING.lg, borderWidth: 1, borderRadius: RADII.pill },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
