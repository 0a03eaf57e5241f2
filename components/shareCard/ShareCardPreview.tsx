import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ShareCardBackdrop } from '@/components/shareCard/ShareCardBackdrop';
import { ShareCardContent } from '@/components/shareCard/ShareCardContent';
import { RADII, SPACING } from '@/constants/layout';
import { SHARE_CARD_COLORS, SHARE_CARD_SIZE } from '@/constants/shareCard';
import { ColorSchemeContext } from '@/hooks/ui/use-palette';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';
import type { Coupon } from '@/types/coupon';

// The toolbar, title, warning and footer, which stay in view around the card on a small phone.
const SURROUNDING_HEIGHT = 268;

interface ShareCardPreviewProps {
  coupon: Coupon;
  cardRef: Ref<View>;
}

/**
 * The view at `cardRef` measures SHARE_CARD_SIZE in physical pixels, so a capture does not resample
 * the barcode. Only its parent is scaled to fit the screen.
 */
export function ShareCardPreview({ coupon, cardRef }: ShareCardPreviewProps) {
  const { width: windowWidth, height: windowHeight, scale: pixelRatio } = useWindowDimensions();
  const insets = useScreenInsets();
  const width = SHARE_CARD_SIZE.width / pixelRatio;
  const height = SHARE_CARD_SIZE.height / pixelRatio;
  const scale = Math.min(
    (windowWidth - 2 * SPACING.lg) / width,
    (windowHeight - insets.top - insets.bottom - SURROUNDING_HEIGHT) / height,
  );

  return (
    <View style={[styles.frame, { width: width * scale, height: height * scale }]}>
      <View style={{ transform: [{ scale }] }}>
        <View ref={cardRef} collapsable={false} style={[styles.capturedView, { width, height }]}>
          <ShareCardBackdrop />
          <ColorSchemeContext value="dark">
            <ShareCardContent coupon={coupon} pixelSize={1 / pixelRatio} />
          </ColorSchemeContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sheet,
  },
  capturedView: { backgroundColor: SHARE_CARD_COLORS.background },
});
