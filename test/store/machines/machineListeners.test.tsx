import { resetState } from '@/store/actions';
import { createAppStore } from '@/store/createAppStore';
import { readMachineCache } from '@/store/machines/cacheStorage';
import { chooseCity, refreshUserLocation } from '@/store/machines/locationThunks';
import { setTabVisibility } from '@/store/machines/machinesSlice';
import { selectMapStatus } from '@/store/machines/resultSelectors';
import { loadStoredState } from '@/store/persistence/loadStoredState';
import { createTestServices } from '@/test/support/createTestServices';
import { createMachine } from '@/test/support/data/createMachine';

const ROUNDED_POSITION = { lat: 50.062, lon: 19.937 };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function flushListeners() {
  return jest.advanceTimersByTimeAsync(0);
}

async function createStoreOnMapTab() {
  const store = createAppStore(services);
  store.dispatch(setTabVisibility(true));
  await store.dispatch(refreshUserLocation());
  await flushListeners();
  return store;
}

/** Returns a function that completes the first query. */
function deferFirstQuery() {
  let resolveQuery;
  jest
    .spyOn(services.machineSource, 'fetchMachines')
    .mockReturnValueOnce(new Promise((resolve) => (resolveQuery = resolve)));
  return async () => {
    resolveQuery({ status: 'success', machines: [createMachine()] });
    await flushListeners();
  };
}

test('sends and stores only the rounded position', async () => {
  await createStoreOnMapTab();

  expect(services.machineSource.queriedCenters).toEqual([ROUNDED_POSITION]);
  expect((await readMachineCache(services.storage)).center).toEqual(ROUNDED_POSITION);
});

test('does not read the cache at launch', async () => {
  await createStoreOnMapTab();
  const readValues = jest.spyOn(services.storage, 'readValues');

  await createAppStore(services).dispatch(loadStoredState());
  await flushListeners();

  expect(readValues.mock.calls.flat(2)).not.toContain('machineCache');
});

test.each([8, 0])('reuses a cache of %i results after a relaunch', async (recordCount) => {
  services.machineSource.recordCount = recordCount;
  await createStoreOnMapTab();

  await createStoreOnMapTab();

  expect(services.machineSource.queriedCenters).toHaveLength(1);
});

test.each(['{"center":', '{"machines":[1]}', 'null'])(
  'replaces the unreadable cache %s',
  async (storedValue) => {
    await services.storage.writeEntries([['machineCache', storedValue]]);

    await createStoreOnMapTab();

    expect((await readMachineCache(services.storage)).machines).toHaveLength(8);
  },
);

test('shows results that cannot be stored', async () => {
  services.storage.isFull = true;

  const store = await createStoreOnMapTab();

  expect(selectMapStatus(store.getState())).toBe('results');
});

test('does not query for a position that arrives while the tab is hidden', async () => {
  await createAppStore(services).dispatch(refreshUserLocation());
  await flushListeners();

  expect(services.machineSource.queriedCenters).toEqual([]);
});

test('waits for the request in flight, then queries only the newest centre', async () => {
  const completeFirstQuery = deferFirstQuery();
  const store = await createStoreOnMapTab();
  store.dispatch(chooseCity({ lat: 52.23, lon: 21.012 }));
  store.dispatch(chooseCity({ lat: 54.352, lon: 18.649 }));
  await flushListeners();
  expect(services.machineSource.fetchMachines).toHaveBeenCalledTimes(1);

  await completeFirstQuery();

  expect(services.machineSource.fetchMachines.mock.calls).toEqual([
    [ROUNDED_POSITION],
    [{ lat: 54.352, lon: 18.649 }],
  ]);
});

test('removes the cache on resetState', async () => {
  const store = await createStoreOnMapTab();

  store.dispatch(resetState());
  await flushListeners();

  expect(await services.storage.getAllKeys()).not.toContain('machineCache');
});

test('removes a cache that was never read on resetState', async () => {
  await createStoreOnMapTab();

  createAppStore(services).dispatch(resetState());
  await flushListeners();

  expect(await services.storage.getAllKeys()).not.toContain('machineCache');
});

test('discards a response that arrives after resetState', async () => {
  const completeFirstQuery = deferFirstQuery();
  const store = await createStoreOnMapTab();

  store.dispatch(resetState());
  await completeFirstQuery();

  expect(store.getState().machines.cache).toBeNull();
  expect(await services.storage.getAllKeys()).not.toContain('machineCache');
});
