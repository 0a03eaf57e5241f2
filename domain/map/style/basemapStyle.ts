import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { MAP_COLORS } from '@/constants/mapColors';
import type { ColorScheme } from '@/constants/palettes';
import { buildLabelLayers } from '@/domain/map/style/labelLayers';
import { BASEMAP_SOURCE_ID } from '@/domain/map/style/stylePrimitives';
import { buildAreaLayers, buildLineLayers } from '@/domain/map/style/terrainLayers';

export interface BasemapUris {
  archiveUri: string;
  /** Contains `{fontstack}/{range}.pbf` and ends with a slash. */
  glyphDirectoryUri: string;
}

/** The style draws the bundled overview and any archive with the Protomaps v4 schema. */
export function buildBasemapStyle(
  colorScheme: ColorScheme,
  { archiveUri, glyphDirectoryUri }: BasemapUris,
): StyleSpecification {
  const colors = MAP_COLORS[colorScheme];
  return {
    version: 8,
    glyphs: `${glyphDirectoryUri}{fontstack}/{range}.pbf`,
    sources: { [BASEMAP_SOURCE_ID]: { type: 'vector', url: `pmtiles://${archiveUri}` } },
    layers: [...buildAreaLayers(colors), ...buildLineLayers(colors), ...buildLabelLayers(colors)],
  };
}
