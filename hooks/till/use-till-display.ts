import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/use-services';

/** Keeps the focused screen awake and, until `toggleBrightness` is called, at maximum brightness. */
export function useTillDisplay() {
  const { display } = useServices();
  const isFocused = useIsFocused();
  const [isBrightnessMaximized, setIsBrightnessMaximized] = useState(true);

  useEffect(() => {
    if (!isFocused) return undefined;
    void display.setKeepAwake(true);
    return () => void display.setKeepAwake(false);
  }, [display, isFocused]);

  useEffect(() => {
    if (!isFocused || !isBrightnessMaximized) return undefined;
    void display.maximizeBrightness();
    // iOS ignores a brightness change in the background, so `inactive` must already restore it.
    const subscription = AppState.addEventListener('change', (appState) => {
      void (appState === 'active' ? display.maximizeBrightness() : display.restoreBrightness());
    });
    return () => {
      subscription.remove();
      void display.restoreBrightness();
    };
  }, [display, isFocused, isBrightnessMaximized]);

  return {
    isBrightnessMaximized,
    toggleBrightness: () => setIsBrightnessMaximized(!isBrightnessMaximized),
  };
}
