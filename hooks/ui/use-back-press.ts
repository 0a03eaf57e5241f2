import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles the Android Back button in place of the navigator while `isEnabled` is true. */
export function useBackPress(onBackPress: () => void, isEnabled = true): void {
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
