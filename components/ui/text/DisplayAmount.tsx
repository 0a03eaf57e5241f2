import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/ui/text/AppText';
import { useFormatters } from '@/hooks/use-formatters';
import { CURRENCY_SYMBOL } from '@/utils/formatters';

// Upper bounds for the system fonts at weight 900, as fractions of the amount's font size.
const CHARACTER_WIDTH_RATIO = 0.62;
const UNIT_WIDTH_RATIO = 0.5;

const UNIT_SIZE_RATIO = 0.36;
const LETTER_SPACING_RATIO = -0.03;

interface DisplayAmountProps {
  amountGrosze: number;
  maxFontSize?: number;
  isCentered?: boolean;
}

/** A large amount that shrinks to the available width. */
export function DisplayAmount({ amountGrosze, maxFontSize = 64, isCentered }: DisplayAmountProps) {
  const { formatGrosze } = useFormatters();
  const [availableWidth, setAvailableWidth] = useState(0);

  const amountText = formatGrosze(amountGrosze);
  const widthRatio = amountText.length * CHARACTER_WIDTH_RATIO + UNIT_WIDTH_RATIO;
  const fontSize =
    availableWidth > 0 ? Math.min(maxFontSize, availableWidth / widthRatio) : maxFontSize;

  return (
    <View
      style={styles.root}
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <AppText
        color="primary"
        isCentered={isCentered}
        allowFontScaling={false}
        numberOfLines={1}
        variant="rowAmount"
        style={{ fontSize, letterSpacing: fontSize * LETTER_SPACING_RATIO }}
      >
        {amountText}{' '}
        <Text style={[styles.unit, { fontSize: fontSize * UNIT_SIZE_RATIO }]}>
          {CURRENCY_SYMBOL}
        </Text>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { alignSelf: 'stretch' },
  unit: { letterSpacing: 0 },
});
