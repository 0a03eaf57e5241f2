import { StyleSheet, useWindowDimensions } from 'react-native';

import { PromptCard, type PromptContent } from '@/components/ui/feedback/PromptCard';
import type { IconName } from '@/components/ui/graphics/AppIcon';
import { CapMark } from '@/components/ui/graphics/CapMark';
import { SPACING } from '@/constants/layout';

// The cap shrinks on a short screen, so that the buttons stay in view.
const MAX_CAP_SIZE = 96;
const CAP_HEIGHT_RATIO = 0.115;

interface EmptyStateProps extends PromptContent {
  /** Drawn inside the cap in place of its barcode. */
  icon?: IconName;
}

export function EmptyState({ icon, ...content }: EmptyStateProps) {
  const { height } = useWindowDimensions();
  const capSize = Math.min(MAX_CAP_SIZE, Math.round(height * CAP_HEIGHT_RATIO));
  return (
    <PromptCard
      {...content}
      graphic={<CapMark size={capSize} icon={icon} />}
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xxl },
});
