import type { Place } from '@/scripts/map/readPlaces';

const MIN_POPULATION = 2000;

/** Hermes stores a string at one byte per character only when all of its characters are ASCII. */
function escapeNonAscii(text: string): string {
  return text.replace(/[^ -~]/g, encodeURIComponent);
}

/** Returns the content of `constants/cityData.json`, which `constants/cities.ts` parses. */
export function buildCityData(places: readonly Place[]): string {
  const cities = places.filter((place) => !place.isDistrict && place.population >= MIN_POPULATION);
  // The picker shows only the name and the region, so it could not distinguish such duplicates.
  const distinctCities = cities.filter(
    (city) =>
      cities.find(({ name, region }) => name === city.name && region === city.region) === city,
  );
  const regions = [...new Set(cities.map((city) => city.region))];
  const rows = distinctCities.map(({ name, lat, lon, region }) =>
    [name, lat.toFixed(3), lon.toFixed(3), regions.indexOf(region)].join(','),
  );
  return `${JSON.stringify({ regions, rows: escapeNonAscii(rows.join(';')) }, null, 2)}\n`;
}
