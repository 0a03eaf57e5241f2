import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TillMainAction } from '@/components/till/TillMainAction';
import { TextLink } from '@/components/ui/controls/TextLink';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { TillPages } from '@/hooks/till/use-till-pages';

interface TillFooterProps {
  pages: TillPages;
  onClose: () => void;
  /** Undefined when the coupon has no code. */
  onOpenHelp?: () => void;
}

/** Undo is a link and not a toast, because a toast would cover the next coupon's code. */
export function TillFooter({ pages, onClose, onOpenHelp }: TillFooterProps) {
  const { t } = useTranslation();
  const { currentCoupon, lastRedeemedId, undoCouponRedemption } = pages;
  const isCurrentRedeemed = currentCoupon.status === 'redeemed';
  const undoableId = isCurrentRedeemed ? currentCoupon.id : lastRedeemedId;

  return (
    <View style={styles.root}>
      <TillMainAction pages={pages} onClose={onClose} />
      <View style={styles.linkRow}>
        {undoableId !== null && (
          <View style={styles.linkSlot}>
            <TextLink
              label={t(isCurrentRedeemed ? 'couponDetail.undoRedeem' : 'till.undoPrevious')}
              onPress={() => undoCouponRedemption(undoableId)}
            />
          </View>
        )}
        {onOpenHelp && !isCurrentRedeemed && (
          <View style={styles.linkSlot}>
            <TextLink label={t('till.help.title')} onPress={onOpenHelp} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { paddingHorizontal: SPACING.lg },
  linkRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  linkSlot: { flexGrow: 1, flexShrink: 1 },
});
