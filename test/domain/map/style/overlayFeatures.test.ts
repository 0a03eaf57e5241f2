import { buildOverlayFeatures } from '@/domain/map/style/overlayFeatures';
import { buildOverlayLayers } from '@/domain/map/style/overlayLayers';
import { listDrawingLayerIds } from '@/test/support/listDrawingLayerIds';
import { getDistanceMeters } from '@/utils/distance';

const USER_POSITION = { lat: 52.23, lon: 21.012 };
const MACHINE = { osmId: 'node/1', kind: 'machine', lat: 52.24, lon: 21.02 };
const STORE = { osmId: 'way/1', kind: 'store', lat: 52.22, lon: 21 };

function buildFeatures(overrides) {
  return buildOverlayFeatures({
    machines: [],
    selectedOsmId: null,
    userPosition: null,
    ...overrides,
  }).features;
}

function buildUserFeatures(kind) {
  return buildFeatures({ userPosition: USER_POSITION }).filter(
    ({ properties }) => properties.kind === kind,
  );
}

test('without a user position there are only markers', () => {
  expect(buildFeatures({ machines: [MACHINE] })).toEqual([
    {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [21.02, 52.24] },
      properties: { osmId: 'node/1', kind: 'machine' },
    },
  ]);
});

test.each([
  ['a machine', MACHINE, null, ['machine-dots', 'machine-caps']],
  ['a store', STORE, MACHINE.osmId, ['stores']],
  ['the selected machine', MACHINE, MACHINE.osmId, ['selection-halo', 'selected-marker']],
  ['the selected store', STORE, STORE.osmId, ['selection-halo', 'selected-marker']],
])('%s has its own marker layers', (_, machine, selectedOsmId, expectedLayerIds) => {
  const [feature] = buildFeatures({ machines: [machine], selectedOsmId });

  expect(listDrawingLayerIds(buildOverlayLayers('light'), feature)).toEqual([
    'label-exclusions',
    ...expectedLayerIds,
  ]);
});

test('the position marker is at the user position', () => {
  expect(buildUserFeatures('user')[0].geometry.coordinates).toEqual([21.012, 52.23]);
});

test.each([
  [0, 1000],
  [1, 2000],
  [2, 5000],
])('ring %i is within 2 m of a circle of %i m', (ringIndex, radiusMeters) => {
  const [vertices] = buildUserFeatures('ring')[ringIndex].geometry.coordinates;
  const errorsMeters = vertices.map(([lon, lat]) =>
    Math.abs(getDistanceMeters(USER_POSITION, { lat, lon }) - radiusMeters),
  );

  expect(Math.max(...errorsMeters)).toBeLessThan(2);
});

test('a ring is closed, as GeoJSON requires', () => {
  const [vertices] = buildUserFeatures('ring')[0].geometry.coordinates;

  expect(vertices.at(-1)).toEqual(vertices[0]);
});

test.each([1, 2, 5])('the %i km ring has a drawn label', (radiusKilometers) => {
  const label = buildFeatures({ userPosition: USER_POSITION }).find(
    ({ properties }) => properties.label === `${radiusKilometers} km`,
  );

  expect(listDrawingLayerIds(buildOverlayLayers('light'), label)).toEqual([
    `ring-label-${radiusKilometers}`,
  ]);
});
