import type { Feature, FeatureCollection, GeoJsonProperties, Position } from 'geojson';

import { getOffsetPosition } from '@/domain/map/style/offsetPosition';
import type { Coordinates } from '@/types/coordinates';
import type { MachineMapViewProps } from '@/types/services/machineMapView';

type OverlayState = Pick<MachineMapViewProps, 'machines' | 'selectedOsmId' | 'userPosition'>;

export const RING_RADII_KILOMETERS = [1, 2, 5];
const RING_SEGMENT_COUNT = 120;

function createPointFeature(coordinates: Position, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

function buildRingFeatures(center: Coordinates, radiusKilometers: number): Feature[] {
  const radiusMeters = radiusKilometers * 1000;
  const ring = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) => {
    const bearing = (2 * Math.PI * (index % RING_SEGMENT_COUNT)) / RING_SEGMENT_COUNT;
    return getOffsetPosition(
      center,
      radiusMeters * Math.sin(bearing),
      radiusMeters * Math.cos(bearing),
    );
  });
  return [
    {
      type: 'Feature',
      geometry: { type: 'Polygon', coordinates: [ring] },
      properties: { kind: 'ring' },
    },
    createPointFeature(getOffsetPosition(center, 0, radiusMeters), {
      kind: `ring-label-${radiusKilometers}`,
      label: `${radiusKilometers} km`,
    }),
  ];
}

function buildUserFeatures(userPosition: Coordinates): Feature[] {
  return [
    ...RING_RADII_KILOMETERS.flatMap((radius) => buildRingFeatures(userPosition, radius)),
    createPointFeature([userPosition.lon, userPosition.lat], { kind: 'user' }),
  ];
}

/** Returns everything that is drawn over the basemap. The layers select features by `kind`. */
export function buildOverlayFeatures({
  machines,
  selectedOsmId,
  userPosition,
}: OverlayState): FeatureCollection {
  const markers = machines.map(({ osmId, kind, lat, lon }) =>
    createPointFeature([lon, lat], {
      osmId,
      kind: osmId === selectedOsmId ? `selected-${kind}` : kind,
    }),
  );
  return {
    type: 'FeatureCollection',
    features: userPosition ? [...buildUserFeatures(userPosition), ...markers] : markers,
  };
}
