import { Map as MapLibreMap, type StyleSpecification } from 'maplibre-gl';

import type { ColorScheme } from '@/constants/palettes';
import { loadMarkerImages, registerBasemapProtocols } from '@/dev/browser/map/browserMapAssets';
import { buildBasemapStyle } from '@/domain/map/style/basemapStyle';
import { MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM, type CameraFit } from '@/domain/map/style/mapCamera';
import { buildOverlayLayers } from '@/domain/map/style/overlayLayers';
import { OVERLAY_SOURCE_ID } from '@/domain/map/style/stylePrimitives';

/** Resolves once the style has loaded. The overlay source starts empty. */
export async function createBrowserMap(
  container: HTMLElement,
  colorScheme: ColorScheme,
  { bounds, padding }: CameraFit,
): Promise<MapLibreMap> {
  const [basemapUris, markerImages] = await Promise.all([
    registerBasemapProtocols(),
    loadMarkerImages(colorScheme),
  ]);
  const style = buildBasemapStyle(colorScheme, basemapUris);
  style.sources[OVERLAY_SOURCE_ID] = {
    type: 'geojson',
    data: { type: 'FeatureCollection', features: [] },
  };
  for (const { beforeId, ...layer } of buildOverlayLayers(colorScheme)) {
    const index = beforeId
      ? style.layers.findIndex(({ id }) => id === beforeId)
      : style.layers.length;
    style.layers.splice(index, 0, layer);
  }

  const map = new MapLibreMap({
    container,
    // maplibre-gl declares its types with an older release of the style specification.
    style: style as StyleSpecification,
    bounds,
    fitBoundsOptions: { padding },
    minZoom: MIN_CAMERA_ZOOM,
    maxZoom: MAX_CAMERA_ZOOM,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    // With software WebGL, label fading can keep the map rendering indefinitely.
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  await map.once('style.load');
  for (const { imageId, bitmap } of markerImages) map.addImage(imageId, bitmap);
  return map;
}
