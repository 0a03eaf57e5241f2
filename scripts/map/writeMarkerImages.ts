import { mkdirSync } from 'node:fs';

import sharp from 'sharp';

import { PALETTES, type Palette } from '@/constants/palettes';
import { MARKER_IMAGE_SIZE, type MarkerVariant } from '@/domain/map/style/mapAssets';
import { buildCapMarkup, CAP_OUTLINE_PATH, CAP_VIEW_BOX_SIZE } from '@/utils/capGeometry';

interface MarkerDesign {
  capColor: 'primary' | 'accent';
  icon: string;
}

const ICON_FONT_PATH =
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';
const ICON_FONT_SIZE = Math.round(MARKER_IMAGE_SIZE * 0.42);
const RECYCLING_ICON = '\uE760';
const STOREFRONT_ICON = '\uEA12';

/** Width of the border that separates a marker from its neighbours, in view box units. */
const HALO_WIDTH = 4;

const MARKER_DESIGNS: Record<MarkerVariant, MarkerDesign> = {
  machine: { capColor: 'primary', icon: RECYCLING_ICON },
  'selected-machine': { capColor: 'accent', icon: RECYCLING_ICON },
  'selected-store': { capColor: 'accent', icon: STOREFRONT_ICON },
};

function renderMarker({ capColor, icon }: MarkerDesign, palette: Palette) {
  const viewBoxSize = CAP_VIEW_BOX_SIZE + 2 * HALO_WIDTH;
  const capSvg = `<svg xmlns="http://www.w3.org/2000/svg"
      width="${MARKER_IMAGE_SIZE}" height="${MARKER_IMAGE_SIZE}"
      viewBox="${-HALO_WIDTH} ${-HALO_WIDTH} ${viewBoxSize} ${viewBoxSize}">
    <path d="${CAP_OUTLINE_PATH}" fill="none"
      stroke="${palette.onPrimary}" stroke-width="${2 * HALO_WIDTH}" stroke-linejoin="round"/>
    ${buildCapMarkup(palette[capColor], palette.onPrimary, '')}
  </svg>`;
  const iconText = {
    text: `<span foreground="${palette.onPrimary}">${icon}</span>`,
    font: `Material Icons ${ICON_FONT_SIZE}`,
    fontfile: ICON_FONT_PATH,
    rgba: true,
  };
  return sharp(Buffer.from(capSvg)).composite([{ input: { text: iconText } }]);
}

export async function writeMarkerImages(outputDirectory: string): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  for (const [colorScheme, palette] of Object.entries(PALETTES)) {
    for (const [variant, design] of Object.entries(MARKER_DESIGNS)) {
      await renderMarker(design, palette).toFile(
        `${outputDirectory}/${variant}-${colorScheme}.png`,
      );
    }
  }
}
