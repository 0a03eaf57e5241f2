import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '@/hooks/use-store';
import type { RootState } from '@/store/storeTypes';

/** Keeps the last value while the screen is hidden, so that nothing derived from it is recomputed. */
export function useSelectorWhileFocused<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
