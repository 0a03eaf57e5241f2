import { StyleSheet } from 'react-native';

import { CodeText } from '@/components/barcode/CodeText';
import { SPACING } from '@/constants/layout';
import { fitCodeFontSize } from '@/domain/barcode/codeText';
import type { Barcode } from '@/types/barcode';

const MAX_REGULAR_FONT_SIZE = 20;
const LARGE_FONT_SIZE = 32;
const QR_PREVIEW_LINE_COUNT = 2;

interface TillCodeTextProps {
  barcode: Barcode;
  columnWidth: number;
  hasLargeDigits: boolean;
}

export function TillCodeText({
  barcode: { code, format },
  columnWidth,
  hasLargeDigits,
}: TillCodeTextProps) {
  if (hasLargeDigits) {
    return <CodeText code={code} allowFontScaling={false} style={[styles.text, styles.large]} />;
  }
  const fontSize = fitCodeFontSize(code, columnWidth - 2 * SPACING.lg, MAX_REGULAR_FONT_SIZE);
  return (
    <CodeText
      code={code}
      maxFontSizeMultiplier={MAX_REGULAR_FONT_SIZE / fontSize}
      numberOfLines={format === 'QR' ? QR_PREVIEW_LINE_COUNT : undefined}
      style={[styles.text, { fontSize }]}
    />
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.lg },
  large: { fontSize: LARGE_FONT_SIZE },
});
