import { Asset } from 'expo-asset';
import { addProtocol } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';

import type { ColorScheme } from '@/constants/palettes';
import type { BasemapUris } from '@/domain/map/style/basemapStyle';
import { GLYPH_RANGES } from '@/domain/map/style/mapAssets';
import {
  ARCHIVE_MODULE,
  GLYPH_MODULES,
  MARKER_IMAGE_MODULES,
} from '@/services/map/mapAssetModules';

const ARCHIVE_NAME = 'poland.pmtiles';

async function fetchAsset(assetModule: number): Promise<Blob> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
}

async function fetchGlyphs({ url }: { url: string }) {
  const range = GLYPH_RANGES.find((candidate) => url.endsWith(`/${candidate}.pbf`));
  if (range === undefined) throw new Error(`No bundled glyph range matches ${url}`);
  return { data: await (await fetchAsset(GLYPH_MODULES[range])).arrayBuffer() };
}

export async function registerBasemapProtocols(): Promise<BasemapUris> {
  // Metro does not serve byte ranges, so the archive is read from memory.
  const archiveFile = new File([await fetchAsset(ARCHIVE_MODULE)], ARCHIVE_NAME);
  const protocol = new Protocol();
  protocol.add(new PMTiles(new FileSource(archiveFile)));
  addProtocol('pmtiles', protocol.tile);
  addProtocol('glyphs', fetchGlyphs);
  return { archiveUri: ARCHIVE_NAME, glyphDirectoryUri: 'glyphs://' };
}

export function loadMarkerImages(colorScheme: ColorScheme) {
  return Promise.all(
    Object.entries(MARKER_IMAGE_MODULES[colorScheme]).map(async ([imageId, assetModule]) => ({
      imageId,
      bitmap: await createImageBitmap(await fetchAsset(assetModule)),
    })),
  );
}
