import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KeyValueRow } from '@/components/ui/text/KeyValueRow';
import { BARCODE_FORMAT_NAMES } from '@/constants/barcodeFormatNames';
import { countContainers } from '@/domain/coupon/containerCount';
import { isRedeemed } from '@/domain/coupon/couponLifecycle';
import { useFormatters } from '@/hooks/use-formatters';
import { useAppSelector } from '@/hooks/use-store';
import { selectSettings } from '@/store/selectors';
import type { Coupon } from '@/types/coupon';

interface CouponFieldListProps {
  coupon: Coupon;
}

export function CouponFieldList({ coupon }: CouponFieldListProps) {
  const { t } = useTranslation();
  const { formatCalendarDate, formatInstant, formatNumber } = useFormatters();
  const settings = useAppSelector(selectSettings);
  const containerCount = formatNumber(countContainers(coupon, settings.depositPerContainerGrosze));

  return (
    <View style={styles.root}>
      <KeyValueRow
        label={t('couponForm.issueDate')}
        value={formatCalendarDate(coupon.issueDate, 'numeric')}
      />
      <KeyValueRow
        label={t('couponForm.expiryDate')}
        value={formatCalendarDate(coupon.expiryDate, 'numericWithWeekday')}
      />
      {isRedeemed(coupon) && (
        <KeyValueRow
          label={t('couponDetail.fields.redeemedAt')}
          value={formatInstant(new Date(coupon.redeemedAt), 'numericWithTime')}
        />
      )}
      <KeyValueRow
        label={t('couponDetail.fields.containerCount')}
        value={
          coupon.containerCount === null
            ? t('couponDetail.fields.estimatedCount', { containerCount })
            : containerCount
        }
      />
      {coupon.format !== 'NONE' && (
        <KeyValueRow
          label={t('couponDetail.fields.format')}
          value={BARCODE_FORMAT_NAMES[coupon.format]}
        />
      )}
      {coupon.notes !== '' && <KeyValueRow label={t('couponForm.notes')} value={coupon.notes} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: 10 },
});
