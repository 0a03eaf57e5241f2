import { Linking, Platform } from 'react-native';

import { deviceOperatingSystem } from '@/services/system/deviceOperatingSystem';

test('hands the destination to the system maps app', async () => {
  await deviceOperatingSystem.openNavigationApp({ lat: 52.2297, lon: 21.0122 });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps://?daddr=52.2297,21.0122',
      android: 'geo:52.2297,21.0122?q=52.2297,21.0122',
    }),
  );
});
