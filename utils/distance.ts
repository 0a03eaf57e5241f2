import type { Coordinates } from '@/types/coordinates';
import type { Formatters } from '@/utils/formatters';

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_KILOMETER = 1000;

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(start: Coordinates, end: Coordinates): number {
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const endLat = end.lat * RADIANS_PER_DEGREE;
  const lonDelta = (end.lon - start.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((endLat - startLat) / 2) ** 2 +
    Math.cos(startLat) * Math.cos(endLat) * Math.sin(lonDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Formats 847 as `850 m`, 1240 as `1,2 km` and 252,400 as `252 km`, with a no-break space. */
export function formatMeters(distanceMeters: number, { formatNumber }: Formatters): string {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  if (roundedMeters < METERS_PER_KILOMETER) return `${roundedMeters}\u00A0m`;
  const kilometers = distanceMeters / METERS_PER_KILOMETER;
  const fractionDigitCount = Number(kilometers.toFixed(1)) < 10 ? 1 : 0;
  return `${formatNumber(kilometers, fractionDigitCount)}\u00A0km`;
}

/** Returns a copy of `points`, nearest to `center` first. */
export function sortByDistance<Point extends Coordinates>(
  points: readonly Point[],
  center: Coordinates,
): Point[] {
  return points
    .map((point) => ({ point, distanceMeters: getDistanceMeters(center, point) }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters)
    .map(({ point }) => point);
}
