import { useState } from 'react';

import { SEARCH_RADIUS_METERS } from '@/constants/machineSearch';
import { isBeyondRefreshDistance } from '@/domain/map/cachePolicy';
import { useAppSelector } from '@/hooks/use-store';
import { selectAreaCenter } from '@/store/machines/resultSelectors';
import type { Coordinates } from '@/types/coordinates';
import type { MapCameraTarget } from '@/types/services/machineMapView';

const POLAND_TARGET: MapCameraTarget = { center: { lat: 52, lon: 19.14 }, radiusMeters: 360_000 };
const MACHINE_RADIUS_METERS = 1500;

export function useMapCamera() {
  const areaCenter = useAppSelector(selectAreaCenter);
  const areaTarget = areaCenter
    ? { center: areaCenter, radiusMeters: SEARCH_RADIUS_METERS }
    : POLAND_TARGET;
  const [cameraTarget, setCameraTarget] = useState(areaTarget);
  const [previousAreaCenter, setPreviousAreaCenter] = useState(areaTarget.center);

  // A small position update must not undo the user's panning and zooming.
  if (isBeyondRefreshDistance(previousAreaCenter, areaTarget.center)) {
    setPreviousAreaCenter(areaTarget.center);
    setCameraTarget(areaTarget);
  }

  return {
    cameraTarget,
    centerOnArea: ({ lat, lon }: Coordinates) =>
      setCameraTarget({ center: { lat, lon }, radiusMeters: SEARCH_RADIUS_METERS }),
    centerOnMachine: ({ lat, lon }: Coordinates) =>
      setCameraTarget({ center: { lat, lon }, radiusMeters: MACHINE_RADIUS_METERS }),
  };
}
