import { roundCoordinates } from '@/domain/map/cachePolicy';
import {
  preferCity,
  preferUserPosition,
  setUserLocation,
  startLocating,
  type UserLocation,
} from '@/store/machines/machinesSlice';
import { selectUserPosition } from '@/store/machines/searchSelectors';
import { updateSettings } from '@/store/settingsSlice';
import type { AppThunk } from '@/store/storeTypes';
import type { Coordinates } from '@/types/coordinates';

/** Reads the location without showing the system prompt. */
export function refreshUserLocation(): AppThunk<Promise<UserLocation>> {
  return async (dispatch, _getState, { locationSource }) => {
    dispatch(startLocating());
    const status = await locationSource.getPermissionStatus();
    const location = status === 'granted' ? await locationSource.getPosition() : { status };
    dispatch(setUserLocation(location));
    return location;
  };
}

/** Moves the search to the user's position, after the system prompt where one is possible. */
export function requestUserLocation(): AppThunk<Promise<UserLocation>> {
  return async (dispatch, _getState, { locationSource }) => {
    await locationSource.requestPermission();
    dispatch(preferUserPosition());
    return dispatch(refreshUserLocation());
  };
}

/** Updates a position that is in use. A lost signal keeps the previous position. */
export function pollUserPosition(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { locationSource }) => {
    if (!selectUserPosition(getState())) return;
    const location = await locationSource.getPosition();
    if (location.status === 'found') dispatch(setUserLocation(location));
  };
}

export function chooseCity(cityCenter: Coordinates): AppThunk {
  return (dispatch) => {
    dispatch(updateSettings({ lastMapCenter: roundCoordinates(cityCenter) }));
    dispatch(preferCity());
  };
}
