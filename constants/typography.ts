import { Platform, type TextStyle } from 'react-native';

export const MONOSPACE_FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** Layouts hold up to this system font scale, so text stops growing there. */
export const MAX_FONT_SCALE = 2;

/** The limit for text that is already large or that must stay on one line. */
export const MAX_COMPACT_FONT_SCALE = 1.2;

export const TEXT_VARIANTS = {
  screenTitle: { fontSize: 32, fontWeight: '900', letterSpacing: -1, textTransform: 'uppercase' },
  rowAmount: { fontSize: 20, fontWeight: '900' },
  sheetTitle: { fontSize: 18, fontWeight: '800' },
  rowTitle: { fontSize: 16, fontWeight: '700' },
  button: { fontSize: 16, fontWeight: '900', letterSpacing: 2, textTransform: 'uppercase' },
  buttonSecondary: {
    fontSize: 14,
    fontWeight: '900',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  sectionTitle: { fontSize: 14, fontWeight: '900', letterSpacing: 1, textTransform: 'uppercase' },
  label: { fontSize: 12, fontWeight: '900', letterSpacing: 1, textTransform: 'uppercase' },
  body: { fontSize: 14, fontWeight: '500', lineHeight: 20 },
  bodyStrong: { fontSize: 14, fontWeight: '700', lineHeight: 20 },
  caption: { fontSize: 12, fontWeight: '500', lineHeight: 16 },
  pill: { fontSize: 12, fontWeight: '700', lineHeight: 16 },
  code: { fontSize: 14, fontWeight: '700', fontFamily: MONOSPACE_FONT_FAMILY },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
