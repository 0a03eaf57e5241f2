import cityData from '@/constants/cityData.json';
import type { Coordinates } from '@/types/coordinates';

export interface City extends Coordinates {
  name: string;
  /** Polish name of the voivodeship, in lowercase: "mazowieckie". */
  region: string;
}

let cachedCities: readonly City[] | undefined;

function parseCityRow(row: string): City {
  const [name = '', lat, lon, regionIndex] = row.split(',');
  const region = cityData.regions[Number(regionIndex)] ?? '';
  return { name, lat: Number(lat), lon: Number(lon), region };
}

/** Returns the Polish towns, largest first. `npm run build:map` generates the data from GeoNames. */
export function listCities(): readonly City[] {
  cachedCities ??= decodeURIComponent(cityData.rows).split(';').map(parseCityRow);
  return cachedCities;
}
