import { createAction } from '@reduxjs/toolkit';

import type { CalendarDate } from '@/types/calendar';
import type { PersistedState } from '@/types/persistedState';

/** The stored state was loaded at launch. */
export const restoreState = createAction<PersistedState>('app/restoreState');

/** The payload is the complete result of a Merge or a Replace. */
export const applyBackup = createAction<PersistedState>('app/applyBackup');

export const resetState = createAction('app/resetState');

/** The app returned to the foreground. */
export const resumeApp = createAction('app/resumeApp');

/** Also runs the expiry sweep. */
export const setToday = createAction<CalendarDate>('app/setToday');
