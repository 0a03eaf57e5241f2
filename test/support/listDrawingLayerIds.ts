import { featureFilter } from '@maplibre/maplibre-gl-style-spec';

/** Returns the ids of the style layers whose source layer and filter select `feature`. */
export function listDrawingLayerIds(layers, feature) {
  return layers
    .filter((layer) => layer['source-layer'] === feature.sourceLayer)
    .filter((layer) => featureFilter(layer.filter, layer.id).filter({ zoom: 0 }, feature))
    .map((layer) => layer.id);
}
