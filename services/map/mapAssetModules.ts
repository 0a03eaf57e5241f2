import basicLatinGlyphs from '@/assets/map/glyphs/0-255.pbf';
import extendedLatinGlyphs from '@/assets/map/glyphs/256-511.pbf';
import punctuationGlyphs from '@/assets/map/glyphs/8192-8447.pbf';
import darkMachine from '@/assets/map/markers/machine-dark.png';
import lightMachine from '@/assets/map/markers/machine-light.png';
import darkSelectedMachine from '@/assets/map/markers/selected-machine-dark.png';
import lightSelectedMachine from '@/assets/map/markers/selected-machine-light.png';
import darkSelectedStore from '@/assets/map/markers/selected-store-dark.png';
import lightSelectedStore from '@/assets/map/markers/selected-store-light.png';
import archive from '@/assets/map/poland.pmtiles';
import type { ColorScheme } from '@/constants/palettes';
import type { GlyphRange, MarkerVariant } from '@/domain/map/style/mapAssets';

export const ARCHIVE_MODULE = archive;

export const GLYPH_MODULES: Record<GlyphRange, number> = {
  '0-255': basicLatinGlyphs,
  '256-511': extendedLatinGlyphs,
  '8192-8447': punctuationGlyphs,
};

export const MARKER_IMAGE_MODULES: Record<ColorScheme, Record<MarkerVariant, number>> = {
  light: {
    machine: lightMachine,
    'selected-machine': lightSelectedMachine,
    'selected-store': lightSelectedStore,
  },
  dark: {
    machine: darkMachine,
    'selected-machine': darkSelectedMachine,
    'selected-store': darkSelectedStore,
  },
};
