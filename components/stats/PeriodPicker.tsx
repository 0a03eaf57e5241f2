import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/ui/controls/ChoiceChip';
import { SPACING } from '@/constants/layout';
import type { Period } from '@/domain/stats/periodSummary';

interface PeriodPickerProps<Value extends Period> {
  periods: readonly Value[];
  selectedPeriod: Value;
  onSelect: (period: Value) => void;
}

export function PeriodPicker<Value extends Period>({
  periods,
  selectedPeriod,
  onSelect,
}: PeriodPickerProps<Value>) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.root}>
      {periods.map((period) => (
        <ChoiceChip
          key={period}
          shape="pill"
          label={period === 'allTime' ? t('stats.allTime') : String(period)}
          isSelected={period === selectedPeriod}
          onPress={() => onSelect(period)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
