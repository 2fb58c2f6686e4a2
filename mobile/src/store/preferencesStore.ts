import { fuelCodeSchema, LOCALES, RADIUS_OPTIONS_KM, type RadiusKm } from '@centilitre/domain';
import { z } from 'zod/v3';

import { definePersistedStore } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';

const preferencesSchema = z.object({
  onboarded: z.boolean().catch(false),
  fuel: fuelCodeSchema.catch('diesel'),
  radiusKm: z.custom<RadiusKm>((value) => RADIUS_OPTIONS_KM.includes(value)).catch(10),
  sortOrder: z.enum(['price', 'distance']).catch('price'),
  combinesSp95AndE10: z.boolean().catch(false),
  fillVolumeLitres: z.number().positive().catch(50),
  consumptionPer100Km: z.number().positive().catch(6.5),
  alertsEnabled: z.boolean().catch(true),
  language: z.enum(['system', ...LOCALES]).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesStore = definePersistedStore('preferences', preferencesSchema);

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStoreState(preferencesStore, (preferences) => preferences[key]);
}

export function updatePreferences(runtime: Runtime, changes: Partial<Preferences>): void {
  runtime.get(preferencesStore).setState(changes);
}
