import { View } from 'react-native';

import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/hooks/ui/use-palette';

interface ScreenTitleProps {
  title: string;
}

export function ScreenTitle({ title }: ScreenTitleProps) {
  const styles = useStyles();
  return (
    <View>
      <AppText
        role="heading"
        variant="screenTitle"
        color="primary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </AppText>
      <View style={styles.bar} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { width: 40, height: 6, marginVertical: SPACING.xs, backgroundColor: palette.primary },
}));
