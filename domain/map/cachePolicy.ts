import { COORDINATE_DECIMAL_COUNT, SEARCH_RADIUS_METERS } from '@/constants/machineSearch';
import type { Coordinates } from '@/types/coordinates';
import type { MachineCache } from '@/types/machine';
import { getDistanceMeters } from '@/utils/distance';

const REFRESH_DISTANCE_METERS = 1000;
const MAX_CACHE_AGE_MS = 24 * 60 * 60 * 1000;

export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lon: Number(lon.toFixed(COORDINATE_DECIMAL_COUNT)),
  };
}

export function isBeyondRefreshDistance(start: Coordinates, end: Coordinates): boolean {
  return getDistanceMeters(start, end) > REFRESH_DISTANCE_METERS;
}

export function isRefreshRequired(
  cache: MachineCache | null,
  center: Coordinates,
  now: Date,
): boolean {
  if (!cache || isBeyondRefreshDistance(cache.center, center)) return true;
  // The age is negative after the clock was set back.
  const ageMs = now.getTime() - Date.parse(cache.fetchedAt);
  return ageMs < 0 || ageMs > MAX_CACHE_AGE_MS;
}

export function isOutsideCachedArea(cache: MachineCache, center: Coordinates): boolean {
  return getDistanceMeters(cache.center, center) > SEARCH_RADIUS_METERS;
}
