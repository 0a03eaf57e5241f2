import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CustomStoreField } from '@/components/couponForm/CustomStoreField';
import { ChoiceChip } from '@/components/ui/controls/ChoiceChip';
import { LabeledField } from '@/components/ui/form/LabeledField';
import { SPACING } from '@/constants/layout';
import { NETWORK_NAMES } from '@/constants/networks';
import { changeNetwork } from '@/domain/couponForm/expiryRules';
import type { CouponFieldProps } from '@/hooks/couponForm/use-coupon-form';
import { NETWORK_IDS } from '@/types/network';

export function StoreFields({ control, values, updateValues }: CouponFieldProps) {
  const { t } = useTranslation();
  const { error } = useController({ control, name: 'networkId' }).fieldState;

  return (
    <View style={styles.root}>
      <LabeledField label={t('couponForm.store')} errorMessage={error?.message}>
        <View role="radiogroup" aria-label={t('couponForm.store')} style={styles.chipGrid}>
          {NETWORK_IDS.map((networkId) => (
            <View key={networkId} style={styles.gridCell}>
              <ChoiceChip
                label={
                  networkId === 'other' ? t('couponForm.otherStore') : NETWORK_NAMES[networkId]
                }
                isSelected={networkId === values.networkId}
                onPress={() => updateValues((current) => changeNetwork(current, networkId, 'user'))}
              />
            </View>
          ))}
        </View>
      </LabeledField>
      {values.networkId === 'other' && (
        <CustomStoreField control={control} values={values} updateValues={updateValues} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: SPACING.lg },
  chipGrid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // Three columns, or fewer when large text widens a chip.
  gridCell: { flexGrow: 1, minWidth: '33.3%', padding: SPACING.xs },
});
