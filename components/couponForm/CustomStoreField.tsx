import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/ui/controls/ChoiceChip';
import { ControlledTextField } from '@/components/ui/form/ControlledTextField';
import { SPACING } from '@/constants/layout';
import { listRecentCustomStores } from '@/domain/couponForm/recentStores';
import type { CouponFieldProps } from '@/hooks/couponForm/use-coupon-form';
import { useAppSelector } from '@/hooks/use-store';
import { selectVisibleCoupons } from '@/store/coupons/couponSelectors';

export function CustomStoreField({ control, values, updateValues }: CouponFieldProps) {
  const { t } = useTranslation();
  const coupons = useAppSelector(selectVisibleCoupons);
  const [recentStores] = useState(() => listRecentCustomStores(coupons));
  const isEmpty = values.customStore === '';

  return (
    <View style={styles.root}>
      <ControlledTextField
        control={control}
        name="customStore"
        label={t('couponForm.customStore')}
        placeholder={t('couponForm.customStorePlaceholder')}
        autoFocus={isEmpty && recentStores.length === 0}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={() => updateValues(() => ({ storeSource: 'user' }))}
      />
      {isEmpty && recentStores.length > 0 && (
        <View role="radiogroup" style={styles.chipRow}>
          {recentStores.map((customStore) => (
            <ChoiceChip
              key={customStore}
              shape="pill"
              label={customStore}
              isSelected={false}
              onPress={() => updateValues(() => ({ customStore, storeSource: 'user' }))}
              style={styles.recentChip}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: SPACING.sm },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  recentChip: { maxWidth: '100%', paddingVertical: SPACING.xs },
});
