import { gzipSync } from 'node:zlib';

import Pbf from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

import type { Bounds } from '@/scripts/map/geometry';

export interface EncodedTile {
  zoom: number;
  x: number;
  y: number;
  /** An uncompressed Mapbox Vector Tile. */
  data: Uint8Array;
}

export interface Tileset {
  tiles: readonly EncodedTile[];
  bounds: Bounds;
  metadata: object;
}

interface DirectoryEntry {
  tileId: number;
  compressedData: Buffer;
}

const FORMAT_VERSION = 3;
const HEADER_LENGTH = 127;
const MAX_ROOT_DIRECTORY_LENGTH = 16_384 - HEADER_LENGTH;
const IS_CLUSTERED = 1;

function encodeUint64(value: number): Buffer {
  const bytes = Buffer.alloc(8);
  bytes.writeBigUInt64LE(BigInt(value));
  return bytes;
}

function encodePosition(lon: number, lat: number): Buffer {
  const bytes = Buffer.alloc(8);
  bytes.writeInt32LE(Math.round(lon * 1e7), 0);
  bytes.writeInt32LE(Math.round(lat * 1e7), 4);
  return bytes;
}

function encodeRootDirectory(entries: readonly DirectoryEntry[]): Buffer {
  const tileIdDeltas = entries.map(
    ({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0),
  );
  const runLengths = entries.map(() => 1);
  const byteLengths = entries.map(({ compressedData }) => compressedData.length);
  // An offset is stored plus 1; 0 means that the tile directly follows the previous one.
  const offsets = entries.map((_, index) => (index === 0 ? 1 : 0));

  const writer = new Pbf();
  for (const value of [entries.length, tileIdDeltas, runLengths, byteLengths, offsets].flat()) {
    writer.writeVarint(value);
  }
  const directory = gzipSync(writer.finish());
  if (directory.length > MAX_ROOT_DIRECTORY_LENGTH) {
    throw new Error(
      `The root directory of ${entries.length} tiles exceeds ${MAX_ROOT_DIRECTORY_LENGTH} bytes`,
    );
  }
  return directory;
}

/** Encodes a PMTiles version 3 archive without leaf directories. The `pmtiles` package only reads. */
export function encodePmtiles({ tiles, bounds, metadata }: Tileset): Buffer {
  const entries = tiles
    .map(({ zoom, x, y, data }) => ({
      tileId: zxyToTileId(zoom, x, y),
      compressedData: gzipSync(data),
    }))
    .sort((left, right) => left.tileId - right.tileId);
  const rootDirectory = encodeRootDirectory(entries);
  const metadataJson = gzipSync(JSON.stringify(metadata));
  const tileData = Buffer.concat(entries.map((entry) => entry.compressedData));

  const metadataOffset = HEADER_LENGTH + rootDirectory.length;
  const tileDataOffset = metadataOffset + metadataJson.length;
  const minZoom = Math.min(...tiles.map((tile) => tile.zoom));
  const maxZoom = Math.max(...tiles.map((tile) => tile.zoom));

  const header = [
    Buffer.from('PMTiles'),
    Buffer.of(FORMAT_VERSION),
    ...[HEADER_LENGTH, rootDirectory.length].map(encodeUint64),
    ...[metadataOffset, metadataJson.length].map(encodeUint64),
    // The empty section of leaf directories.
    ...[tileDataOffset, 0].map(encodeUint64),
    ...[tileDataOffset, tileData.length].map(encodeUint64),
    // The counts of addressed tiles, directory entries and tile contents.
    ...[tiles.length, tiles.length, tiles.length].map(encodeUint64),
    Buffer.of(IS_CLUSTERED, Compression.Gzip, Compression.Gzip, TileType.Mvt, minZoom, maxZoom),
    encodePosition(bounds.west, bounds.south),
    encodePosition(bounds.east, bounds.north),
    // The default view.
    Buffer.of(minZoom),
    encodePosition((bounds.west + bounds.east) / 2, (bounds.south + bounds.north) / 2),
  ];
  return Buffer.concat([...header, rootDirectory, metadataJson, tileData]);
}
