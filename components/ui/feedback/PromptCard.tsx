import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';

export interface PromptContent {
  title: string;
  description: string;
  /** The buttons. */
  children?: ReactNode;
}

interface PromptCardProps extends PromptContent {
  graphic: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A dashed card that explains a state and offers the next step. */
export function PromptCard({ graphic, title, description, style, children }: PromptCardProps) {
  return (
    <CardFrame variant="dashed" style={[styles.frame, style]}>
      {graphic}
      <View style={styles.group}>
        <AppText isCentered role="heading" variant="sheetTitle">
          {title}
        </AppText>
        <AppText isCentered color="textSecondary">
          {description}
        </AppText>
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', gap: SPACING.xl, paddingTop: SPACING.xxl },
  group: { alignSelf: 'stretch', gap: SPACING.sm },
});
