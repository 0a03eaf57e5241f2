import type { Geometry, Position } from 'geojson';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const POLAND_BOUNDS: Bounds = { west: 14.12, south: 49, east: 24.15, north: 54.84 };

export function isInsideBounds(
  [lon = 0, lat = 0]: Position,
  { west, south, east, north }: Bounds,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** Returns the lines of a line geometry or the rings of a polygon geometry. */
export function listLines(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      throw new Error(`geometry must be a line or a polygon, received ${geometry.type}`);
  }
}

/** Ray casting: a position is inside when a ray to the east crosses an odd number of edges. */
export function isInsideRings([x = 0, y = 0]: Position, rings: readonly Position[][]): boolean {
  let crossingCount = 0;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const [startX = 0, startY = 0] = ring[index - 1] ?? [];
      const [endX = 0, endY = 0] = ring[index] ?? [];
      if (y < Math.min(startY, endY) || y >= Math.max(startY, endY)) continue;
      if (x < startX + ((y - startY) / (endY - startY)) * (endX - startX)) crossingCount += 1;
    }
  }
  return crossingCount % 2 === 1;
}
