import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/text/AppText';
import { NETWORK_TILE_COLORS } from '@/constants/networks';
import { getStoreName } from '@/domain/coupon/couponIdentity';
import type { CouponIssuer } from '@/types/coupon';

interface StoreTileProps {
  issuer: CouponIssuer;
  size?: number;
}

export function StoreTile({ issuer, size = 48 }: StoreTileProps) {
  const { fill, text } = NETWORK_TILE_COLORS[issuer.networkId];
  // Destructuring iterates by code point, which keeps a surrogate pair whole.
  const [firstCharacter = ''] = getStoreName(issuer);
  return (
    <View
      aria-hidden
      style={[
        styles.root,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: fill },
      ]}
    >
      <AppText
        variant="rowAmount"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.44 }}
      >
        {firstCharacter.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { alignItems: 'center', justifyContent: 'center' },
});
