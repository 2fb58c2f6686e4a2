import { z } from 'zod/v3';

import { fuelCodeSchema, stationIdSchema } from './fields';

export const HISTORY_RETENTION_DAYS = 365;

function isValidDayCount(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= HISTORY_RETENTION_DAYS;
}

/** A number of Paris days, today included. */
const daysParameterSchema = z
  .string()
  .refine(isValidDayCount, (text) => ({
    message: `must be between 1 and ${HISTORY_RETENTION_DAYS}, received ${text}`,
  }))
  .transform(Number);

export const historyQuerySchema = z.object({
  stationId: stationIdSchema,
  fuel: fuelCodeSchema,
  days: daysParameterSchema,
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const pricePointSchema = z.object({
  stationId: stationIdSchema,
  fuel: fuelCodeSchema,
  date: z.string().date(),
  price: z.number(),
});
export type PricePoint = z.infer<typeof pricePointSchema>;

/** Points are sorted by date. A day without a point is a gap. */
export const historyResponseSchema = z.object({ points: z.array(pricePointSchema) });
export type HistoryResponse = z.infer<typeof historyResponseSchema>;

export const statsQuerySchema = z.object({ days: daysParameterSchema });
export type StatsQuery = z.infer<typeof statsQuerySchema>;

const nationalAverageSchema = z.object({
  fuel: fuelCodeSchema,
  date: z.string().date(),
  avgPrice: z.number(),
  stationCount: z.number().int(),
});
export type NationalAverage = z.infer<typeof nationalAverageSchema>;

/** The averages of each fuel are sorted by date. */
export const statsResponseSchema = z.object({ averages: z.array(nationalAverageSchema) });
export type StatsResponse = z.infer<typeof statsResponseSchema>;
