import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { buildBasemapStyle } from '@/domain/map/style/basemapStyle';
import { FONT_STACK } from '@/domain/map/style/mapAssets';
import { prepareBasemapFiles } from '@/services/map/prepareBasemapFiles';

// Jest resolves every asset to the same module number.
jest.mock('@/services/map/mapAssetModules', () => ({
  ARCHIVE_MODULE: 1,
  GLYPH_MODULES: { '0-255': 2, '256-511': 3 },
}));

function mockBundledAssets(releaseName) {
  jest.spyOn(Asset, 'fromModule').mockImplementation((assetModule) => {
    const file = new File(Paths.cache, `asset-${assetModule}`);
    file.write(`${releaseName} asset ${assetModule}`);
    return { downloadAsync: async () => ({ localUri: file.uri }) };
  });
}

function readGlyphFile(basemapUris, range) {
  const { glyphs } = buildBasemapStyle('light', basemapUris);
  return new File(glyphs.replace('{fontstack}', FONT_STACK).replace('{range}', range)).text();
}

test('returns the file URI of the bundled archive', async () => {
  mockBundledAssets('1.0');

  const { archiveUri } = await prepareBasemapFiles();

  expect(archiveUri).toMatch(/^file:\/\/.*\/asset-1$/);
});

test('copies each glyph range to the path that the style requests', async () => {
  mockBundledAssets('1.0');

  const basemapUris = await prepareBasemapFiles();

  expect(await readGlyphFile(basemapUris, '0-255')).toBe('1.0 asset 2');
  expect(await readGlyphFile(basemapUris, '256-511')).toBe('1.0 asset 3');
});

test('replaces the glyphs of an earlier release', async () => {
  mockBundledAssets('1.0');
  await prepareBasemapFiles();
  mockBundledAssets('1.1');

  const basemapUris = await prepareBasemapFiles();

  expect(await readGlyphFile(basemapUris, '0-255')).toBe('1.1 asset 2');
});
