import { StyleSheet } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { SHARE_CARD_COLORS } from '@/constants/shareCard';
import { CAP_CENTER, CAP_OUTLINE_PATH, CAP_RING_RADIUS, CAP_RING_WIDTH } from '@/utils/capGeometry';

// Has the card's aspect ratio, and crops the cap at the top right corner.
const VIEW_BOX = '-84 22 160 200';

export function ShareCardBackdrop() {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      <Path d={CAP_OUTLINE_PATH} fill={SHARE_CARD_COLORS.cap} />
      <Circle
        cx={CAP_CENTER}
        cy={CAP_CENTER}
        r={CAP_RING_RADIUS}
        fill="none"
        stroke={SHARE_CARD_COLORS.background}
        strokeWidth={CAP_RING_WIDTH}
      />
    </Svg>
  );
}
