import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/hooks/use-store';
import { resumeApp, setToday } from '@/store/actions';
import { loadStoredState } from '@/store/persistence/loadStoredState';
import { getCalendarDate } from '@/utils/calendarDate';

/** Reports launch, resume and midnight to the store. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(loadStoredState());
  }, [dispatch]);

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
