import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/hooks/use-store';
import { pollUserPosition, refreshUserLocation } from '@/store/machines/locationThunks';
import { setTabVisibility } from '@/store/machines/machinesSlice';

const POSITION_POLL_INTERVAL_MS = 60_000;

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppVisible(): boolean {
  return AppState.currentState !== 'background';
}

/** Reads the location while the Map tab is visible. Each location can start a machine query. */
export function useMapLifecycle(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isTabVisible = useSyncExternalStore(subscribeToAppState, isAppVisible) && isFocused;

  useEffect(() => {
    if (!isTabVisible) return;
    dispatch(setTabVisibility(true));
    void dispatch(refreshUserLocation());
    const pollTimer = setInterval(() => dispatch(pollUserPosition()), POSITION_POLL_INTERVAL_MS);
    return () => {
      clearInterval(pollTimer);
      dispatch(setTabVisibility(false));
    };
  }, [dispatch, isTabVisible]);
}
