import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { AppIcon, type IconName } from '@/components/ui/graphics/AppIcon';
import { usePalette } from '@/hooks/ui/use-palette';
import {
  CAP_BARS_PATH,
  CAP_CENTER,
  CAP_OUTLINE_PATH,
  CAP_RING_RADIUS,
  CAP_RING_WIDTH,
  CAP_VIEW_BOX_SIZE,
} from '@/utils/capGeometry';

interface CapMarkProps {
  size: number;
  /** Replaces the barcode inside the cap. */
  icon?: IconName;
  capColor?: string;
  detailColor?: string;
}

/** The app's mark: a crown cap around a barcode. */
export function CapMark({ size, icon, capColor, detailColor }: CapMarkProps) {
  const palette = usePalette();
  const foregroundColor = detailColor ?? palette.onPrimary;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${CAP_VIEW_BOX_SIZE} ${CAP_VIEW_BOX_SIZE}`}>
        <Path d={CAP_OUTLINE_PATH} fill={capColor ?? palette.primary} />
        <Circle
          cx={CAP_CENTER}
          cy={CAP_CENTER}
          r={CAP_RING_RADIUS}
          fill="none"
          stroke={foregroundColor}
          strokeWidth={CAP_RING_WIDTH}
        />
        {!icon && <Path d={CAP_BARS_PATH} fill={foregroundColor} />}
      </Svg>
      {icon && (
        <View style={styles.iconLayer}>
          <AppIcon name={icon} size={size * 0.42} color={foregroundColor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  iconLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
