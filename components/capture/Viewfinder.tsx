import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/text/AppText';
import { OUTLINE_WIDTH, RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';

/** The size of the frame as fractions of the window. */
const FRAME_RATIOS = {
  barcode: { width: 0.88, height: 0.28 },
  voucher: { width: 0.76, height: 0.52 },
};

interface ViewfinderProps {
  target: keyof typeof FRAME_RATIOS;
  instruction: string;
  detail?: string;
  isError?: boolean;
  /** The controls at the bottom of the screen. */
  children: ReactNode;
}

/** Dims the camera preview around a centred frame. */
export function Viewfinder({ target, instruction, detail, isError, children }: ViewfinderProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const { width, height } = useWindowDimensions();
  const ratios = FRAME_RATIOS[target];
  useAnnouncement(isError ? instruction : undefined);

  return (
    <View style={styles.root}>
      <View style={styles.scrim} />
      <View style={[styles.frameRow, { height: height * ratios.height }]}>
        <View style={styles.scrim} />
        <View style={[styles.frame, { width: width * ratios.width }]}>
          <View style={styles.cornerScrim} />
          <View style={[styles.outline, isError && styles.errorOutline]} />
        </View>
        <View style={styles.scrim} />
      </View>
      <View style={styles.scrim}>
        <View style={[styles.lowerPanel, { paddingBottom: insets.bottom }]}>
          <View>
            <AppText
              isCentered
              variant="rowTitle"
              color="primary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {instruction}
            </AppText>
            {detail !== undefined && (
              <AppText isCentered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {detail}
              </AppText>
            )}
          </View>
          {children}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  scrim: { flex: 1, backgroundColor: palette.scrim },
  frameRow: { flexDirection: 'row', pointerEvents: 'none' },
  frame: { overflow: 'hidden' },
  // A ring around the frame, clipped to the four corners that the rounded outline leaves.
  cornerScrim: {
    position: 'absolute',
    inset: -RADII.outlinedCard,
    borderWidth: RADII.outlinedCard,
    borderRadius: 2 * RADII.outlinedCard,
    borderColor: palette.scrim,
  },
  outline: {
    flex: 1,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.outlinedCard,
    borderColor: palette.primary,
  },
  errorOutline: { borderColor: palette.error },
  lowerPanel: { flex: 1, justifyContent: 'space-between', padding: SPACING.lg },
}));
