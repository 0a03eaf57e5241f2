import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CapMark } from '@/components/ui/graphics/CapMark';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { DisplayAmount } from '@/components/ui/text/DisplayAmount';
import { SPACING } from '@/constants/layout';
import { WARNING_DAY_COUNT } from '@/domain/coupon/couponUrgency';
import { useFormatters } from '@/hooks/use-formatters';
import { useAppSelector } from '@/hooks/use-store';
import { selectActiveCoupons } from '@/store/coupons/couponSelectors';
import { selectToday } from '@/store/selectors';
import { addCalendarDays } from '@/utils/calendarDate';
import { sumGrosze } from '@/utils/money';

export function WalletTotal() {
  const { t } = useTranslation();
  const { formatGroszeWithUnit } = useFormatters();
  const activeCoupons = useAppSelector(selectActiveCoupons);
  const today = useAppSelector(selectToday);
  if (activeCoupons.length === 0) return null;

  const lastWarningDate = addCalendarDays(today, WARNING_DAY_COUNT);
  const expiringGrosze = sumGrosze(
    activeCoupons.filter((coupon) => coupon.expiryDate <= lastWarningDate),
  );

  return (
    <CardFrame accessible variant="outlined" style={styles.frame}>
      <AppText variant="label" color="primary">
        {t('wallet.totalLabel')}
      </AppText>
      <View style={styles.amountRow}>
        <View style={styles.amountColumn}>
          <DisplayAmount amountGrosze={sumGrosze(activeCoupons)} maxFontSize={48} />
        </View>
        <CapMark size={56} />
      </View>
      <AppText color="textSecondary">
        {t('common.couponCount', { count: activeCoupons.length })}
        {expiringGrosze > 0 &&
          ` · ${t('wallet.expiringSoon', { amount: formatGroszeWithUnit(expiringGrosze) })}`}
      </AppText>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs, paddingHorizontal: 20 },
  amountRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  amountColumn: { flex: 1 },
});
