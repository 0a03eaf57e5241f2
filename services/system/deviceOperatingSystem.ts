import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Linking, Platform, Share } from 'react-native';

import type { Coordinates } from '@/types/coordinates';
import type { OperatingSystem } from '@/types/services/operatingSystem';

function buildNavigationUrl({ lat, lon }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `maps://?daddr=${lat},${lon}`
    : `geo:${lat},${lon}?q=${lat},${lon}`;
}

export const deviceOperatingSystem: OperatingSystem = {
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  hideSplashScreen: hide,
  setWindowBackgroundColor: setBackgroundColorAsync,
  openAppSettings: () => Linking.openSettings(),

  async openNavigationApp(destination) {
    await Linking.openURL(buildNavigationUrl(destination));
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
