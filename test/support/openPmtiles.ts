import { FileSource, PMTiles } from 'pmtiles';

export function openPmtiles(archiveBytes) {
  return new PMTiles(new FileSource(new File([archiveBytes], 'test.pmtiles')));
}
