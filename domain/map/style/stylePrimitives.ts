import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

/** `beforeId` inserts the layer below that basemap layer instead of on top of the map. */
export type OverlayLayer = LayerSpecification & { beforeId?: string };

export const LOWEST_LABEL_LAYER_ID = 'road-labels';
export const LOWEST_LANDCOVER_LAYER_ID = 'urban-areas';

export const BASEMAP_SOURCE_ID = 'basemap';
export const OVERLAY_SOURCE_ID = 'overlay';

/** Below this zoom the search area is about 50 dp wide, and its details would merge. */
export const MIN_DETAIL_ZOOM = 8;

export function selectBasemapLayer(sourceLayer: string) {
  return { source: BASEMAP_SOURCE_ID, 'source-layer': sourceLayer };
}

export function matchKinds(...kinds: string[]): ExpressionSpecification {
  return ['any', ...kinds.map((kind): ExpressionSpecification => ['==', ['get', 'kind'], kind])];
}

export function selectOverlayKinds(...kinds: string[]) {
  return { source: OVERLAY_SOURCE_ID, filter: matchKinds(...kinds) };
}

type ZoomStop = [zoom: number, value: number | string | ExpressionSpecification];

export function interpolateByZoom(...stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}
