import { listCities } from '@/constants/cities';
import cityData from '@/constants/cityData.json';
import { buildCityData } from '@/scripts/map/buildCityData';
import { isInsideBounds, POLAND_BOUNDS } from '@/scripts/map/geometry';
import { readPlaces } from '@/scripts/map/readPlaces';

const cityNames = listCities().map((city) => city.name);

test('starts with the largest city', () => {
  expect(listCities()[0]).toEqual({
    name: 'Warszawa',
    lat: 52.23,
    lon: 21.012,
    region: 'mazowieckie',
  });
});

test.each(['Łódź', 'Bielsko-Biała', 'Jastrzębie-Zdrój', 'Hel'])('spells %s in Polish', (name) => {
  expect(cityNames).toContain(name);
});

test.each(['Mokotów', 'Fordon', 'Krzyki'])('omits the district %s', (name) => {
  expect(cityNames).not.toContain(name);
});

test('covers all 16 voivodeships', () => {
  expect(new Set(listCities().map((city) => city.region)).size).toBe(16);
});

test('the name and the region identify a city', () => {
  const labels = listCities().map(({ name, region }) => `${name}, ${region}`);

  expect(new Set(labels).size).toBe(labels.length);
});

test('every city lies within the bounds of Poland', () => {
  expect(listCities().filter(({ lat, lon }) => !isInsideBounds([lon, lat], POLAND_BOUNDS))).toEqual(
    [],
  );
});

test('the rows are at most 50,000 ASCII characters', () => {
  expect(cityData.rows).toMatch(/^[ -~]{1,50000}$/);
});

test('the committed data equals the output of the generator', () => {
  expect(JSON.parse(buildCityData(readPlaces()))).toEqual(cityData);
});
