import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChainPeriodChip } from '@/components/couponForm/ChainPeriodChip';
import { DateField } from '@/components/couponForm/DateField';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { SPACING } from '@/constants/layout';
import { applyChainPeriod, changeIssueDate } from '@/domain/couponForm/expiryRules';
import { describeExpirySource } from '@/domain/couponForm/formMessages';
import type { CouponFieldProps } from '@/hooks/couponForm/use-coupon-form';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/store/selectors';

interface ValidityFieldsProps extends CouponFieldProps {
  isCaptured: boolean;
}

export function ValidityFields({ control, values, updateValues, isCaptured }: ValidityFieldsProps) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const isPrefilled = isCaptured || values.amountSource === 'code';
  const isIssueDateAssumed = isPrefilled && values.issueDateSource === 'default';

  return (
    <View style={styles.root}>
      <View style={styles.datePair}>
        <DateField
          control={control}
          name="issueDate"
          hint={isIssueDateAssumed ? t('couponForm.issueDateAssumed') : undefined}
          maximumDate={today}
          onPick={(date) => updateValues((current) => changeIssueDate(current, date, 'user'))}
        />
        <DateField
          control={control}
          name="expiryDate"
          hint={describeExpirySource(values, t)}
          onPick={(expiryDate) => updateValues(() => ({ expiryDate, expirySource: 'user' }))}
        />
      </View>
      <ChainPeriodChip values={values} onPress={() => updateValues(applyChainPeriod)} />
      {values.issueDate <= values.expiryDate && values.expiryDate < today && (
        <NoticeBox tone="warning" message={t('couponForm.expiryPassed')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: SPACING.md },
  datePair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
});
