import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CouponStatusPill } from '@/components/coupon/CouponStatusPill';
import { StoreTile } from '@/components/coupon/StoreTile';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { getStoreName } from '@/domain/coupon/couponIdentity';
import { describeCouponDate } from '@/domain/coupon/couponSummary';
import { useFormatters } from '@/hooks/use-formatters';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectLanguage, selectToday } from '@/store/selectors';
import type { Coupon } from '@/types/coupon';

interface DuplicateSheetProps {
  /** The stored coupon that has the captured code. */
  coupon: Coupon;
  dismissLabel: string;
  onDismiss: () => void;
}

export function DuplicateSheet({ coupon, dismissLabel, onDismiss }: DuplicateSheetProps) {
  const { t } = useTranslation();
  const { formatGroszeWithUnit } = useFormatters();
  const navigation = useStackNavigation();
  const today = useAppSelector(selectToday);
  const language = useAppSelector(selectLanguage);

  return (
    <ModalSheet isOpen title={t('capture.duplicate.title')} onClose={onDismiss}>
      <CardFrame accessible style={styles.frame}>
        <StoreTile issuer={coupon} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <AppText variant="rowTitle" style={styles.leadingText}>
              {getStoreName(coupon)}
            </AppText>
            <AppText variant="rowAmount">{formatGroszeWithUnit(coupon.amountGrosze)}</AppText>
          </View>
          <View style={styles.line}>
            <AppText color="textSecondary" style={styles.leadingText}>
              {describeCouponDate(coupon, today, language)}
            </AppText>
            <CouponStatusPill coupon={coupon} />
          </View>
        </View>
      </CardFrame>
      <ActionButton
        label={t('capture.duplicate.open')}
        onPress={() => navigation.replace('CouponDetail', { couponId: coupon.id })}
      />
      <ActionButton variant="secondary" label={dismissLabel} onPress={onDismiss} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  leadingText: { flexGrow: 1, flexShrink: 1 },
});
