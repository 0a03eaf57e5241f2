import { isOutsideCachedArea, isRefreshRequired } from '@/domain/map/cachePolicy';

const METERS_PER_DEGREE = 111_195;
const CACHE = { center: { lat: 50, lon: 20 }, fetchedAt: '2027-01-09T11:00:00.000Z', machines: [] };

function moveNorth(distanceMeters) {
  return { lat: 50 + distanceMeters / METERS_PER_DEGREE, lon: 20 };
}

test.each([
  [999, false],
  [1001, true],
])('after moving %i m, isRefreshRequired is %s', (distanceMeters, expected) => {
  const now = new Date(CACHE.fetchedAt);

  expect(isRefreshRequired(CACHE, moveNorth(distanceMeters), now)).toBe(expected);
});

test.each([
  ['exactly 24 hours old', false, '2027-01-10T11:00:00.000Z'],
  ['older than 24 hours', true, '2027-01-10T11:00:00.001Z'],
  ['dated in the future', true, '2027-01-08T11:00:00.000Z'],
])('for a cache %s, isRefreshRequired is %s', (_, expected, timestamp) => {
  expect(isRefreshRequired(CACHE, CACHE.center, new Date(timestamp))).toBe(expected);
});

test.each([
  [4999, false],
  [5001, true],
])('after moving %i m, isOutsideCachedArea is %s', (distanceMeters, expected) => {
  expect(isOutsideCachedArea(CACHE, moveNorth(distanceMeters))).toBe(expected);
});
