import * as v from 'valibot';

export const calendarDateSchema = v.pipe(v.string(), v.isoDate());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** A local calendar day as `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string;

/** An instant as returned by `Date.toISOString`. String order equals chronological order. */
export type Timestamp = string;
