import { z } from 'zod/v3';

import { FUEL_CODES, LOCALES } from '../model';
import { fuelCodeSchema, installIdSchema, priceSchema, stationIdSchema } from './fields';

export const MAX_WATCHED_STATION_COUNT = 100;

/** The Android notification channels. Night-time pushes use the silent one. */
export const PUSH_CHANNEL_IDS = { audible: 'price-alerts', silent: 'price-alerts-night' } as const;

const alertRuleSchema = z.object({
  stationId: stationIdSchema,
  fuels: z.array(fuelCodeSchema).max(FUEL_CODES.length),
  onDrop: z.boolean(),
  onRestock: z.boolean(),
  /** A drop alerts only when the new price is at or below this one. */
  threshold: priceSchema.nullish(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;

function countStations(rules: AlertRule[]): number {
  return new Set(rules.map((rule) => rule.stationId)).size;
}

export const subscriptionRequestSchema = z.object({
  installId: installIdSchema,
  pushToken: z.string().regex(/^[\w:.-]{1,1024}$/, 'must be 1 to 1024 URL-safe characters'),
  platform: z.enum(['ios', 'android']),
  /** iOS only. Defaults to `production`. */
  apnsEnvironment: z.enum(['sandbox', 'production']).nullish(),
  locale: z.enum(LOCALES),
  rules: z.array(alertRuleSchema).refine(
    (rules) => countStations(rules) <= MAX_WATCHED_STATION_COUNT,
    (rules) => ({
      message: `must name at most ${MAX_WATCHED_STATION_COUNT} stations, received ${countStations(rules)}`,
    }),
  ),
});
export type SubscriptionRequest = z.infer<typeof subscriptionRequestSchema>;

/** The data that a push carries to the app, besides its text. */
export const pushPayloadSchema = z.object({
  type: z.enum(['price_drop', 'restock']),
  stationId: stationIdSchema,
  fuel: fuelCodeSchema,
  eventId: z.string(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;
