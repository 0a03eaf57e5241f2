import { describeExportError } from '@/domain/backup/backupError';
import { parseBackup } from '@/domain/backup/parseBackup';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { getTranslator } from '@/locales/i18n';
import { readRawEntries } from '@/store/persistence/revisionStorage';
import { selectLanguage, selectPersistedState, selectToday } from '@/store/selectors';
import type { AppThunk } from '@/store/storeTypes';

type ExportResult = { isValid: true } | { isValid: false; errorMessage: string };

/** Shares nothing when the import would reject the file. */
export function exportBackup(): AppThunk<Promise<ExportResult>> {
  return async (_dispatch, getState, { fileExchange }) => {
    const state = getState();
    const language = selectLanguage(state);
    const t = getTranslator(language);
    const text = serializeBackup(selectPersistedState(state), new Date().toISOString(), t);

    const parseResult = parseBackup(text);
    if (!parseResult.isValid) {
      const errorMessage = describeExportError(parseResult.error, state.coupons, language);
      return { isValid: false, errorMessage };
    }
    await fileExchange.shareTextFile(text, {
      fileName: t('backup.export.fileName', { date: selectToday(state) }),
      mimeType: 'application/json',
    });
    return { isValid: true };
  };
}

/** Shares the stored keys and values as they are, for repair outside the app. */
export function exportRawData(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { fileExchange, storage }) => {
    const state = getState();
    const t = getTranslator(selectLanguage(state));
    await fileExchange.shareTextFile(JSON.stringify(await readRawEntries(storage)), {
      fileName: t('recovery.exportRaw.fileName', { date: selectToday(state) }),
      mimeType: 'application/json',
    });
  };
}
