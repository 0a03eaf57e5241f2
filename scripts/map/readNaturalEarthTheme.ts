import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Feature } from 'geojson';
import { read } from 'shapefile';

/** Reads `ne_10m_<themeName>.shp` from any depth of `directory`. */
export async function readNaturalEarthTheme(
  directory: string,
  themeName: string,
): Promise<Feature[]> {
  const fileName = `ne_10m_${themeName}.shp`;
  const relativePath = readdirSync(directory, { recursive: true, encoding: 'utf8' }).find(
    (entry) => path.basename(entry) === fileName,
  );
  if (relativePath === undefined) throw new Error(`${directory} does not contain ${fileName}`);

  const { features } = await read(path.join(directory, relativePath), undefined, {
    encoding: 'utf-8',
  });
  return features.filter((feature) => feature.geometry !== null);
}

/** Natural Earth pads its text attributes with NUL characters. */
export function getTextAttribute(feature: Feature, attributeName: string): string {
  return String(feature.properties?.[attributeName]).replaceAll('\0', '');
}
