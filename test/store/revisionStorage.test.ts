import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { createFakeStorage } from '@/dev/fakes/fakeStorage';
import { generateCoupons } from '@/dev/generateCoupons';
import { readRawEntries, writeRevision } from '@/store/persistence/revisionStorage';
import { serializeState } from '@/store/persistence/stateSerialization';
import storedStateV1 from '@/test/fixtures/stored-state-v1.json';
import { createCoupon } from '@/test/support/data/createCoupon';
import { readStoredState } from '@/test/support/readStoredState';

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

const oldState = { coupons: generateCoupons(250, 1), settings: DEFAULT_SETTINGS, badges: [] };
const newState = {
  coupons: generateCoupons(350, 2),
  settings: { ...DEFAULT_SETTINGS, reminderHour: 7 },
  badges: [],
};

async function createStorageWith(state) {
  const storage = createFakeStorage();
  await writeRevision(storage, serializeState(state));
  return storage;
}

/** Saves `state` one key at a time and stops after `completedStepCount` writes and removals. */
async function saveUntilKilled(storage, state, completedStepCount) {
  let stepCount = 0;
  async function runSteps(items, runStep) {
    for (const item of items) {
      if (stepCount === completedStepCount) return;
      stepCount += 1;
      await runStep([item]);
    }
  }
  await writeRevision(
    {
      ...storage,
      writeEntries: (entries) => runSteps(entries, storage.writeEntries),
      removeKeys: (keys) => runSteps(keys, storage.removeKeys),
    },
    serializeState(state),
  );
}

// Saving newState over oldState writes 4 chunks and the manifest, and then removes 4 keys.
test.each([0, 1, 2, 3, 4])(
  'a kill after %i steps of a save leaves the old state',
  async (stepCount) => {
    const storage = await createStorageWith(oldState);

    await saveUntilKilled(storage, newState, stepCount);

    expect(await readStoredState(storage)).toEqual(oldState);
  },
);

test.each([5, 6, 7, 8, 9])(
  'a kill after %i steps of a save leaves the new state',
  async (stepCount) => {
    const storage = await createStorageWith(oldState);

    await saveUntilKilled(storage, newState, stepCount);

    expect(await readStoredState(storage)).toEqual(newState);
  },
);

test.each([4, 6])(
  'the save after a kill at step %i removes every leftover key',
  async (stepCount) => {
    const storage = await createStorageWith(oldState);
    await saveUntilKilled(storage, newState, stepCount);

    await writeRevision(storage, serializeState({ ...oldState, coupons: [createCoupon()] }));

    expect(await storage.getAllKeys()).toHaveLength(2);
  },
);

test('a kill during the first save leaves no state', async () => {
  const storage = createFakeStorage();

  await saveUntilKilled(storage, newState, 2);

  expect(await readStoredState(storage)).toBeNull();
});

test("10,000 coupons of maximum size load under Android's 2 MB value limit", async () => {
  const longestFields = {
    format: 'QR',
    code: '€'.repeat(200),
    notes: '\u0001'.repeat(500),
    networkId: 'other',
    customStore: '€'.repeat(40),
  };
  const coupons = Array.from({ length: 10_000 }, () => createCoupon(longestFields));
  const storage = await createStorageWith({ ...oldState, coupons });
  const byteCounts = [...storage.valuesByKey.values()].map((value) => Buffer.byteLength(value));

  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES / 4);
  expect((await readStoredState(storage)).coupons).toHaveLength(10_000);
});

test.each([
  ['state/1/chunk/0', 'chunkCount is 3'],
  ['state/1/chunk/2', 'chunkCount is 3'],
])('a revision without %s is unreadable', async (key, expectedMessage) => {
  const storage = await createStorageWith(oldState);
  await storage.removeKeys([key]);

  await expect(readStoredState(storage)).rejects.toThrow(expectedMessage);
});

test('chunks whose manifest is lost are unreadable, not an empty wallet', async () => {
  const storage = await createStorageWith(oldState);
  await writeRevision(storage, serializeState(newState));
  await storage.removeKeys(['state/2/manifest']);

  await expect(readStoredState(storage)).rejects.toThrow('No manifest');
});

test('a newer format version is unreadable', async () => {
  const storage = await createStorageWith(oldState);
  const manifest = JSON.parse(storage.valuesByKey.get('state/1/manifest'));
  storage.valuesByKey.set('state/1/manifest', JSON.stringify({ ...manifest, formatVersion: 2 }));

  await expect(readStoredState(storage)).rejects.toThrow('received 2');
});

test('the raw export keeps the readable values when one read fails', async () => {
  const storage = await createStorageWith({ ...oldState, coupons: [createCoupon()] });
  jest.spyOn(storage, 'readValues').mockRejectedValueOnce(new Error('Row too big'));

  expect(await readRawEntries(storage)).toEqual({
    'state/1/chunk/0': null,
    'state/1/manifest': storage.valuesByKey.get('state/1/manifest'),
  });
});

test('stored data of format version 1 opens whole', async () => {
  const storage = createFakeStorage();
  await storage.writeEntries(
    Object.entries(storedStateV1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const { settings, badges } = storedStateV1['state/7/manifest'];

  expect(await readStoredState(storage)).toMatchObject({
    coupons: storedStateV1['state/7/chunk/0'],
    settings,
    badges,
  });
});
