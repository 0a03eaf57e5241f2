import { readdirSync, readFileSync, statSync } from 'node:fs';

import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { tileIdToZxy } from 'pmtiles';

import { listCities } from '@/constants/cities';
import { buildBasemapStyle } from '@/domain/map/style/basemapStyle';
import { GLYPH_RANGES } from '@/domain/map/style/mapAssets';
import { listDrawingLayerIds } from '@/test/support/listDrawingLayerIds';
import { openPmtiles } from '@/test/support/openPmtiles';

const ASSET_DIRECTORY = 'assets/map';

function decodeFeatures(tileData) {
  return Object.values(new VectorTile(new Pbf(tileData)).layers).flatMap((layer) =>
    Array.from({ length: layer.length }, (_, index) => {
      const { type, properties } = layer.feature(index);
      return { sourceLayer: layer.name, type, properties };
    }),
  );
}

async function readArchiveFeatures() {
  const archive = openPmtiles(readFileSync(`${ASSET_DIRECTORY}/poland.pmtiles`));
  const header = await archive.getHeader();
  const entries = await archive.cache.getDirectory(archive.source, header.rootDirectoryOffset, header.rootDirectoryLength, header);
  const featuresByTile = await Promise.all(
    entries.map(async ({ tileId }) => {
      const [zoom, x, y] = tileIdToZxy(tileId);
      return decodeFeatures((await archive.getZxy(zoom, x, y)).data);
    }),
  );
  return featuresByTile.flat();
}

function getGlyphRange(character) {
  const firstCodePoint = Math.floor(character.codePointAt(0) / 256) * 256;
  return `${firstCodePoint}-${firstCodePoint + 255}`;
}

let features;

beforeAll(async () => {
  features = await readArchiveFeatures();
});

test('the map assets total less than 3 MB', () => {
  const byteCount = readdirSync(ASSET_DIRECTORY, { recursive: true })
    .map((entry) => statSync(`${ASSET_DIRECTORY}/${entry}`).size)
    .reduce((sum, size) => sum + size);

  expect(byteCount).toBeLessThan(3_000_000);
});

test('each glyph range has a file', () => {
  expect(readdirSync(`${ASSET_DIRECTORY}/glyphs`)).toEqual(expect.arrayContaining(GLYPH_RANGES.map((range) => `${range}.pbf`)));
});

test('every character of the labels has a bundled glyph range', () => {
  const labelText = features.map(({ properties }) => properties.name ?? '').join('');
  const requiredRanges = new Set([...labelText, ...labelText.toUpperCase()].map(getGlyphRange));

  expect(labelText).toContain('Łódź');
  expect(GLYPH_RANGES).toEqual(expect.arrayContaining([...requiredRanges]));
});

test('every city of the picker has a label', () => {
  const labels = new Set(features.map(({ properties }) => properties.name));

  expect(listCities().filter((city) => !labels.has(city.name))).toEqual([]);
});

test('the style draws every kind of feature in the tiles', () => {
  const { layers } = buildBasemapStyle('light', { archiveUri: '', glyphDirectoryUri: '' });
  const featuresByKind = new Map(features.map((feature) => [`${feature.sourceLayer}/${feature.properties.kind}`, feature]));

  const undrawnKinds = [...featuresByKind].filter(([, feature]) => listDrawingLayerIds(layers, feature).length === 0);

  expect(undrawnKinds).toEqual([]);
});
