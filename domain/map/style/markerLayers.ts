import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { PALETTES, type ColorScheme } from '@/constants/palettes';
import { MARKER_IMAGE_SIZE } from '@/domain/map/style/mapAssets';
import {
  interpolateByZoom,
  MIN_DETAIL_ZOOM,
  selectOverlayKinds,
} from '@/domain/map/style/stylePrimitives';

/** Each marker image is registered under the `kind` of its features. */
const IMAGE_OF_KIND: ExpressionSpecification = ['get', 'kind'];

function getIconScale(sizeDp: number): number {
  return sizeDp / MARKER_IMAGE_SIZE;
}

export function buildDotLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const { primary, onPrimary } = PALETTES[colorScheme];
  return [
    {
      // Labels avoid symbols but not circles. An imperceptible symbol reserves each circle's area.
      id: 'label-exclusions',
      type: 'symbol',
      ...selectOverlayKinds('user', 'store', 'machine', 'selected-store', 'selected-machine'),
      minzoom: MIN_DETAIL_ZOOM,
      layout: { 'icon-image': 'machine', 'icon-size': getIconScale(8), 'icon-allow-overlap': true },
      paint: { 'icon-opacity': 0.01 },
    },
    {
      id: 'stores',
      type: 'circle',
      ...selectOverlayKinds('store'),
      minzoom: MIN_DETAIL_ZOOM,
      paint: {
        'circle-color': onPrimary,
        'circle-radius': interpolateByZoom([8, 0.5], [10.5, 3.3], [13, 5.5]),
        'circle-stroke-color': primary,
        'circle-stroke-width': interpolateByZoom([8, 0.5], [10.5, 2.2], [13, 3]),
      },
    },
    {
      // A dot remains where MapLibre hides a cap that collides with another one.
      id: 'machine-dots',
      type: 'circle',
      ...selectOverlayKinds('machine'),
      minzoom: MIN_DETAIL_ZOOM,
      paint: {
        'circle-color': primary,
        'circle-radius': interpolateByZoom([8, 1.5], [10.5, 5.5], [13, 8]),
        'circle-stroke-color': onPrimary,
        'circle-stroke-width': 1,
      },
    },
  ];
}

export function buildMarkerLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const { accent, onPrimary } = PALETTES[colorScheme];
  const haloPaint = { 'circle-color': accent, 'circle-opacity': 0.2 };
  return [
    {
      id: 'user-halo',
      type: 'circle',
      ...selectOverlayKinds('user'),
      paint: { ...haloPaint, 'circle-radius': interpolateByZoom([5, 9], [10, 16]) },
    },
    {
      id: 'machine-caps',
      type: 'symbol',
      ...selectOverlayKinds('machine'),
      minzoom: MIN_DETAIL_ZOOM,
      layout: {
        'icon-image': IMAGE_OF_KIND,
        'icon-size': interpolateByZoom(
          [8, getIconScale(16)],
          [11, getIconScale(34)],
          [13, getIconScale(38)],
        ),
      },
    },
    {
      id: 'user-position',
      type: 'circle',
      ...selectOverlayKinds('user'),
      paint: {
        'circle-color': accent,
        'circle-radius': interpolateByZoom([5, 4], [10, 6]),
        'circle-stroke-color': onPrimary,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'selection-halo',
      type: 'circle',
      ...selectOverlayKinds('selected-machine', 'selected-store'),
      paint: { ...haloPaint, 'circle-radius': interpolateByZoom([7, 13], [10.5, 32]) },
    },
    {
      id: 'selected-marker',
      type: 'symbol',
      ...selectOverlayKinds('selected-machine', 'selected-store'),
      layout: {
        'icon-image': IMAGE_OF_KIND,
        'icon-size': interpolateByZoom([7, getIconScale(20)], [10.5, getIconScale(48)]),
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
  ];
}
