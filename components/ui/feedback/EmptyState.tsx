import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/components/ui/graphics/AppIcon';
import { CapMark } from '@/components/ui/graphics/CapMark';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';

// The cap shrinks on a short screen, so that the buttons stay in view.
const MAX_CAP_SIZE = 96;
const CAP_HEIGHT_RATIO = 0.115;

interface EmptyStateProps {
  title: string;
  description?: string;
  /** Drawn inside the cap in place of its barcode. */
  icon?: IconName;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({ title, description, icon, children }: EmptyStateProps) {
  const { height } = useWindowDimensions();
  return (
    <CardFrame variant="dashed" style={styles.frame}>
      <CapMark size={Math.min(MAX_CAP_SIZE, Math.round(height * CAP_HEIGHT_RATIO))} icon={icon} />
      <View style={styles.group}>
        <AppText isCentered role="heading" variant="sheetTitle">
          {title}
        </AppText>
        {description !== undefined && (
          <AppText isCentered color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  group: { alignSelf: 'stretch', gap: SPACING.sm },
});
