import type { Coordinates } from '@/types/coordinates';
import type { PermissionGate } from '@/types/services/permission';

/** `disabled`: location is off for the whole device. `unavailable`: an error or a timeout. */
export type PositionResult =
  { status: 'found'; position: Coordinates } | { status: 'disabled' | 'unavailable' };

export interface LocationSource extends PermissionGate {
  /** Never prompts and never rejects. */
  getPosition: () => Promise<PositionResult>;
}
