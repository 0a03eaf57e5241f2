import type { Machine } from '@/types/machine';

/** A confirmed machine in Kraków without any descriptive tag. */
export function createMachine(overrides: Partial<Machine> = {}): Machine {
  return {
    osmId: 'node/1',
    lat: 50.07,
    lon: 19.94,
    kind: 'machine',
    name: null,
    brand: null,
    operator: null,
    address: null,
    openingHours: null,
    ...overrides,
  };
}
