import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SEARCH_RADIUS_METERS } from '@/constants/machineSearch';
import { isBeyondRefreshDistance } from '@/domain/map/cachePolicy';
import { getCountryTarget } from '@/domain/map/style/mapCamera';
import { useAppSelector } from '@/hooks/use-store';
import { selectAreaCenter } from '@/store/machines/resultSelectors';
import type { Coordinates } from '@/types/coordinates';
import type { MachineMapViewProps } from '@/types/services/machineMapView';

const MACHINE_RADIUS_METERS = 1500;

export function useMapCamera(contentInsets: MachineMapViewProps['contentInsets']) {
  const unobscuredHeight = useSafeAreaFrame().height - contentInsets.top - contentInsets.bottom;
  const areaCenter = useAppSelector(selectAreaCenter);
  const areaTarget = areaCenter
    ? { center: areaCenter, radiusMeters: SEARCH_RADIUS_METERS }
    : getCountryTarget(unobscuredHeight);
  const [cameraTarget, setCameraTarget] = useState(areaTarget);
  const [previousFit, setPreviousFit] = useState({ center: areaTarget.center, unobscuredHeight });

  // A small position update must not undo the user's panning and zooming.
  const hasAreaMoved = isBeyondRefreshDistance(previousFit.center, areaTarget.center);
  if (hasAreaMoved || unobscuredHeight !== previousFit.unobscuredHeight) {
    setPreviousFit({ center: areaTarget.center, unobscuredHeight });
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
