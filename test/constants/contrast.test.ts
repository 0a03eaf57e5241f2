import { NETWORK_TILE_COLORS } from '@/constants/networks';
import { PALETTES } from '@/constants/palettes';

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceMuted', 'sheet'].flatMap((fill) =>
    ['text', 'textSecondary', 'accent', 'error'].map((text) => [text, fill]),
  ),
  ['onPrimary', 'primary'],
  ['onDestructive', 'destructive'],
  ['text', 'segmentTrack'],
];

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast({ text, fill }) {
  const luminances = [text, fill].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) < 4.5;
}

test.each(['light', 'dark'])(
  'every text pair of the %s palette has a contrast of 4.5:1',
  (colorScheme) => {
    const palette = PALETTES[colorScheme];
    const colorPairs = TEXT_PAIRS.map(([text, fill]) => ({
      text: palette[text],
      fill: palette[fill],
    }));

    expect([...colorPairs, ...Object.values(palette.status)].filter(hasLowContrast)).toEqual([]);
  },
);

test('every store tile has a contrast of 4.5:1', () => {
  expect(Object.values(NETWORK_TILE_COLORS).filter(hasLowContrast)).toEqual([]);
});
