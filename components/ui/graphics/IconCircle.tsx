import { View } from 'react-native';

import { AppIcon, type IconName } from '@/components/ui/graphics/AppIcon';
import { RADII } from '@/constants/layout';
import { createStylesHook, usePalette } from '@/hooks/ui/use-palette';

interface IconCircleProps {
  icon: IconName;
  size?: number;
}

export function IconCircle({ icon, size = 44 }: IconCircleProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <AppIcon name={icon} size={size / 2} color={palette.onPrimary} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.primary,
  },
}));
