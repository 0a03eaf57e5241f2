import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';

import { CouponStatusPill } from '@/components/coupon/CouponStatusPill';
import { StoreTile } from '@/components/coupon/StoreTile';
import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { getStoreName } from '@/domain/coupon/couponIdentity';
import { describeCouponDate, getNotesExcerpt } from '@/domain/coupon/couponSummary';
import { describeCouponStatus, isSundayExpiry } from '@/domain/coupon/couponUrgency';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectLanguage, selectToday } from '@/store/selectors';
import type { Coupon } from '@/types/coupon';
import { CURRENCY_SYMBOL } from '@/utils/formatters';

interface CouponCardProps {
  coupon: Coupon;
  onDelete: () => void;
}

export function CouponCard({ coupon, onDelete }: CouponCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatGrosze, formatGroszeWithUnit } = useFormatters();
  const { hapticFeedback } = useServices();
  const navigation = useStackNavigation();
  const today = useAppSelector(selectToday);
  const language = useAppSelector(selectLanguage);

  const storeName = getStoreName(coupon);
  const detailText = [describeCouponDate(coupon, today, language), getNotesExcerpt(coupon.notes)]
    .filter(Boolean)
    .join(' · ');
  const sundayWarning =
    coupon.status === 'active' && isSundayExpiry(coupon.expiryDate)
      ? t('wallet.card.sunday')
      : null;
  const spokenParts = [
    storeName,
    formatGroszeWithUnit(coupon.amountGrosze),
    describeCouponStatus(coupon, today, t).label,
    detailText,
    sundayWarning,
  ];

  function openTill() {
    hapticFeedback.signalSelection();
    navigation.navigate('Till', { couponId: coupon.id });
  }

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'openTill') openTill();
    if (nativeEvent.actionName === 'delete') onDelete();
  }

  return (
    <TouchTarget
      label={spokenParts.filter(Boolean).join(', ')}
      accessibilityActions={[
        { name: 'openTill', label: t('couponDetail.showAtTill') },
        { name: 'delete', label: t('common.delete') },
      ]}
      onAccessibilityAction={runAccessibilityAction}
      onPress={() => navigation.navigate('CouponDetail', { couponId: coupon.id })}
      onLongPress={openTill}
    >
      <CardFrame style={styles.frame}>
        <StoreTile issuer={coupon} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.leadingText}>
              {storeName}
            </AppText>
            <AppText variant="rowAmount">
              {formatGrosze(coupon.amountGrosze)}{' '}
              <AppText variant="rowAmount" style={styles.unit}>
                {CURRENCY_SYMBOL}
              </AppText>
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText color="textSecondary" numberOfLines={2} style={styles.leadingText}>
              {detailText}
            </AppText>
            {coupon.status !== 'redeemed' && <CouponStatusPill coupon={coupon} />}
          </View>
          {sundayWarning && (
            <AppText variant="caption" style={styles.sundayWarning}>
              {sundayWarning}
            </AppText>
          )}
        </View>
      </CardFrame>
    </TouchTarget>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 14 },
  lines: { flex: 1, gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  leadingText: { flexGrow: 1, flexShrink: 1, flexBasis: '42%' },
  unit: { fontSize: 12 },
  sundayWarning: { color: palette.status.warning.text },
}));
