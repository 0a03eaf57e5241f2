import { StyleSheet, View } from 'react-native';

import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { AppIcon, type IconName } from '@/components/ui/graphics/AppIcon';
import { IconCircle } from '@/components/ui/graphics/IconCircle';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/ui/use-palette';

interface OptionRowProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
}

export function OptionRow({ icon, title, description, onPress }: OptionRowProps) {
  const palette = usePalette();
  return (
    <TouchTarget label={title} accessibilityHint={description} onPress={onPress}>
      <CardFrame style={styles.frame}>
        <IconCircle icon={icon} />
        <View style={styles.textColumn}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText color="textSecondary">{description}</AppText>
        </View>
        <AppIcon name="chevron-right" color={palette.textSecondary} />
      </CardFrame>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  textColumn: { flex: 1, gap: 2 },
});
