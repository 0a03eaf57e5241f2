import { format } from 'node:util';

import { TEST_NOW } from '@/test/support/testClock';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

const consoleMessages = [];

function recordConsoleMessage(...values) {
  consoleMessages.push(format(...values));
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  jest.clearAllTimers();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
