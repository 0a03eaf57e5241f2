import * as v from 'valibot';

import { unlockedBadgeSchema } from '@/types/badge';
import { couponSchema } from '@/types/coupon';
import type { PersistedState } from '@/types/persistedState';
import { settingsSchema } from '@/types/settings';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

const FORMAT_VERSION = 1;

// Android cannot read a value above 2 MB. 100 coupons are about 45 KB, and 500 KB at the field limits.
const COUPONS_PER_CHUNK = 100;

const manifestSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  chunkCount: v.number(),
  settings: settingsSchema,
  badges: v.array(unlockedBadgeSchema),
});

const chunkSchema = v.array(couponSchema);

export interface SerializedState {
  manifest: string;
  chunks: string[];
}

export function serializeState({ coupons, settings, badges }: PersistedState): SerializedState {
  const chunks = splitIntoChunks(coupons, COUPONS_PER_CHUNK).map((chunk) => JSON.stringify(chunk));
  const manifest = { formatVersion: FORMAT_VERSION, chunkCount: chunks.length, settings, badges };
  return { manifest: JSON.stringify(manifest), chunks };
}

/** Throws when a value is malformed, a chunk is missing or `formatVersion` is unknown. */
export function deserializeState({ manifest, chunks }: SerializedState): PersistedState {
  const { chunkCount, settings, badges } = v.parse(manifestSchema, JSON.parse(manifest));
  if (chunks.length !== chunkCount) {
    throw new Error(`Manifest chunkCount is ${chunkCount}, found ${chunks.length} chunks`);
  }
  const coupons = chunks.flatMap((chunk) => v.parse(chunkSchema, JSON.parse(chunk)));
  return { coupons, settings, badges };
}
