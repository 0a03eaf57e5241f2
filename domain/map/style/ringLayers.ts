import { MAP_COLORS } from '@/constants/mapColors';
import { PALETTES, type ColorScheme } from '@/constants/palettes';
import { FONT_STACK } from '@/domain/map/style/mapAssets';
import { RING_RADII_KILOMETERS } from '@/domain/map/style/overlayFeatures';
import {
  LOWEST_LABEL_LAYER_ID,
  LOWEST_LANDCOVER_LAYER_ID,
  MIN_DETAIL_ZOOM,
  selectOverlayKinds,
  type OverlayLayer,
} from '@/domain/map/style/stylePrimitives';

/** At this zoom, 1 km is about 15 dp, so a label at that distance clears the position marker. */
const ONE_KILOMETER_LABEL_ZOOM = 9.5;

export function buildRingLayers(colorScheme: ColorScheme): OverlayLayer[] {
  const colors = MAP_COLORS[colorScheme];
  return [
    {
      id: 'ring-areas',
      beforeId: LOWEST_LANDCOVER_LAYER_ID,
      type: 'fill',
      ...selectOverlayKinds('ring'),
      paint: { 'fill-color': colors.distanceRingFill },
    },
    {
      id: 'ring-outlines',
      beforeId: LOWEST_LABEL_LAYER_ID,
      type: 'line',
      ...selectOverlayKinds('ring'),
      minzoom: MIN_DETAIL_ZOOM,
      paint: { 'line-color': colors.distanceRing, 'line-width': 1, 'line-dasharray': [3, 4] },
    },
  ];
}

export function buildRingLabelLayers(colorScheme: ColorScheme): OverlayLayer[] {
  return RING_RADII_KILOMETERS.map((radiusKilometers) => ({
    id: `ring-label-${radiusKilometers}`,
    type: 'symbol',
    ...selectOverlayKinds(`ring-label-${radiusKilometers}`),
    minzoom: Math.max(MIN_DETAIL_ZOOM, ONE_KILOMETER_LABEL_ZOOM - Math.log2(radiusKilometers)),
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [FONT_STACK],
      'text-size': 11,
      'text-anchor': 'bottom',
      'text-allow-overlap': true,
    },
    paint: {
      'text-color': PALETTES[colorScheme].accent,
      'text-halo-color': MAP_COLORS[colorScheme].land,
      'text-halo-width': 2,
    },
  }));
}
