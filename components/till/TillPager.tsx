import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { AppText } from '@/components/ui/text/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { TillPages } from '@/hooks/till/use-till-pages';
import { createStylesHook } from '@/hooks/ui/use-palette';

const MAX_DOT_COUNT = 5;

interface TillPagerProps {
  pages: TillPages;
}

export function TillPager({ pages: { pageCoupons, pageIndex, showAdjacentPage } }: TillPagerProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.root}>
      <IconButton
        icon="chevron-left"
        label={t('till.previousPage')}
        isDisabled={pageIndex === 0}
        onPress={() => showAdjacentPage(-1)}
      />
      {pageCoupons.length > MAX_DOT_COUNT ? (
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {pageIndex + 1} / {pageCoupons.length}
        </AppText>
      ) : (
        pageCoupons.map((coupon, index) => (
          <View
            key={coupon.id}
            style={[
              styles.pageDot,
              index === pageIndex && styles.currentDot,
              coupon.status === 'redeemed' && styles.redeemedDot,
            ]}
          />
        ))
      )}
      <IconButton
        icon="chevron-right"
        label={t('till.nextPage')}
        isDisabled={pageIndex === pageCoupons.length - 1}
        onPress={() => showAdjacentPage(1)}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  pageDot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: palette.graphicMuted },
  currentDot: { width: 24, backgroundColor: palette.primary },
  redeemedDot: { backgroundColor: palette.status.success.text },
}));
