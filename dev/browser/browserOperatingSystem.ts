import type { OperatingSystem } from '@/types/services/operatingSystem';

export const browserOperatingSystem: OperatingSystem = {
  getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
  hideSplashScreen: () => undefined,
  setWindowBackgroundColor: async (color) => document.body.style.setProperty('background', color),
  openAppSettings: async () => window.alert('A phone opens the system settings here.'),
  openNavigationApp: async ({ lat, lon }) =>
    window.alert(`A phone navigates to ${lat}, ${lon} here.`),
  shareText: async (message) => window.alert(`A phone shares this text here:\n\n${message}`),
};
