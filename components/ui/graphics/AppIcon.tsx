import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { usePalette } from '@/hooks/ui/use-palette';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the surrounding control or text carries the accessibility label. */
export function AppIcon({ name, size = 24, color }: AppIconProps) {
  const palette = usePalette();
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? palette.text} />;
}
