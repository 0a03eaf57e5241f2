import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/text/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/ui/use-palette';

interface SheetHeaderFrameProps {
  children?: ReactNode;
}

/** The top edge of a sheet over the map. It carries the attribution, so it can never cover it. */
export function SheetHeaderFrame({ children }: SheetHeaderFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View style={styles.attribution}>
        <AppText
          variant="caption"
          color="textSecondary"
          allowFontScaling={false}
          style={styles.attributionText}
        >
          {t('map.attribution')}
        </AppText>
      </View>
      <View style={styles.topEdge}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  attribution: {
    alignSelf: 'flex-start',
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: palette.sheet,
  },
  attributionText: { fontSize: 10 },
  topEdge: {
    minHeight: RADII.sheet,
    // Moves the side borders off the screen, so that only the rounded top edge is drawn.
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderColor: palette.border,
    backgroundColor: palette.sheet,
  },
}));
