import { cpSync, writeFileSync } from 'node:fs';

import { GLYPH_RANGES } from '@/domain/map/style/mapAssets';
import { buildCityData } from '@/scripts/map/buildCityData';
import { buildSourceLayers } from '@/scripts/map/buildSourceLayers';
import { buildTileset } from '@/scripts/map/buildTileset';
import { encodePmtiles } from '@/scripts/map/encodePmtiles';
import { readPlaces } from '@/scripts/map/readPlaces';
import { writeMarkerImages } from '@/scripts/map/writeMarkerImages';

const ARCHIVE_PATH = 'assets/map/poland.pmtiles';
const GLYPH_SOURCE_DIRECTORY = 'node_modules/smp-noto-glyphs/fixtures/glyphs';

async function buildMapAssets(naturalEarthDirectory: string | undefined): Promise<void> {
  if (naturalEarthDirectory === undefined) {
    throw new Error('Usage: npm run build:map -- NATURAL_EARTH_DIRECTORY');
  }

  const places = readPlaces();
  const tileset = buildTileset(await buildSourceLayers(naturalEarthDirectory, places));
  const archive = encodePmtiles(tileset);

  for (const range of GLYPH_RANGES) {
    cpSync(`${GLYPH_SOURCE_DIRECTORY}/${range}.pbf`, `assets/map/glyphs/${range}.pbf`);
  }
  writeFileSync(ARCHIVE_PATH, archive);
  writeFileSync('constants/cityData.json', buildCityData(places));
  await writeMarkerImages('assets/map/markers');

  console.log(
    `${ARCHIVE_PATH}: ${tileset.tiles.length} tiles, ${places.length} places, ${archive.length} bytes`,
  );
}

buildMapAssets(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
