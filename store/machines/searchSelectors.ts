import type { RootState } from '@/store/storeTypes';
import type { Coordinates } from '@/types/coordinates';

/** A city remembered from an earlier launch applies only once the location is known to be missing. */
export function selectCityCenter({ machines, settings }: RootState): Coordinates | null {
  const { location, isCityPreferred } = machines;
  const isLocationMissing = location.status !== 'found' && location.status !== 'pending';
  return isCityPreferred || isLocationMissing ? settings.lastMapCenter : null;
}

/** Null while the search is around a chosen city, which hides distances. */
export function selectUserPosition(state: RootState): Coordinates | null {
  const { location } = state.machines;
  return location.status === 'found' && !selectCityCenter(state) ? location.position : null;
}

export function selectSearchCenter(state: RootState): Coordinates | null {
  return selectUserPosition(state) ?? selectCityCenter(state);
}
