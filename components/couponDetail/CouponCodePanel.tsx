import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BarcodeSymbol } from '@/components/barcode/BarcodeSymbol';
import { CodeText } from '@/components/barcode/CodeText';
import { AppText } from '@/components/ui/text/AppText';
import { OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import { drawBarcode } from '@/domain/barcode/barcodeDrawing';
import { fitCodeFontSize } from '@/domain/barcode/codeText';
import { createStylesHook } from '@/hooks/ui/use-palette';
import type { Barcode } from '@/types/barcode';

// The screen's padding and the card's outline on one side.
const PANEL_INSET = SPACING.lg + OUTLINE_WIDTH;
const BAR_HEIGHT = 76;
const QR_SIZE = 180;
const MAX_CODE_FONT_SIZE = 14;

interface CouponCodePanelProps {
  barcode: Barcode;
}

export function CouponCodePanel({ barcode }: CouponCodePanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width: windowWidth, scale: pixelRatio } = useWindowDimensions();

  const maxWidth = windowWidth - 2 * PANEL_INSET;
  const maxHeight = barcode.format === 'QR' ? QR_SIZE : BAR_HEIGHT;
  const drawing = drawBarcode(barcode, { maxWidth, maxHeight, pixelRatio });
  const fontSize = fitCodeFontSize(barcode.code, maxWidth - 2 * SPACING.md, MAX_CODE_FONT_SIZE);

  return (
    <View style={styles.root}>
      {drawing ? (
        <BarcodeSymbol drawing={drawing} />
      ) : (
        <AppText isCentered color="textSecondary" style={styles.text}>
          {t('couponDetail.code.tooLong')}
        </AppText>
      )}
      <CodeText selectable code={barcode.code} style={[styles.text, { fontSize }]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: {
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    backgroundColor: palette.background,
  },
  text: { paddingHorizontal: SPACING.md },
}));
