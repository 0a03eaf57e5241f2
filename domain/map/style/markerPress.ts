import type { Feature } from 'geojson';

import type { Coordinates } from '@/types/coordinates';
import type { Machine } from '@/types/machine';
import { sortByDistance } from '@/utils/distance';

/** A press hits every feature within this many dp, so each marker's touch target exceeds 44 dp. */
export const MARKER_HIT_SLOP = 22;

/** Touch targets overlap in a dense area, so the marker nearest to the press wins. */
export function findPressedMachine(
  machines: readonly Machine[],
  hitFeatures: readonly Pick<Feature, 'properties'>[],
  pressPosition: Coordinates,
): Machine | undefined {
  const hitOsmIds = new Set(hitFeatures.map((feature) => feature.properties?.osmId));
  const hitMachines = machines.filter((machine) => hitOsmIds.has(machine.osmId));
  return sortByDistance(hitMachines, pressPosition)[0];
}
