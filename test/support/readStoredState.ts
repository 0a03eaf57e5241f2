import { readNewestRevision } from '@/store/persistence/revisionStorage';
import { deserializeState } from '@/store/persistence/stateSerialization';

/** Returns what the next launch would load from `storage`. */
export async function readStoredState(storage) {
  const serializedState = await readNewestRevision(storage);
  return serializedState && deserializeState(serializedState);
}
