import { formatMeters, getDistanceMeters, sortByDistance } from '@/utils/distance';
import { FORMATTERS } from '@/utils/formatters';

const KRAKOW = { lat: 50.0614, lon: 19.9366 };
const WARSAW = { lat: 52.2297, lon: 21.0122 };
const GDANSK = { lat: 54.352, lon: 18.6466 };

test('measures one degree of latitude as 111.195 km', () => {
  expect(getDistanceMeters({ lat: 50, lon: 20 }, { lat: 51, lon: 20 })).toBeCloseTo(111_195, 0);
});

test('measures one degree of longitude at 60° as half of that at the equator', () => {
  expect(getDistanceMeters({ lat: 60, lon: 20 }, { lat: 60, lon: 21 })).toBeCloseTo(55_597, -1);
});

test('sorts points nearest first', () => {
  expect(sortByDistance([GDANSK, KRAKOW, WARSAW], KRAKOW)).toEqual([KRAKOW, WARSAW, GDANSK]);
});

test.each([
  [847, '850\u00A0m'],
  [994, '990\u00A0m'],
  [995, '1,0\u00A0km'],
  [1240, '1,2\u00A0km'],
  [9960, '10\u00A0km'],
  [252_460, '252\u00A0km'],
])('formats %i m as %s', (distanceMeters, expectedText) => {
  expect(formatMeters(distanceMeters, FORMATTERS.pl)).toBe(expectedText);
});
