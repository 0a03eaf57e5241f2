import { Platform } from 'react-native';

import packageJson from '@/package.json';

test('imports exactly the recognizer modules that this platform links', () => {
  const recognizerModules = [
    '@react-native-ml-kit/text-recognition',
    'expo-text-extractor',
    'rn-qr-generator',
  ];
  const excludedModules = packageJson.expo.autolinking[Platform.OS].exclude;
  const importedModules = [];
  for (const moduleName of recognizerModules) {
    jest.doMock(moduleName, () => {
      importedModules.push(moduleName);
      return {};
    });
  }
  jest.doMock('expo-image-manipulator', () => ({}));

  jest.requireActual('@/services/capture/devicePhotoReader');

  expect(importedModules).toEqual(
    recognizerModules.filter((name) => !excludedModules.includes(name)),
  );
});
