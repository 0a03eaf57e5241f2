import type { Coordinates } from '@/types/coordinates';

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Treats the surface as flat, which is accurate to about 1 m within 5 km of `origin`. */
export function getOffsetPosition(
  origin: Coordinates,
  eastMeters: number,
  northMeters: number,
): [lon: number, lat: number] {
  const metersPerLongitudeDegree =
    METERS_PER_LATITUDE_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return [
    origin.lon + eastMeters / metersPerLongitudeDegree,
    origin.lat + northMeters / METERS_PER_LATITUDE_DEGREE,
  ];
}
