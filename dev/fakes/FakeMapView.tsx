import { StyleSheet, View } from 'react-native';

import type { MachineMapViewProps } from '@/types/services/machineMapView';

/** Draws nothing. The host view carries the props, so tests can read them and fire the events. */
export function FakeMapView(props: MachineMapViewProps) {
  return <View {...props} style={StyleSheet.absoluteFill} testID="machine-map" />;
}
