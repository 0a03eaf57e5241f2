import { Camera, type CameraRef } from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import {
  CAMERA_ANIMATION_MS,
  getCameraFit,
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
} from '@/domain/map/style/mapCamera';
import type { MachineMapViewProps, MapCameraTarget } from '@/types/services/machineMapView';

interface MapLibreCameraProps extends Pick<MachineMapViewProps, 'cameraTarget' | 'contentInsets'> {
  /** The native camera discards commands until the style has loaded. */
  isStyleLoaded: boolean;
}

export function MapLibreCamera({
  cameraTarget,
  contentInsets,
  isStyleLoaded,
}: MapLibreCameraProps) {
  const cameraRef = useRef<CameraRef>(null);
  const isMotionReduced = useReducedMotion();

  // The `bounds` prop is compared by value, so it could not return to the same target after a pan.
  const moveCamera = useEffectEvent((target: MapCameraTarget) => {
    const { bounds, padding } = getCameraFit(target, contentInsets);
    const duration = isMotionReduced ? 0 : CAMERA_ANIMATION_MS;
    cameraRef.current?.fitBounds(bounds, { padding, duration, easing: 'ease' });
  });

  useEffect(() => {
    if (isStyleLoaded) moveCamera(cameraTarget);
  }, [cameraTarget, isStyleLoaded]);

  return (
    <Camera
      ref={cameraRef}
      initialViewState={getCameraFit(cameraTarget, contentInsets)}
      minZoom={MIN_CAMERA_ZOOM}
      maxZoom={MAX_CAMERA_ZOOM}
    />
  );
}
