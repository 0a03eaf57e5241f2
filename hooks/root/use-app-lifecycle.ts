import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { resumeApp, setToday } from '@/store/actions';
import { loadStoredState } from '@/store/persistence/loadStoredState';
import { getCalendarDate } from '@/utils/calendarDate';

/** Reports launch, resume and midnight to the store. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { photoReader } = useServices();

  useEffect(() => {
    void dispatch(loadStoredState());
    // A kill during Photo read leaves its photo in the cache. The next launch retries a failure.
    photoReader.deleteTemporaryPhotos().catch(() => undefined);
  }, [dispatch, photoReader]);

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function restartMidnightTimer() {
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(() => {
        dispatch(setToday(getCalendarDate(new Date())));
        restartMidnightTimer();
      }, startOfTomorrow().getTime() - Date.now());
    }

    restartMidnightTimer();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      dispatch(resumeApp());
      // Timers are suspended in the background, and the time zone can change there.
      restartMidnightTimer();
    });

    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [dispatch]);
}
