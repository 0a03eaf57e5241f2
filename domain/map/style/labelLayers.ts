import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from '@/constants/mapColors';
import { FONT_STACK } from '@/domain/map/style/mapAssets';
import {
  interpolateByZoom,
  LOWEST_LABEL_LAYER_ID,
  matchKinds,
  selectBasemapLayer,
} from '@/domain/map/style/stylePrimitives';

/** Protomaps sets `script` on a name that is not Latin, for which no glyphs are bundled. */
const LATIN_NAME: ExpressionSpecification = [
  'coalesce',
  ['get', 'name:pl'],
  ['case', ['has', 'script'], '', ['get', 'name']],
];
const POPULATION: ExpressionSpecification = ['to-number', ['get', 'population']];
const IS_LARGE_CITY: ExpressionSpecification = ['>=', POPULATION, 100_000];
const IS_TOWN: ExpressionSpecification = ['>=', POPULATION, 5000];

const TEXT_LAYOUT = { 'text-field': LATIN_NAME, 'text-font': [FONT_STACK] };

/** MapLibre places the labels of a later layer first. */
export function buildLabelLayers(colors: MapColors): LayerSpecification[] {
  const textPaint = {
    'text-color': colors.label,
    'text-halo-color': colors.land,
    'text-halo-width': 1.2,
  };

  return [
    {
      id: LOWEST_LABEL_LAYER_ID,
      type: 'symbol',
      ...selectBasemapLayer('roads'),
      minzoom: 13,
      filter: matchKinds('highway', 'major_road', 'minor_road'),
      layout: { ...TEXT_LAYOUT, 'symbol-placement': 'line', 'text-size': 11 },
      paint: textPaint,
    },
    {
      id: 'country-labels',
      type: 'symbol',
      ...selectBasemapLayer('places'),
      maxzoom: 7,
      filter: matchKinds('country'),
      layout: {
        ...TEXT_LAYOUT,
        'text-size': 10,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.15,
        'text-max-width': 8,
      },
      paint: { 'text-color': colors.label },
    },
    {
      id: 'district-labels',
      type: 'symbol',
      ...selectBasemapLayer('places'),
      filter: matchKinds('macrohood', 'neighbourhood'),
      layout: {
        ...TEXT_LAYOUT,
        'text-size': 12,
        'text-max-width': 8,
        'text-padding': 6,
        'text-variable-anchor': ['center', 'bottom', 'top'],
        'text-radial-offset': 1.2,
      },
      paint: textPaint,
    },
    {
      id: 'locality-dots',
      type: 'circle',
      ...selectBasemapLayer('places'),
      maxzoom: 8,
      filter: matchKinds('locality'),
      paint: { 'circle-color': colors.label, 'circle-radius': ['case', IS_LARGE_CITY, 2.5, 1.5] },
    },
    {
      id: 'locality-labels',
      type: 'symbol',
      ...selectBasemapLayer('places'),
      filter: matchKinds('locality'),
      layout: {
        ...TEXT_LAYOUT,
        'symbol-sort-key': ['-', 0, POPULATION],
        'text-size': interpolateByZoom([4, 11], [10, ['case', IS_LARGE_CITY, 17, IS_TOWN, 14, 12]]),
        'text-max-width': 8,
        'text-variable-anchor': [
          'bottom',
          'top',
          'left',
          'right',
          'bottom-right',
          'top-left',
          'top-right',
          'bottom-left',
        ],
        'text-radial-offset': interpolateByZoom([8, 0.4], [10, 1.2]),
      },
      paint: {
        ...textPaint,
        'text-color': interpolateByZoom(
          [8, ['case', IS_LARGE_CITY, colors.cityLabel, colors.label]],
          [9, ['case', IS_TOWN, colors.cityLabel, colors.label]],
        ),
      },
    },
  ];
}
