import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { MessageBar } from '@/components/ui/feedback/MessageBar';
import { SaveFailureNotice } from '@/components/ui/feedback/SaveFailureNotice';
import { StaggeredEntrance } from '@/components/ui/layout/StaggeredEntrance';
import { FLOATING_SHADOW, SPACING } from '@/constants/layout';
import { createStylesHook, usePalette } from '@/hooks/ui/use-palette';
import { useVisibleToasts } from '@/hooks/ui/use-toasts';

interface ToastStackProps {
  /** Height of the controls at the bottom of the parent, which toasts must not cover. */
  bottomOffset: number;
}

/** Each screen renders its own stack, and only the focused screen's stack is visible. */
export function ToastStack({ bottomOffset }: ToastStackProps) {
  const styles = useStyles();
  const palette = usePalette();
  const toasts = useVisibleToasts();
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  return (
    <View style={[styles.root, { bottom: bottomOffset + SPACING.md }]}>
      <SaveFailureNotice />
      {toasts.map(({ id, message, action, dismissToast }) => (
        <View key={id} style={!action && styles.messageOnly}>
          <StaggeredEntrance rowIndex={0}>
            <MessageBar
              message={message}
              action={
                action && {
                  label: action.label,
                  onPress: () => {
                    dismissToast();
                    action.onPress();
                  },
                }
              }
              foregroundColor={palette.onPrimary}
              style={styles.toast}
            />
          </StaggeredEntrance>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  messageOnly: { pointerEvents: 'none' },
  toast: {
    paddingVertical: 2,
    borderColor: palette.primary,
    backgroundColor: palette.primary,
    boxShadow: FLOATING_SHADOW,
  },
}));
