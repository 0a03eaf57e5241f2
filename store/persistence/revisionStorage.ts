import type { SerializedState } from '@/store/persistence/stateSerialization';
import type { KeyValueStorage, StorageEntry } from '@/types/services/keyValueStorage';

// A revision is stored as `state/<revision>/chunk/<index>` values and `state/<revision>/manifest`.
// The manifest is written last, so a revision is complete exactly when its manifest exists.
const KEY_PREFIX = 'state/';
const MANIFEST_SUFFIX = '/manifest';
const NO_REVISION = 0;
const FIRST_REVISION = 1;

function getManifestKey(revision: number): string {
  return `${KEY_PREFIX}${revision}${MANIFEST_SUFFIX}`;
}

function getChunkKey(revision: number, chunkIndex: number): string {
  return `${KEY_PREFIX}${revision}/chunk/${chunkIndex}`;
}

function parseRevision(key: string): number {
  return Number.parseInt(key.slice(KEY_PREFIX.length), 10);
}

function findNewestRevision(keys: readonly string[]): number {
  const manifestKeys = keys.filter((key) => key.endsWith(MANIFEST_SUFFIX));
  return Math.max(NO_REVISION, ...manifestKeys.map(parseRevision));
}

async function listStateKeys(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(KEY_PREFIX));
}

/** Returns null when no save has ever completed. */
export async function readNewestRevision(
  storage: KeyValueStorage,
): Promise<SerializedState | null> {
  const keys = await listStateKeys(storage);
  const revision = findNewestRevision(keys);
  if (revision === NO_REVISION) {
    // Only an interrupted first save can leave chunks without any manifest.
    const orphanKey = keys.find((key) => parseRevision(key) !== FIRST_REVISION);
    if (orphanKey) throw new Error(`No manifest exists for key ${orphanKey}`);
    return null;
  }

  const chunkCount = keys.filter((key) => parseRevision(key) === revision).length - 1;
  const chunkKeys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(revision, index));
  const [manifest, ...chunks] = await storage.readValues([getManifestKey(revision), ...chunkKeys]);
  if (!manifest) throw new Error(`Manifest of revision ${revision} has no value`);
  return { manifest, chunks: chunks.filter((chunk) => chunk !== null) };
}

/** Never overwrites a value, so a kill at any point leaves the old or the new revision complete. */
export async function writeRevision(
  storage: KeyValueStorage,
  { manifest, chunks }: SerializedState,
): Promise<void> {
  const keys = await listStateKeys(storage);
  const revision = findNewestRevision(keys) + 1;
  const interruptedSaveKeys = keys.filter((key) => parseRevision(key) >= revision);
  const olderRevisionKeys = keys.filter((key) => parseRevision(key) < revision);

  await storage.removeKeys(interruptedSaveKeys);
  await storage.writeEntries(
    chunks.map((chunk, index): StorageEntry => [getChunkKey(revision, index), chunk]),
  );
  await storage.writeEntries([[getManifestKey(revision), manifest]]);
  await storage.removeKeys(olderRevisionKeys);
}

/** Reads each key separately, so that one unreadable value (returned as null) loses no other. */
export async function readRawEntries(
  storage: KeyValueStorage,
): Promise<Record<string, string | null>> {
  const rawEntries: Record<string, string | null> = {};
  for (const key of await listStateKeys(storage)) {
    const [value = null] = await storage.readValues([key]).catch(() => []);
    rawEntries[key] = value;
  }
  return rawEntries;
}
