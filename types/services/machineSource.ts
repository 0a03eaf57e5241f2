import type { Coordinates } from '@/types/coordinates';
import type { Machine } from '@/types/machine';

export interface MachineSource {
  fetchMachines: (center: Coordinates) => Promise<Machine[]>;
}
