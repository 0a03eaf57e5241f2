import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';

/** The `contentContainerStyle` of the list or scroll view inside a TabScreen. */
export const TAB_CONTENT_STYLE: ViewStyle = { padding: SPACING.lg };

interface TabScreenProps {
  children: ReactNode;
}

export function TabScreen({ children }: TabScreenProps) {
  const styles = useStyles();
  const { top, tabBarClearance } = useScreenInsets();
  return (
    <View style={[styles.root, { paddingTop: top, paddingBottom: tabBarClearance + SPACING.sm }]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: { flex: 1, backgroundColor: palette.background },
}));
