import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { BarcodeSymbol } from '@/components/barcode/BarcodeSymbol';
import { MissingCodeMessage } from '@/components/barcode/MissingCodeMessage';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { CapMark } from '@/components/ui/graphics/CapMark';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { SPACING } from '@/constants/layout';
import type { TillCode } from '@/hooks/till/use-till-code';
import { usePalette } from '@/hooks/ui/use-palette';

const MARK_SIZE = 104;
const MARK_ANIMATION = ZoomIn.duration(200);

interface TillSymbolProps {
  code: TillCode;
  /** Fades the code out behind a check mark, so that it is not scanned twice. */
  isMarkedRedeemed: boolean;
}

export function TillSymbol({ code: { barcode, layout }, isMarkedRedeemed }: TillSymbolProps) {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View style={styles.root}>
      <View aria-hidden={isMarkedRedeemed} style={isMarkedRedeemed && styles.faded}>
        {layout.drawing && <BarcodeSymbol drawing={layout.drawing} />}
        {barcode && !layout.drawing && (
          <View style={styles.inset}>
            <NoticeBox tone="warning" message={t('till.codeTooLong')} />
          </View>
        )}
        {!barcode && (
          <CardFrame variant="dashed" style={styles.inset}>
            <MissingCodeMessage />
          </CardFrame>
        )}
      </View>
      {isMarkedRedeemed && (
        <Animated.View entering={MARK_ANIMATION} style={styles.markLayer}>
          <CapMark size={MARK_SIZE} icon="check" capColor={palette.status.success.text} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { minHeight: MARK_SIZE, justifyContent: 'center' },
  faded: { opacity: 0.07 },
  inset: { marginHorizontal: SPACING.lg },
  markLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
