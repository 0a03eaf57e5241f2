import type { TFunction } from 'i18next';

import { getTranslator } from '@/locales/i18n';
import { selectLanguage } from '@/store/selectors';
import type { AppThunk } from '@/store/storeTypes';

/** An import or a reset can change the language, which makes a component's captured `t` stale. */
export function getCurrentTranslator(): AppThunk<TFunction> {
  return (_dispatch, getState) => getTranslator(selectLanguage(getState()));
}
