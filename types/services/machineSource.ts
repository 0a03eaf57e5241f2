import type { Coordinates } from '@/types/coordinates';
import type { Machine } from '@/types/machine';

/** `refused`: the server answered without a complete result. `unreachable`: no answer in time. */
export type MachineQueryFailure = 'refused' | 'unreachable';

export type MachineQueryResult =
  { status: 'success'; machines: Machine[] } | { status: MachineQueryFailure };

export interface MachineSource {
  /** Never rejects. */
  fetchMachines: (center: Coordinates) => Promise<MachineQueryResult>;
}
