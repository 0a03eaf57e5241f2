import { StyleSheet, View } from 'react-native';

import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { SPACING } from '@/constants/layout';
import type { MachineMapViewProps } from '@/types/services/machineMapView';

/** Draws no map. The host view carries the props, so tests can read them and fire the events. */
export function FakeMapView(props: MachineMapViewProps) {
  return (
    <View {...props} style={[styles.root, props.contentInsets]} testID="machine-map">
      <NoticeBox tone="neutral" message="The map needs a native build. Expo Go has no MapLibre." />
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
    padding: SPACING.lg,
  },
});
