import { createSelector } from '@reduxjs/toolkit';

import { getStoreKey } from '@/domain/coupon/couponIdentity';
import { isBeyondRefreshDistance, isOutsideCachedArea } from '@/domain/map/cachePolicy';
import { findCityAt } from '@/domain/map/citySearch';
import { selectActiveCoupons } from '@/store/coupons/couponSelectors';
import type { MissingLocationStatus } from '@/store/machines/machinesSlice';
import { selectCityCenter, selectSearchCenter } from '@/store/machines/searchSelectors';
import type { RootState } from '@/store/storeTypes';
import type { Coordinates } from '@/types/coordinates';
import type { MachineCache } from '@/types/machine';
import type { MachineQueryFailure } from '@/types/services/machineSource';
import { sortByDistance } from '@/utils/distance';

/** A reason why the list is not shown. */
export type NoResultsStatus = MissingLocationStatus | MachineQueryFailure | 'loading' | 'empty';

export function selectMapStatus(state: RootState): NoResultsStatus | 'results' {
  const { cache, isCacheLoaded, isLocating, location, queryFailure } = state.machines;
  const searchCenter = selectSearchCenter(state);
  const hasMachines = cache !== null && cache.machines.length > 0;

  if (searchCenter) {
    if (hasMachines && (queryFailure || !isOutsideCachedArea(cache, searchCenter))) {
      return 'results';
    }
    if (queryFailure) return queryFailure;
    return cache && !isBeyondRefreshDistance(cache.center, searchCenter) ? 'empty' : 'loading';
  }

  if (!isCacheLoaded || location.status === 'found') return 'pending';
  if (hasMachines && location.status !== 'undetermined') return 'results';
  return isLocating ? 'pending' : location.status;
}

/** Why the listed results may not describe the user's surroundings now. */
export function selectResultsWarning(
  state: RootState,
): 'noLocation' | 'otherArea' | 'outdated' | null {
  const { cache, queryFailure } = state.machines;
  const searchCenter = selectSearchCenter(state);
  if (!searchCenter) return 'noLocation';
  if (!cache || !queryFailure) return null;
  return isOutsideCachedArea(cache, searchCenter) ? 'otherArea' : 'outdated';
}

function selectVisibleCache(state: RootState): MachineCache | null {
  return selectMapStatus(state) === 'results' ? state.machines.cache : null;
}

/** Without a position or a city, the map shows the area of the cached results. */
export function selectAreaCenter(state: RootState): Coordinates | null {
  return selectSearchCenter(state) ?? selectVisibleCache(state)?.center ?? null;
}

export const selectSortedMachines = createSelector(
  [selectVisibleCache, selectAreaCenter],
  (cache, areaCenter) => (cache && areaCenter ? sortByDistance(cache.machines, areaCenter) : []),
);

export const selectConfirmedMachines = createSelector([selectSortedMachines], (machines) =>
  machines.filter((machine) => machine.kind === 'machine'),
);

export const selectCityName = createSelector([selectCityCenter], (cityCenter) =>
  cityCenter ? findCityAt(cityCenter)?.name : undefined,
);

export const selectActiveGroszeByStoreKey = createSelector([selectActiveCoupons], (coupons) => {
  const groszeByStoreKey = new Map<string, number>();
  for (const coupon of coupons) {
    const storeKey = getStoreKey(coupon);
    groszeByStoreKey.set(storeKey, (groszeByStoreKey.get(storeKey) ?? 0) + coupon.amountGrosze);
  }
  return groszeByStoreKey;
});
