import GeoJSONVT from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';

import type { SourceLayers } from '@/scripts/map/buildSourceLayers';
import type { EncodedTile, Tileset } from '@/scripts/map/encodePmtiles';
import { POLAND_BOUNDS } from '@/scripts/map/geometry';

const MIN_ZOOM = 4;
const MAX_ZOOM = 9;

/** Two 512 dp tiles exceed a phone's screen, so no tile is missing while Poland is in view. */
const MARGIN_TILE_COUNT = 2;

/** MapLibre requests no tile outside the archive's bounds, so they must include the margin. */
const ARCHIVE_BOUNDS = { west: -22, south: 22, east: 67, north: 74 };

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

function getTileColumn(lon: number, zoom: number): number {
  return Math.floor((lon / 360 + 0.5) * 2 ** zoom);
}

function getTileRow(lat: number, zoom: number): number {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return Math.floor((0.5 - mercatorY / (2 * Math.PI)) * 2 ** zoom);
}

function buildZoomLevel(sourceLayers: SourceLayers, zoom: number): EncodedTile[] {
  const layerIndexes = Object.entries(sourceLayers).map(([layerName, allFeatures]) => {
    const features = allFeatures.filter((feature) => feature.properties.min_zoom <= zoom);
    return { layerName, tileIndex: new GeoJSONVT({ type: 'FeatureCollection', features }) };
  });

  function encodeTile(x: number, y: number): EncodedTile {
    const tileLayers = layerIndexes.flatMap(({ layerName, tileIndex }) => {
      const tileLayer = tileIndex.getTile(zoom, x, y);
      return tileLayer?.features.length ? [[layerName, tileLayer]] : [];
    });
    return { zoom, x, y, data: fromGeojsonVt(Object.fromEntries(tileLayers), { version: 2 }) };
  }

  const columns = listIntegers(
    getTileColumn(POLAND_BOUNDS.west, zoom) - MARGIN_TILE_COUNT,
    getTileColumn(POLAND_BOUNDS.east, zoom) + MARGIN_TILE_COUNT,
  );
  const rows = listIntegers(
    getTileRow(POLAND_BOUNDS.north, zoom) - MARGIN_TILE_COUNT,
    getTileRow(POLAND_BOUNDS.south, zoom) + MARGIN_TILE_COUNT,
  );
  return columns.flatMap((x) => rows.map((y) => encodeTile(x, y)));
}

export function buildTileset(sourceLayers: SourceLayers): Tileset {
  return {
    tiles: listIntegers(MIN_ZOOM, MAX_ZOOM)
      .flatMap((zoom) => buildZoomLevel(sourceLayers, zoom))
      .filter((tile) => tile.data.length > 0),
    bounds: ARCHIVE_BOUNDS,
    metadata: {
      name: 'Poland overview',
      attribution: 'Natural Earth, GeoNames (CC BY 4.0)',
      vector_layers: Object.keys(sourceLayers).map((id) => ({ id, fields: {} })),
    },
  };
}
