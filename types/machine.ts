import * as v from 'valibot';

import { timestampSchema } from '@/types/calendar';
import { coordinatesSchema } from '@/types/coordinates';

const machineSchema = v.object({
  ...coordinatesSchema.entries,
  /** OpenStreetMap element as `type/id`. */
  osmId: v.string(),
  /** `store` is a supermarket whose return machine is not confirmed in OpenStreetMap. */
  kind: v.picklist(['machine', 'store']),
  name: v.nullable(v.string()),
  brand: v.nullable(v.string()),
  operator: v.nullable(v.string()),
  address: v.nullable(v.string()),
  openingHours: v.nullable(v.string()),
});

/** The last successful query. `center` is rounded to 3 decimals. */
export const machineCacheSchema = v.object({
  center: coordinatesSchema,
  fetchedAt: timestampSchema,
  machines: v.array(machineSchema),
});

export type Machine = v.InferOutput<typeof machineSchema>;

export type MachineKind = Machine['kind'];

export type MachineCache = v.InferOutput<typeof machineCacheSchema>;
