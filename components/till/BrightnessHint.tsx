import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { AppIcon } from '@/components/ui/graphics/AppIcon';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/ui/use-palette';

interface BrightnessHintProps {
  isMaximized: boolean;
  onPress: () => void;
}

/** A tap anywhere on the page has the same effect. This is the control that a screen reader finds. */
export function BrightnessHint({ isMaximized, onPress }: BrightnessHintProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t(isMaximized ? 'till.dim' : 'till.brighten');

  return (
    <TouchTarget label={label} onPress={onPress} style={styles.root}>
      <AppIcon
        name={isMaximized ? 'brightness-high' : 'brightness-low'}
        size={16}
        color={palette.textSecondary}
      />
      <AppText isCentered variant="caption" color="textSecondary" style={styles.text}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
  },
  text: { flexShrink: 1 },
});
