import type { ColorScheme } from '@/constants/palettes';
import { buildDotLayers, buildMarkerLayers } from '@/domain/map/style/markerLayers';
import { buildRingLabelLayers, buildRingLayers } from '@/domain/map/style/ringLayers';
import type { OverlayLayer } from '@/domain/map/style/stylePrimitives';

/** Returns the layers that draw `buildOverlayFeatures`, bottom first. */
export function buildOverlayLayers(colorScheme: ColorScheme): OverlayLayer[] {
  return [
    ...buildRingLayers(colorScheme),
    ...buildDotLayers(colorScheme),
    ...buildRingLabelLayers(colorScheme),
    ...buildMarkerLayers(colorScheme),
  ];
}
