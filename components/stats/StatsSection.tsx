import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/text/SectionTitle';
import { SPACING } from '@/constants/layout';

interface StatsSectionProps {
  title: string;
  children: ReactNode;
}

export function StatsSection({ title, children }: StatsSectionProps) {
  return (
    <View style={styles.root}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: SPACING.md, paddingTop: SPACING.md },
});
