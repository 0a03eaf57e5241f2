import type { Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
  reminderHour: 18,
  reminderMinute: 0,
  depositPerContainerGrosze: 50,
  co2PerContainerGrams: 80,
  lastMapCenter: null,
  language: 'system',
};
