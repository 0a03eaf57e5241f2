import { useEffect, useRef } from 'react';

import { useStackNavigation } from '@/hooks/use-stack-navigation';

const GUARD_DURATION_MS = 400;

/**
 * Returns `action` wrapped so that it is ignored while the screen slides in. The second tap of a
 * double tap on the previous screen would otherwise reach the control at the same position.
 */
export function useOpeningGuard(action: () => void): () => void {
  const navigation = useStackNavigation();
  const guardEndTimeRef = useRef(0);

  useEffect(
    () =>
      navigation.addListener('transitionStart', () => {
        guardEndTimeRef.current = performance.now() + GUARD_DURATION_MS;
      }),
    [navigation],
  );

  return () => {
    if (performance.now() >= guardEndTimeRef.current) action();
  };
}
