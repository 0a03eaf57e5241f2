import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/graphics/AppIcon';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import type { Savings } from '@/domain/stats/savings';
import { describeSavings } from '@/domain/stats/savingsFigures';
import { usePalette } from '@/hooks/ui/use-palette';
import { useAppSelector } from '@/hooks/use-store';
import { selectLanguage } from '@/store/selectors';

const FIGURE_ICONS = { containers: 'recycling', co2: 'eco', lost: 'event-busy' } as const;

interface SavingsTilesProps {
  savings: Savings;
}

export function SavingsTiles({ savings }: SavingsTilesProps) {
  const palette = usePalette();
  const language = useAppSelector(selectLanguage);

  return (
    <View style={styles.root}>
      {describeSavings(savings, language).map(({ id, valueText, label, isLoss }) => (
        <CardFrame key={id} accessible aria-label={`${valueText} ${label}`} style={styles.tile}>
          <AppIcon name={FIGURE_ICONS[id]} size={20} color={palette.textSecondary} />
          <AppText variant="rowAmount" color={isLoss ? 'error' : 'text'} style={styles.valueText}>
            {valueText}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </CardFrame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Each tile is at least as wide as its text, so a long figure moves to the next row whole.
  tile: { flexGrow: 1, minWidth: '28%', gap: 2, padding: SPACING.md },
  valueText: { fontSize: 18 },
});
