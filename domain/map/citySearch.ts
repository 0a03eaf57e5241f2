import { listCities, type City } from '@/constants/cities';
import { isBeyondRefreshDistance } from '@/domain/map/cachePolicy';
import type { Coordinates } from '@/types/coordinates';
import { sortByDistance } from '@/utils/distance';
import { foldText } from '@/utils/text';

let searchIndex: { city: City; searchKey: string }[] | undefined;

function getSearchKey(text: string): string {
  return foldText(text)
    .replace(/[\s.,–-]+/g, ' ')
    .trim();
}

/** Ignores case and diacritics. Exact names come first, then prefixes, each largest city first. */
export function searchCities(searchText: string, maxResultCount: number): City[] {
  const queryKey = getSearchKey(searchText);
  if (queryKey === '') return listCities().slice(0, maxResultCount);

  searchIndex ??= listCities().map((city) => ({ city, searchKey: getSearchKey(city.name) }));
  const matches = searchIndex.filter(({ searchKey }) => searchKey.includes(queryKey));
  const rankedMatches = new Set([
    ...matches.filter(({ searchKey }) => searchKey === queryKey),
    ...matches.filter(({ searchKey }) => searchKey.startsWith(queryKey)),
    ...matches,
  ]);
  return [...rankedMatches].slice(0, maxResultCount).map(({ city }) => city);
}

/** The city whose centre is nearest to `center`, within 1 km. */
export function findCityAt(center: Coordinates): City | undefined {
  const nearbyCities = listCities().filter((city) => !isBeyondRefreshDistance(city, center));
  return sortByDistance(nearbyCities, center)[0];
}
