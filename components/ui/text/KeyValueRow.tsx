import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';

interface KeyValueRowProps {
  label: string;
  value: string;
}

/** A value that does not fit beside the label wraps below it. */
export function KeyValueRow({ label, value }: KeyValueRowProps) {
  return (
    <View accessible style={styles.root}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText style={styles.valueText}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  valueText: { flexShrink: 1, fontWeight: '600' },
});
