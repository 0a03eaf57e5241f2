import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import type { BasemapUris } from '@/domain/map/style/basemapStyle';
import { FONT_STACK } from '@/domain/map/style/mapAssets';
import { ARCHIVE_MODULE, GLYPH_MODULES } from '@/services/map/mapAssetModules';

/** In a release build `downloadAsync` reads from the app package, not from the network. */
async function getLocalUri(assetModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri`);
  return localUri;
}

/**
 * Makes the basemap readable through `file://` URIs. MapLibre cannot read byte ranges of an Android
 * package asset, and it finds glyphs by path, which the bundled files do not keep.
 */
export async function prepareBasemapFiles(): Promise<BasemapUris> {
  const glyphDirectory = new Directory(Paths.cache, 'map-glyphs/');
  const fontDirectory = new Directory(glyphDirectory, FONT_STACK);
  fontDirectory.create({ intermediates: true, idempotent: true });

  await Promise.all(
    Object.entries(GLYPH_MODULES).map(async ([range, assetModule]) => {
      const bundledFile = new File(await getLocalUri(assetModule));
      await bundledFile.copy(new File(fontDirectory, `${range}.pbf`), { overwrite: true });
    }),
  );
  return { archiveUri: await getLocalUri(ARCHIVE_MODULE), glyphDirectoryUri: glyphDirectory.uri };
}
