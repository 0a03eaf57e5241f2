import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { RADII, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/ui/use-palette';

interface ShutterButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isDisabled, onPress }: ShutterButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TouchTarget
      label={t('capture.photo.shutter')}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc} />
    </TouchTarget>
  );
}

const useStyles = createStylesHook((palette) => ({
  ring: {
    alignSelf: 'center',
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: palette.primary,
  },
  disc: { width: 58, height: 58, borderRadius: RADII.pill, backgroundColor: palette.primary },
}));
