import { Text, type TextProps } from 'react-native';

import type { Palette } from '@/constants/palettes';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { usePalette } from '@/hooks/ui/use-palette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: Exclude<keyof Palette, 'status'>;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: palette[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
