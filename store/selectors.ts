import type { RootState } from '@/store/storeTypes';
import type { CalendarDate } from '@/types/calendar';
import type { PersistedState } from '@/types/persistedState';
import type { Language, Settings } from '@/types/settings';

export function selectToday(state: RootState): CalendarDate {
  return state.device.today;
}

export function selectSettings(state: RootState): Settings {
  return state.settings;
}

export function selectLanguage({ settings, device }: RootState): Language {
  return settings.language === 'system' ? device.language : settings.language;
}

/** Includes coupons whose delete is pending. Returns a new object on every call. */
export function selectPersistedState({ coupons, settings, badges }: RootState): PersistedState {
  return { coupons, settings, badges };
}
