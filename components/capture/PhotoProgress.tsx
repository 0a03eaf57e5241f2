import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, useWindowDimensions, View } from 'react-native';

import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { createStylesHook, usePalette } from '@/hooks/ui/use-palette';

const PREVIEW_HEIGHT_RATIO = 0.48;

interface PhotoProgressProps {
  photoUri: string;
}

export function PhotoProgress({ photoUri }: PhotoProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  useAnnouncement(t('capture.photo.reading'));

  return (
    <CardFrame variant="outlined" style={styles.frame}>
      <Image
        accessible
        aria-label={t('capture.photo.preview')}
        source={{ uri: photoUri }}
        resizeMode="cover"
        // Android otherwise decodes the photo at its full resolution.
        resizeMethod="resize"
        style={[styles.photo, { height: height * PREVIEW_HEIGHT_RATIO }]}
      />
      <View style={styles.statusLine}>
        <ActivityIndicator color={palette.primary} />
        <AppText variant="rowTitle" style={styles.text}>
          {t('capture.photo.reading')}
        </AppText>
      </View>
    </CardFrame>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: { padding: 0, overflow: 'hidden' },
  photo: { backgroundColor: palette.surfaceMuted },
  statusLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  text: { flexShrink: 1 },
}));
