import type { Coordinates } from '@/types/coordinates';

export interface OperatingSystem {
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes: () => string[];
  hideSplashScreen: () => void;
  setWindowBackgroundColor: (color: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  /** Rejects when no navigation app is installed. */
  openNavigationApp: (destination: Coordinates) => Promise<void>;
  shareText: (message: string) => Promise<void>;
}
