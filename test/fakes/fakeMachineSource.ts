import { QUERY_TIMEOUT_MS } from '@/constants/machineSearch';
import type { DeviceConditions } from '@/dev/scenarios';
import { getOffsetPosition } from '@/domain/map/style/offsetPosition';
import type { Coordinates } from '@/types/coordinates';
import type { Machine } from '@/types/machine';
import type { MachineQueryFailure, MachineSource } from '@/types/services/machineSource';

const NEAREST_DISTANCE_METERS = 850;
const DISTANCE_RANGE_METERS = 4000;
// Successive multiples of this angle spread points evenly around a centre.
const GOLDEN_ANGLE_RADIANS = 2.399_963;

const STREET_NAMES = ['Przykładowa', 'Wzorcowa', 'Kaucyjna', 'Aleja Zwrotna', 'Butelkowa'];

const RECORD_TEMPLATES: Partial<Machine>[] = [
  { kind: 'machine', operator: 'Lidl', openingHours: 'Mo-Sa 06:00-22:00' },
  { name: 'Biedronka', openingHours: 'Mo-Sa 06:00-23:30' },
  { name: 'Delikatesy Pod Kapslem', openingHours: 'Mo-Fr 07:00-19:00' },
  { kind: 'machine', name: 'Butelkomat', operator: 'Kaufland', openingHours: '24/7' },
  { name: 'Carrefour Market', openingHours: 'od świtu do zmierzchu' },
  { kind: 'machine', address: null },
  { brand: 'Netto', openingHours: 'Mo-Sa 06:00-22:00; Su 09:00-20:00 "tylko niedziele handlowe"' },
  { name: 'Aldi', openingHours: 'Mo-Sa 06:00-22:00; PH off' },
];

interface FakeMachineSource extends MachineSource {
  /** Mutable, as is `recordCount`. */
  outcome: 'success' | 'timeout' | MachineQueryFailure;
  recordCount: number;
  queriedCenters: Coordinates[];
}

/** Returns invented records within 5 km of `center`, farthest first. */
function generateMachines(center: Coordinates, recordCount: number): Machine[] {
  return Array.from({ length: recordCount }, (_, index): Machine => {
    const distanceMeters = NEAREST_DISTANCE_METERS + (DISTANCE_RANGE_METERS * index) / recordCount;
    const bearing = 1 + index * GOLDEN_ANGLE_RADIANS;
    const [lon, lat] = getOffsetPosition(
      center,
      distanceMeters * Math.sin(bearing),
      distanceMeters * Math.cos(bearing),
    );
    return {
      osmId: `node/${index + 1}`,
      lat,
      lon,
      kind: 'store',
      name: null,
      brand: null,
      operator: null,
      address: `${STREET_NAMES[index % STREET_NAMES.length]} ${index + 4}`,
      openingHours: null,
      ...RECORD_TEMPLATES[index % RECORD_TEMPLATES.length],
    };
  }).reverse();
}

export function createFakeMachineSource({ isOffline }: DeviceConditions): FakeMachineSource {
  const machineSource: FakeMachineSource = {
    outcome: isOffline ? 'unreachable' : 'success',
    recordCount: RECORD_TEMPLATES.length,
    queriedCenters: [],

    async fetchMachines(center) {
      const { outcome, recordCount, queriedCenters } = machineSource;
      queriedCenters.push(center);
      if (outcome === 'timeout') {
        await new Promise((resolve) => setTimeout(resolve, QUERY_TIMEOUT_MS));
        return { status: 'unreachable' };
      }
      if (outcome !== 'success') return { status: outcome };
      return { status: 'success', machines: generateMachines(center, recordCount) };
    },
  };
  return machineSource;
}
