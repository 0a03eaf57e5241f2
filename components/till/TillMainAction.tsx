import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { AppIcon } from '@/components/ui/graphics/AppIcon';
import { AppText } from '@/components/ui/text/AppText';
import { CONTROL_HEIGHT, RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { TillPages } from '@/hooks/till/use-till-pages';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { createStylesHook, usePalette } from '@/hooks/ui/use-palette';

interface TillMainActionProps {
  pages: TillPages;
  onClose: () => void;
}

export function TillMainAction({ pages, onClose }: TillMainActionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { currentCoupon, nextActiveCouponId, isConfirming, redeemCurrentCoupon } = pages;
  useAnnouncement(isConfirming ? t('common.status.redeemed') : undefined);

  if (currentCoupon.status !== 'redeemed') {
    return <ActionButton icon="check" label={t('till.redeem')} onPress={redeemCurrentCoupon} />;
  }
  if (!isConfirming && nextActiveCouponId === undefined) {
    return <ActionButton label={t('common.done')} onPress={onClose} />;
  }
  // The confirmation is not a control, so the second tap of a double tap does nothing.
  return (
    <View style={styles.confirmation}>
      <AppIcon name="check-circle" size={20} color={palette.onPrimary} />
      <AppText variant="button" color="onPrimary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('common.status.redeemed')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  confirmation: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: palette.status.success.text,
  },
}));
