import { z } from 'zod';

import { RENNES } from '../fixtures/stations';

const STORAGE_KEY = 'preview-settings';

const permissionSchema = z.enum(['granted', 'askable', 'blocked']);

const settingsSchema = z.object({
  relayUrl: z.url().optional(),
  mapboxToken: z.string().optional(),
  locationPermission: permissionSchema.default('askable'),
  pushPermission: permissionSchema.default('askable'),
  /** The user's answer to both system prompts. */
  promptAnswer: permissionSchema.default('granted'),
  gps: z.enum(['on', 'off', 'noFix']).default('on'),
  lat: z.coerce.number().default(RENNES.lat),
  lon: z.coerce.number().default(RENNES.lon),
  fontScale: z.coerce.number().default(1),
});

/** The state of the simulated phone. */
export type PreviewSettings = z.infer<typeof settingsSchema>;

export function savePreviewSettings(settings: PreviewSettings): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}

/** Query parameters override the saved settings, as in `/?locationPermission=blocked`. */
export function loadPreviewSettings(): PreviewSettings {
  const savedSettings = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as object;
  const querySettings = Object.fromEntries(new URLSearchParams(location.search));
  return settingsSchema.parse({ ...savedSettings, ...querySettings });
}
