import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from '@/constants/mapColors';
import { APPROXIMATE_PROPERTY } from '@/domain/map/style/mapAssets';
import {
  interpolateByZoom,
  LOWEST_LANDCOVER_LAYER_ID,
  matchKinds,
  selectBasemapLayer,
} from '@/domain/map/style/stylePrimitives';

const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** Hides approximate features before their error could put a shop on the wrong bank of a river. */
function fadeApproximateFeatures(startZoom: number, endZoom: number): ExpressionSpecification {
  return interpolateByZoom(
    [startZoom, 1],
    [endZoom, ['case', ['has', APPROXIMATE_PROPERTY], 0, 1]],
  );
}

// MapLibre evaluates a data-driven expression at integer zoom levels only.
const WATER_OPACITY = fadeApproximateFeatures(11, 12);
const DETAIL_OPACITY = fadeApproximateFeatures(9, 10);

export function buildAreaLayers(colors: MapColors): LayerSpecification[] {
  return [
    {
      // The bundled `earth` is Poland only. Its approximate outline blends away when zoomed in.
      id: 'background',
      type: 'background',
      paint: { 'background-color': interpolateByZoom([9, colors.foreignLand], [9.5, colors.land]) },
    },
    {
      id: 'earth',
      type: 'fill',
      ...selectBasemapLayer('earth'),
      filter: ['==', '$type', 'Polygon'],
      paint: { 'fill-color': colors.land },
    },
    {
      id: LOWEST_LANDCOVER_LAYER_ID,
      type: 'fill',
      ...selectBasemapLayer('landcover'),
      filter: matchKinds('urban_area'),
      paint: { 'fill-color': colors.urbanArea, 'fill-opacity': DETAIL_OPACITY },
    },
    {
      id: 'vegetation',
      type: 'fill',
      ...selectBasemapLayer('landuse'),
      filter: matchKinds('park', 'forest', 'wood', 'cemetery', 'garden'),
      paint: { 'fill-color': colors.vegetation },
    },
    {
      id: 'water',
      type: 'fill',
      ...selectBasemapLayer('water'),
      filter: ['==', '$type', 'Polygon'],
      paint: { 'fill-color': colors.water, 'fill-opacity': WATER_OPACITY },
    },
    {
      id: 'buildings',
      type: 'fill',
      ...selectBasemapLayer('buildings'),
      minzoom: 13,
      filter: matchKinds('building'),
      paint: { 'fill-color': colors.building },
    },
  ];
}

export function buildLineLayers(colors: MapColors): LayerSpecification[] {
  const buildLineStyle = (color: string, width: ExpressionSpecification) => ({
    type: 'line' as const,
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': color, 'line-width': width, 'line-opacity': DETAIL_OPACITY },
  });

  return [
    {
      id: 'region-boundaries',
      ...selectBasemapLayer('boundaries'),
      // From this zoom, the boundaries would be mistaken for roads.
      maxzoom: 6,
      filter: matchKinds('region'),
      ...buildLineStyle(colors.regionBoundary, interpolateByZoom([4, 0.7], [6, 1.2])),
    },
    {
      id: 'rivers',
      ...selectBasemapLayer('water'),
      filter: ['==', '$type', 'LineString'],
      ...buildLineStyle(
        colors.river,
        interpolateByZoom([4, 0.7], [9, ['case', matchKinds('river'), 3, 1]]),
      ),
    },
    {
      id: 'minor-roads',
      ...selectBasemapLayer('roads'),
      filter: matchKinds('minor_road'),
      ...buildLineStyle(colors.road, interpolateByZoom([11, 0.4], [14, 1.5], [16, 5])),
    },
    {
      id: 'major-roads',
      ...selectBasemapLayer('roads'),
      filter: matchKinds('major_road'),
      ...buildLineStyle(colors.road, interpolateByZoom([7, 0.9], [12, 2], [16, 9])),
    },
    {
      id: 'highways',
      ...selectBasemapLayer('roads'),
      filter: matchKinds('highway'),
      ...buildLineStyle(colors.highway, interpolateByZoom([6, 0.7], [12, 2.5], [16, 10])),
    },
    {
      id: 'country-boundaries',
      ...selectBasemapLayer('boundaries'),
      filter: matchKinds('country'),
      ...buildLineStyle(colors.countryBoundary, interpolateByZoom([4, 0.8], [9, 2])),
    },
  ];
}
