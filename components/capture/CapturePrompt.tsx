import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/graphics/AppIcon';
import { IconCircle } from '@/components/ui/graphics/IconCircle';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';

interface CapturePromptProps {
  icon: IconName;
  title: string;
  description: string;
  /** The buttons. */
  children: ReactNode;
}

export function CapturePrompt({ icon, title, description, children }: CapturePromptProps) {
  return (
    <CardFrame variant="dashed" style={styles.frame}>
      <IconCircle icon={icon} size={72} />
      <View style={styles.group}>
        <AppText isCentered role="heading" variant="sheetTitle">
          {title}
        </AppText>
        <AppText isCentered color="textSecondary">
          {description}
        </AppText>
      </View>
      <View style={styles.group}>{children}</View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', gap: SPACING.xl, paddingTop: SPACING.xxl },
  group: { alignSelf: 'stretch', gap: SPACING.sm },
});
