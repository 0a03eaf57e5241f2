import { View } from 'react-native';

import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { AppIcon, type IconName } from '@/components/ui/graphics/AppIcon';
import { AppText } from '@/components/ui/text/AppText';
import { createStylesHook, usePalette } from '@/hooks/ui/use-palette';

interface TabButtonProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ icon, label, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const foreground = isSelected ? 'accent' : 'textSecondary';
  return (
    <TouchTarget
      role="tab"
      label={label}
      aria-selected={isSelected}
      // As in the system tab bar, the label keeps its size and a long press enlarges it.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.root}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <AppIcon name={icon} color={palette[foreground]} />
      </View>
      <AppText variant="pill" color={foreground} allowFontScaling={false} style={styles.text}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    width: 40,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: palette.surfaceMuted,
  },
  selectedIndicator: { backgroundColor: palette.accentMuted },
  text: { fontSize: 10 },
}));
