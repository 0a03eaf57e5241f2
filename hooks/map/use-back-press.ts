import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles the Android Back button while `isEnabled` is true and the screen is focused. */
export function useBackPress(isEnabled: boolean, onBackPress: () => void): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
