import Constants from 'expo-constants';
import { z } from 'zod/v3';

const extraSchema = z.object({
  relayUrl: z.string().url('RELAY_URL must be set to a URL when the app is built'),
  mapboxToken: z.string().optional(),
});

export interface AppConfig {
  relayUrl: string;
  /** Without a token, the map shows the bundled outline alone. */
  mapboxToken: string | null;
  version: string;
}

/** Reads the values that app.config.ts embedded at build time. */
export function readAppConfig(): AppConfig {
  const { relayUrl, mapboxToken } = extraSchema.parse(Constants.expoConfig?.extra);
  return {
    relayUrl,
    mapboxToken: mapboxToken || null,
    version: Constants.expoConfig?.version ?? '',
  };
}
