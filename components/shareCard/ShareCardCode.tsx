import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarcodeSymbol } from '@/components/barcode/BarcodeSymbol';
import { CodeText } from '@/components/barcode/CodeText';
import { AppText } from '@/components/ui/text/AppText';
import { PALETTES } from '@/constants/palettes';
import { drawShareCardBarcode } from '@/domain/barcode/shareCardBarcode';
import type { Barcode } from '@/types/barcode';

interface ShareCardCodeProps {
  barcode: Barcode | null;
  /** The size of one pixel of the PNG in dp. */
  pixelSize: number;
}

export function ShareCardCode({ barcode, pixelSize }: ShareCardCodeProps) {
  const { t } = useTranslation();
  const styles = createPanelStyles(pixelSize);
  const drawing = barcode && drawShareCardBarcode(barcode);
  const isQrCode = barcode?.format === 'QR';

  return (
    <View style={[styles.root, isQrCode && styles.qrPanel]}>
      {drawing ? (
        <BarcodeSymbol drawing={drawing} />
      ) : (
        <AppText isCentered allowFontScaling={false} variant="rowTitle" style={styles.messageText}>
          {t(barcode ? 'shareCard.codeTooLong' : 'shareCard.codeMissing')}
        </AppText>
      )}
      {barcode && (
        <CodeText
          code={barcode.code}
          allowFontScaling={false}
          numberOfLines={isQrCode ? 1 : undefined}
          style={styles.codeText}
        />
      )}
    </View>
  );
}

function createPanelStyles(pixelSize: number) {
  return StyleSheet.create({
    root: {
      gap: 30 * pixelSize,
      paddingVertical: 48 * pixelSize,
      borderRadius: 36 * pixelSize,
      backgroundColor: PALETTES.light.background,
    },
    // The quiet zone of a QR code already pads it.
    qrPanel: { gap: 0, paddingTop: 0, paddingBottom: 30 * pixelSize },
    messageText: { paddingHorizontal: 48 * pixelSize, fontSize: 44 * pixelSize },
    codeText: { paddingHorizontal: 36 * pixelSize, fontSize: 36 * pixelSize },
  });
}
