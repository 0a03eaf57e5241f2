import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@/components/ui/graphics/AppIcon';
import { AppText } from '@/components/ui/text/AppText';
import { RADII, SPACING } from '@/constants/layout';
import type { StatusTone } from '@/constants/palettes';
import { usePalette } from '@/hooks/ui/use-palette';

interface StatusPillProps {
  tone: StatusTone;
  label: string;
  icon?: IconName;
}

export function StatusPill({ tone, label, icon }: StatusPillProps) {
  const { text, fill, border } = usePalette().status[tone];
  return (
    <View style={[styles.root, { backgroundColor: fill, borderColor: border }]}>
      {icon && <AppIcon name={icon} size={14} color={text} />}
      <AppText variant="pill" style={[styles.text, { color: text }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  text: { flexShrink: 1 },
});
