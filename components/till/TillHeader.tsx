import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { AppText } from '@/components/ui/text/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { TillPages } from '@/hooks/till/use-till-pages';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import { sumGrosze } from '@/utils/money';

interface TillHeaderProps {
  pages: TillPages;
  onClose: () => void;
  /** Undefined when the code has only one orientation. */
  onRotate?: () => void;
}

export function TillHeader({
  pages: { pageCoupons, pageIndex },
  onClose,
  onRotate,
}: TillHeaderProps) {
  const { t } = useTranslation();
  const { formatGroszeWithUnit } = useFormatters();
  const title =
    pageCoupons.length === 1
      ? t('till.title')
      : t('till.pageTitle', {
          pageNumber: pageIndex + 1,
          pageCount: pageCoupons.length,
          total: formatGroszeWithUnit(sumGrosze(pageCoupons)),
        });
  useAnnouncement(title);

  return (
    <View style={styles.root}>
      <IconButton variant="outlined" icon="close" label={t('common.close')} onPress={onClose} />
      <AppText
        isCentered
        role="heading"
        variant="label"
        color="primary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.titleText}
      >
        {title}
      </AppText>
      <View style={styles.trailingSlot}>
        {onRotate && (
          <IconButton icon="screen-rotation" label={t('till.rotate')} onPress={onRotate} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: 6,
    paddingHorizontal: SPACING.lg,
  },
  titleText: { flex: 1, letterSpacing: 0.5 },
  trailingSlot: { minWidth: MIN_TOUCH_SIZE },
});
