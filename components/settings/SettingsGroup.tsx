import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { SectionTitle } from '@/components/ui/text/SectionTitle';
import { RADII, SPACING } from '@/constants/layout';

export const ROW_DIVIDER_WIDTH = 1;

interface SettingsGroupProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps) {
  return (
    <View style={styles.root}>
      <SectionTitle title={title} />
      <CardFrame style={styles.frame}>
        <View style={styles.rows}>{children}</View>
      </CardFrame>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: SPACING.sm, marginBottom: SPACING.sm },
  frame: { padding: 0, borderRadius: RADII.outlinedCard, overflow: 'hidden' },
  // Every row draws a divider above itself. The frame clips the first one.
  rows: { marginTop: -ROW_DIVIDER_WIDTH },
});
