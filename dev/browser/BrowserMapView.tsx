import type { GeoJSONSource, Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { CAMERA_ANIMATION_MS, getCameraFit } from '@/domain/map/style/mapCamera';
import { findPressedMachine, MARKER_HIT_SLOP } from '@/domain/map/style/markerPress';
import { buildOverlayFeatures } from '@/domain/map/style/overlayFeatures';
import { OVERLAY_SOURCE_ID } from '@/domain/map/style/stylePrimitives';
import type { MachineMapViewProps, MapCameraTarget } from '@/types/services/machineMapView';

function MapCanvas({
  colorScheme,
  cameraTarget,
  contentInsets,
  userPosition,
  machines,
  selectedOsmId,
  onMarkerPress,
  onLoadError,
}: MachineMapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const [isRendering, setIsRendering] = useState(true);

  const selectPressedMarker = useEffectEvent(({ target, point, lngLat }: MapMouseEvent) => {
    const hitFeatures = target.queryRenderedFeatures([
      [point.x - MARKER_HIT_SLOP, point.y - MARKER_HIT_SLOP],
      [point.x + MARKER_HIT_SLOP, point.y + MARKER_HIT_SLOP],
    ]);
    const machine = findPressedMachine(machines, hitFeatures, { lat: lngLat.lat, lon: lngLat.lng });
    if (machine) onMarkerPress(machine.osmId);
  });

  const mountMap = useEffectEvent(async (container: HTMLElement) => {
    try {
      // The dynamic import keeps maplibre-gl out of the bundle that every page load downloads.
      const { createBrowserMap } = await import('./map/createBrowserMap');
      const cameraFit = getCameraFit(cameraTarget, contentInsets);
      const createdMap = await createBrowserMap(container, colorScheme, cameraFit);
      createdMap.on('click', (event) => selectPressedMarker(event));
      createdMap.on('render', () => setIsRendering(true));
      createdMap.on('idle', () => setIsRendering(false));
      setMap(createdMap);
      return createdMap;
    } catch (error) {
      console.warn('The browser map failed to load', error);
      onLoadError();
    }
  });

  const moveCamera = useEffectEvent((loadedMap: MapLibreMap, target: MapCameraTarget) => {
    const { bounds, padding } = getCameraFit(target, contentInsets);
    loadedMap.fitBounds(bounds, { padding, duration: CAMERA_ANIMATION_MS, linear: true });
  });

  useEffect(() => {
    if (containerRef.current === null) return;
    const mapPromise = mountMap(containerRef.current);
    return () => void mapPromise.then((mountedMap) => mountedMap?.remove());
  }, []);

  useEffect(() => {
    if (map) moveCamera(map, cameraTarget);
  }, [map, cameraTarget]);

  useEffect(() => {
    const features = buildOverlayFeatures({ machines, selectedOsmId, userPosition });
    map?.getSource<GeoJSONSource>(OVERLAY_SOURCE_ID)?.setData(features);
  }, [map, machines, selectedOsmId, userPosition]);

  return (
    <div
      ref={containerRef}
      aria-busy={isRendering}
      data-testid="machine-map"
      style={CONTAINER_STYLE}
    />
  );
}

/** Draws the style and the assets of the native view with maplibre-gl. */
export function BrowserMapView(props: MachineMapViewProps) {
  return <MapCanvas key={props.colorScheme} {...props} />;
}

const CONTAINER_STYLE = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  touchAction: 'none',
} as const;
