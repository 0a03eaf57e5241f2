import { Component, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { SPACING } from '@/constants/layout';
import { useMapLayout } from '@/hooks/map/use-map-layout';
import { ColorSchemeContext } from '@/hooks/ui/use-palette';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { selectUserPosition } from '@/store/machines/searchSelectors';
import type { MachineMapViewProps } from '@/types/services/machineMapView';

type MapCanvasProps = Pick<
  MachineMapViewProps,
  'cameraTarget' | 'contentInsets' | 'machines' | 'selectedOsmId' | 'onMarkerPress'
>;

class MapErrorBoundary extends Component<{ onError: () => void; children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    return this.state.hasError ? null : this.props.children;
  }
}

/** The map view, or a notice when it fails to load or throws. The list works in both cases. */
export function MapCanvas(viewProps: MapCanvasProps) {
  const { t } = useTranslation();
  const { MachineMapView } = useServices();
  const { sheetInsets } = useMapLayout();
  const colorScheme = use(ColorSchemeContext);
  const userPosition = useAppSelector(selectUserPosition);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View
        style={[
          styles.failureArea,
          { top: sheetInsets.top, bottom: viewProps.contentInsets.bottom },
        ]}
      >
        <NoticeBox
          tone="neutral"
          icon="layers-clear"
          message={t('map.viewFailure')}
          action={{ label: t('common.retryShort'), onPress: () => setHasFailed(false) }}
        />
      </View>
    );
  }

  return (
    <MapErrorBoundary onError={() => setHasFailed(true)}>
      <MachineMapView
        {...viewProps}
        colorScheme={colorScheme}
        userPosition={userPosition}
        onLoadError={() => setHasFailed(true)}
      />
    </MapErrorBoundary>
  );
}

const styles = StyleSheet.create({
  failureArea: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    justifyContent: 'center',
  },
});
