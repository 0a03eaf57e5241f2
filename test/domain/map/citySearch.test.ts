import { roundCoordinates } from '@/domain/map/cachePolicy';
import { findCityAt, searchCities } from '@/domain/map/citySearch';

test.each([
  ['lodz', 'Łódź'],
  [' ŁÓDŹ ', 'Łódź'],
  ['krak', 'Kraków'],
  ['bielsko biala', 'Bielsko-Biała'],
  ['Bielsko - Biała', 'Bielsko-Biała'],
  ['sacz', 'Nowy Sącz'],
])('finds %j as %s', (searchText, expectedName) => {
  expect(searchCities(searchText, 8)[0].name).toBe(expectedName);
});

test('ranks an exact name above a larger city that starts with it', () => {
  expect(searchCities('kolo', 2).map(({ name }) => name)).toEqual(['Koło', 'Kołobrzeg']);
});

test('offers the largest cities before anything is typed', () => {
  expect(searchCities('', 1).map(({ name }) => name)).toEqual(['Warszawa']);
});

test('treats pattern syntax as text', () => {
  expect(searchCities('(a*', 8)).toEqual([]);
});

test('names a city from its rounded centre', () => {
  const [city] = searchCities('zakopane', 1);

  expect(findCityAt(roundCoordinates(city))).toBe(city);
});

test('names no city for a point outside Poland', () => {
  expect(findCityAt({ lat: 48.857, lon: 2.352 })).toBeUndefined();
});
