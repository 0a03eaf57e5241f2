import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from '@/constants/palettes';

/** AppRoot provides the system scheme. A subtree with fixed colours provides its own. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return PALETTES[use(ColorSchemeContext)];
}

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
