import {
  GeoJSONSource,
  Images,
  Layer,
  Map as MapLibreMap,
  TransformRequestManager,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, type NativeSyntheticEvent } from 'react-native';

import { buildBasemapStyle, type BasemapUris } from '@/domain/map/style/basemapStyle';
import { findPressedMachine, MARKER_HIT_SLOP } from '@/domain/map/style/markerPress';
import { buildOverlayFeatures } from '@/domain/map/style/overlayFeatures';
import { buildOverlayLayers } from '@/domain/map/style/overlayLayers';
import { OVERLAY_SOURCE_ID } from '@/domain/map/style/stylePrimitives';
import { MARKER_IMAGE_MODULES } from '@/services/map/mapAssetModules';
import { MapLibreCamera } from '@/services/map/MapLibreCamera';
import { prepareBasemapFiles } from '@/services/map/prepareBasemapFiles';
import type { MachineMapViewProps } from '@/types/services/machineMapView';

const MARKER_HITBOX = {
  top: MARKER_HIT_SLOP,
  right: MARKER_HIT_SLOP,
  bottom: MARKER_HIT_SLOP,
  left: MARKER_HIT_SLOP,
};

/**
 * The iOS view requests MapLibre's demo style before it receives ours. An unknown scheme makes that
 * request fail on the device. Android ignores this transform, but has no default style.
 */
function blockRemoteRequests(): void {
  TransformRequestManager.addUrlTransform({
    id: 'block-remote-requests',
    find: '^https?://',
    replace: 'offline://',
  });
}

export function MapLibreMapView({
  colorScheme,
  cameraTarget,
  contentInsets,
  userPosition,
  machines,
  selectedOsmId,
  onMarkerPress,
  onLoadError,
}: MachineMapViewProps) {
  const [basemapUris, setBasemapUris] = useState<BasemapUris | null>(null);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const reportLoadError = useEffectEvent(() => onLoadError());

  useEffect(() => {
    blockRemoteRequests();
    prepareBasemapFiles().then(setBasemapUris, () => reportLoadError());
  }, []);

  function selectPressedMarker({ nativeEvent }: NativeSyntheticEvent<PressEventWithFeatures>) {
    const [lon, lat] = nativeEvent.lngLat;
    const machine = findPressedMachine(machines, nativeEvent.features, { lat, lon });
    if (machine) onMarkerPress(machine.osmId);
  }

  if (basemapUris === null) return null;

  return (
    <MapLibreMap
      // A native view keeps the marker images of its first colour scheme.
      key={colorScheme}
      style={StyleSheet.absoluteFill}
      mapStyle={buildBasemapStyle(colorScheme, basemapUris)}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onDidFailLoadingMap={() => onLoadError()}
      testID="machine-map"
    >
      <MapLibreCamera
        cameraTarget={cameraTarget}
        contentInsets={contentInsets}
        isStyleLoaded={isStyleLoaded}
      />
      <Images images={MARKER_IMAGE_MODULES[colorScheme]} />
      <GeoJSONSource
        id={OVERLAY_SOURCE_ID}
        data={buildOverlayFeatures({ machines, selectedOsmId, userPosition })}
        hitbox={MARKER_HITBOX}
        onPress={selectPressedMarker}
      >
        {buildOverlayLayers(colorScheme).map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    </MapLibreMap>
  );
}
