import {
  createPropertyExpression,
  latest,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';

import { buildBasemapStyle } from '@/domain/map/style/basemapStyle';
import { buildOverlayLayers } from '@/domain/map/style/overlayLayers';
import { OVERLAY_SOURCE_ID } from '@/domain/map/style/stylePrimitives';
import { listDrawingLayerIds } from '@/test/support/listDrawingLayerIds';

const BASEMAP_URIS = {
  archiveUri: 'file:///cache/poland.pmtiles',
  glyphDirectoryUri: 'file:///cache/glyphs/',
};
const STREET_ZOOM = 14;

function buildCompleteStyle(colorScheme) {
  const style = buildBasemapStyle(colorScheme, BASEMAP_URIS);
  const overlaySource = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
  return {
    ...style,
    sources: { ...style.sources, [OVERLAY_SOURCE_ID]: overlaySource },
    layers: [
      ...style.layers,
      ...buildOverlayLayers(colorScheme).map(({ beforeId, ...layer }) => layer),
    ],
  };
}

function evaluateAtStreetZoom(layerId, group, propertyName, properties) {
  const layer = buildCompleteStyle('light').layers.find(({ id }) => id === layerId);
  const specification = latest[`${group}_${layer.type}`][propertyName];
  const expression = createPropertyExpression(
    layer[group][propertyName],
    propertyName,
    specification,
  ).value;
  return expression.evaluate({ zoom: STREET_ZOOM }, { properties });
}

describe.each(['light', 'dark'])('the %s style', (colorScheme) => {
  test('conforms to the MapLibre style specification', () => {
    expect(validateStyleMin(buildCompleteStyle(colorScheme))).toEqual([]);
  });

  test('has no remote URL', () => {
    const urls = JSON.stringify(buildCompleteStyle(colorScheme)).match(/[^"]*\/\/[^"]*/g);

    expect(urls).toEqual([
      'file:///cache/glyphs/{fontstack}/{range}.pbf',
      'pmtiles://file:///cache/poland.pmtiles',
    ]);
  });
});

test.each([
  ['roads', 'highway', 'LineString', ['highways', 'road-labels']],
  ['roads', 'minor_road', 'LineString', ['minor-roads', 'road-labels']],
  ['roads', 'ferry', 'LineString', []],
  ['buildings', 'building', 'Polygon', ['buildings']],
  ['landuse', 'park', 'Polygon', ['vegetation']],
  ['water', 'water', 'Polygon', ['water']],
  ['water', 'river', 'LineString', ['rivers']],
  ['places', 'neighbourhood', 'Point', ['district-labels']],
])('a Protomaps feature %s/%s (%s) is drawn by %j', (sourceLayer, kind, type, expectedLayerIds) => {
  const feature = { sourceLayer, type, properties: { kind } };

  expect(listDrawingLayerIds(buildCompleteStyle('light').layers, feature)).toEqual(
    expectedLayerIds,
  );
});

test('an approximate road is hidden at street zoom', () => {
  expect(evaluateAtStreetZoom('highways', 'paint', 'line-opacity', { is_approximate: true })).toBe(
    0,
  );
});

test('an OpenStreetMap road is visible at street zoom', () => {
  expect(evaluateAtStreetZoom('highways', 'paint', 'line-opacity', {})).toBe(1);
});

test.each([
  [{ name: 'Łódź' }, 'Łódź'],
  [{ name: 'Львів', script: 'Cyrillic', 'name:pl': 'Lwów' }, 'Lwów'],
  [{ name: 'Шегині', script: 'Cyrillic' }, ''],
])('the label of %j is "%s"', (properties, expectedLabel) => {
  expect(String(evaluateAtStreetZoom('locality-labels', 'layout', 'text-field', properties))).toBe(
    expectedLabel,
  );
});
