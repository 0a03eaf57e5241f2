import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const MINUTE_MS = 60_000;

/** The current time, updated at the start of each minute while the screen is focused. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());

  useFocusEffect(
    useCallback(() => {
      let minuteTimer: ReturnType<typeof setTimeout> | undefined;
      function updateTime() {
        setNow(new Date());
        minuteTimer = setTimeout(updateTime, MINUTE_MS - (Date.now() % MINUTE_MS));
      }
      updateTime();
      return () => clearTimeout(minuteTimer);
    }, []),
  );

  return now;
}
