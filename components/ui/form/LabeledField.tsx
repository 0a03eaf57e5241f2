import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

interface LabeledFieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` and is announced to screen readers. */
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function LabeledField({ label, hint, errorMessage, style, children }: LabeledFieldProps) {
  useAnnouncement(errorMessage);
  return (
    <View style={[styles.root, style]}>
      <AppText variant="label" color="primary">
        {label}
      </AppText>
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="pill" color="error">
          {errorMessage}
        </AppText>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: SPACING.sm },
});
