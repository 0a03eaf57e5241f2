import type { Coordinates } from '@/types/coordinates';

/** `store` is a supermarket whose return machine is not confirmed in OpenStreetMap. */
export type MachineKind = 'machine' | 'store';

export interface Machine extends Coordinates {
  /** OpenStreetMap element as `type/id`. */
  osmId: string;
  kind: MachineKind;
  name: string | null;
  operator: string | null;
  address: string | null;
  openingHours: string | null;
}
