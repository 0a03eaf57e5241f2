import { getOffsetPosition } from '@/domain/map/style/offsetPosition';
import type { MachineMapViewProps, MapCameraTarget } from '@/types/services/machineMapView';

/** The lowest zoom level of the bundled tiles. */
export const MIN_CAMERA_ZOOM = 4;
export const MAX_CAMERA_ZOOM = 16;
export const CAMERA_ANIMATION_MS = 500;

/** Leaves room for a marker or a label on the edge of the target circle. */
const EDGE_PADDING = 16;

const COUNTRY_CENTER = { lat: 52, lon: 19.14 };
const COUNTRY_RADIUS_METERS = 360_000;
/** The scale at MIN_CAMERA_ZOOM and the latitude of COUNTRY_CENTER. */
const MAX_METERS_PER_DP = 3000;

export interface CameraFit {
  bounds: [west: number, south: number, east: number, north: number];
  padding: { top: number; right: number; bottom: number; left: number };
}

export function getCameraFit(
  { center, radiusMeters }: MapCameraTarget,
  contentInsets: MachineMapViewProps['contentInsets'],
): CameraFit {
  return {
    bounds: [
      ...getOffsetPosition(center, -radiusMeters, -radiusMeters),
      ...getOffsetPosition(center, radiusMeters, radiusMeters),
    ],
    padding: {
      top: contentInsets.top + EDGE_PADDING,
      right: EDGE_PADDING,
      bottom: contentInsets.bottom + EDGE_PADDING,
      left: EDGE_PADDING,
    },
  };
}

/** The radius is limited because MapLibre shifts a target that needs less than MIN_CAMERA_ZOOM. */
export function getCountryTarget(unobscuredHeight: number): MapCameraTarget {
  const maxRadiusMeters = Math.max(1, unobscuredHeight / 2 - EDGE_PADDING) * MAX_METERS_PER_DP;
  return { center: COUNTRY_CENTER, radiusMeters: Math.min(COUNTRY_RADIUS_METERS, maxRadiusMeters) };
}
