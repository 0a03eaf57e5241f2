import * as v from 'valibot';

import { coordinatesSchema } from '@/types/coordinates';

const MAX_DEPOSIT_PER_CONTAINER_GROSZE = 1000;
const MAX_CO2_PER_CONTAINER_GRAMS = 10_000;

function createIntegerSchema(minimum: number, maximum: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

export const settingsSchema = v.object({
  reminderHour: createIntegerSchema(0, 23),
  reminderMinute: createIntegerSchema(0, 59),
  depositPerContainerGrosze: createIntegerSchema(1, MAX_DEPOSIT_PER_CONTAINER_GROSZE),
  co2PerContainerGrams: createIntegerSchema(0, MAX_CO2_PER_CONTAINER_GRAMS),
  lastMapCenter: v.nullable(coordinatesSchema),
  language: v.picklist(['system', 'pl', 'en']),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export type Language = Exclude<Settings['language'], 'system'>;
