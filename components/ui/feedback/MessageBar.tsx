import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { AppIcon, type IconName } from '@/components/ui/graphics/AppIcon';
import { AppText } from '@/components/ui/text/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

export interface MessageBarContent {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

interface MessageBarProps extends MessageBarContent {
  foregroundColor: string;
  style: StyleProp<ViewStyle>;
}

/** The layout shared by notices and toasts. */
export function MessageBar({ message, icon, action, foregroundColor, style }: MessageBarProps) {
  return (
    <View style={[styles.root, style]}>
      <View style={styles.messageGroup}>
        {icon && <AppIcon name={icon} size={20} color={foregroundColor} />}
        <AppText style={[styles.messageText, { color: foregroundColor }]}>{message}</AppText>
      </View>
      {action && (
        <TouchTarget
          label={action.label}
          accessibilityHint={message}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText
            variant="label"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={{ color: foregroundColor }}
          >
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  messageGroup: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  messageText: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
