/** The name is a directory in the glyph URL, so it must not contain a space. */
export const FONT_STACK = 'NotoSans';

export const GLYPH_RANGES = ['0-255', '256-511', '8192-8447'] as const;

export type GlyphRange = (typeof GLYPH_RANGES)[number];

/** Width and height in pixels: the selected marker at a pixel ratio of 3. */
export const MARKER_IMAGE_SIZE = 144;

export type MarkerVariant = 'machine' | 'selected-machine' | 'selected-store';

/** Marks the Natural Earth features of the bundled tiles, which are up to 1 km off. */
export const APPROXIMATE_PROPERTY = 'is_approximate';
