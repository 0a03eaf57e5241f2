import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { PALETTES } from '@/constants/palettes';
import type { BarcodeDrawing } from '@/domain/barcode/barcodeDrawing';

interface BarcodeSymbolProps {
  drawing: BarcodeDrawing;
}

/** Black on white in both colour schemes, with one drawing pixel per physical pixel. */
export function BarcodeSymbol({ drawing }: BarcodeSymbolProps) {
  const { t } = useTranslation();
  const { scale: pixelRatio } = useWindowDimensions();
  return (
    <View accessible role="img" aria-label={t('couponDetail.code.symbol')} style={styles.root}>
      {/* Svg truncates its size to whole dp, so a viewBox would scale modules off the pixel grid. */}
      <Svg
        width={Math.ceil(drawing.pixelWidth / pixelRatio)}
        height={Math.ceil(drawing.pixelHeight / pixelRatio)}
      >
        <Path
          d={drawing.path}
          fill={PALETTES.light.primary}
          transform={`scale(${1 / pixelRatio})`}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { alignSelf: 'center', backgroundColor: PALETTES.light.background },
});
