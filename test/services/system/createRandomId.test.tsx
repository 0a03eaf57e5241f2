import { createRandomId } from '@/services/system/createRandomId';

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));

test('creates an id without a global crypto object', () => {
  delete globalThis.crypto;

  expect(createRandomId()).toMatch(/^[\w-]{21}$/);
});
