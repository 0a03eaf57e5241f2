import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ControlledTextField } from '@/components/ui/form/ControlledTextField';
import type { CouponFieldProps } from '@/hooks/couponForm/use-coupon-form';
import { useFormatters } from '@/hooks/use-formatters';
import { CURRENCY_SYMBOL } from '@/utils/formatters';

export function AmountField({ control, updateValues }: CouponFieldProps) {
  const { t } = useTranslation();
  const { formatGrosze } = useFormatters();
  return (
    <ControlledTextField
      control={control}
      name="amountText"
      label={t('couponForm.amount')}
      unit={CURRENCY_SYMBOL}
      placeholder={formatGrosze(0)}
      inputMode="decimal"
      onChangeText={(amountText) =>
        updateValues(() => ({ amountSource: amountText === '' ? 'default' : 'user' }))
      }
      style={styles.digits}
    />
  );
}

const styles = StyleSheet.create({
  digits: { fontSize: 22, fontWeight: '900' },
});
