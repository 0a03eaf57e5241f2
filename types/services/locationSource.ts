import type { Coordinates } from '@/types/coordinates';
import type { PermissionGate } from '@/types/services/permission';

export interface LocationSource extends PermissionGate {
  getPosition: () => Promise<Coordinates>;
}
