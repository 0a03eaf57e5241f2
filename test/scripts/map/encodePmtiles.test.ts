import { encodePmtiles } from '@/scripts/map/encodePmtiles';
import { openPmtiles } from '@/test/support/openPmtiles';

const TILES = [
  { zoom: 9, x: 285, y: 168, data: Buffer.from('Warszawa') },
  { zoom: 4, x: 8, y: 5, data: Buffer.from('Polska') },
  { zoom: 9, x: 284, y: 173, data: Buffer.from('Kraków') },
];

const archive = openPmtiles(
  encodePmtiles({
    tiles: TILES,
    bounds: { west: -22, south: 49, east: 24.15, north: 54.84 },
    metadata: { name: 'Test' },
  }),
);

test.each(TILES)('the pmtiles package reads tile $zoom/$x/$y', async ({ zoom, x, y, data }) => {
  const tile = await archive.getZxy(zoom, x, y);

  expect(Buffer.from(tile.data)).toEqual(data);
});

test('a tile that was not encoded is absent', async () => {
  expect(await archive.getZxy(9, 285, 169)).toBeUndefined();
});

test('the header states the zoom range and the bounds', async () => {
  expect(await archive.getHeader()).toMatchObject({
    minZoom: 4,
    maxZoom: 9,
    minLon: -22,
    minLat: 49,
    maxLon: 24.15,
    maxLat: 54.84,
  });
});

test('the metadata is stored as JSON', async () => {
  expect(await archive.getMetadata()).toEqual({ name: 'Test' });
});
