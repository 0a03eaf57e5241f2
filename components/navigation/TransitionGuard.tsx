import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// Longer than the interval between the two taps of a double tap.
const GUARD_DURATION_MS = 350;

/**
 * Absorbs touches right after it mounts. The second tap of a double tap would otherwise reach the
 * control at the same position on the next screen, such as "Redeemed?" under "Show at till".
 */
export function TransitionGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} testID="transition-guard" />;
}
