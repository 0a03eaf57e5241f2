import AsyncStorage from '@react-native-async-storage/async-storage';

import { asyncKeyValueStorage } from '@/services/system/asyncKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('reads values in the order of the keys, with null for a missing key', async () => {
  await asyncKeyValueStorage.writeEntries([
    ['first', '1'],
    ['second', '2'],
  ]);

  expect(await asyncKeyValueStorage.readValues(['second', 'missing', 'first'])).toEqual([
    '2',
    null,
    '1',
  ]);
});

test('does not call multiSet without entries', async () => {
  AsyncStorage.multiSet.mockClear();

  await asyncKeyValueStorage.writeEntries([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});
