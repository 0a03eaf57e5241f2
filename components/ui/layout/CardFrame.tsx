import { View, type ViewProps } from 'react-native';

import { OUTLINE_WIDTH, RADII, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/ui/use-palette';

interface CardFrameProps extends ViewProps {
  /** `soft` for repeated rows, `outlined` for totals, `dashed` for empty states. */
  variant?: 'soft' | 'outlined' | 'dashed';
}

export function CardFrame({ variant = 'soft', style, ...viewProps }: CardFrameProps) {
  const styles = useStyles();
  return <View style={[styles.root, styles[variant], style]} {...viewProps} />;
}

const useStyles = createStylesHook((palette) => ({
  root: { padding: SPACING.lg, borderWidth: 1, borderRadius: RADII.outlinedCard },
  soft: {
    borderRadius: RADII.listCard,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  outlined: { borderWidth: OUTLINE_WIDTH, borderColor: palette.primary },
  dashed: { borderStyle: 'dashed', borderColor: palette.textSecondary },
}));
