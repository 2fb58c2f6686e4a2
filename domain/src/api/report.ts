import { z } from 'zod/v3';

import { HOUR_MS } from '../time/durations';
import { fuelCodeSchema, installIdSchema, priceSchema, stationIdSchema } from './fields';

export const REPORT_TYPES = ['wrong_price', 'out_of_stock', 'closed', 'other'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const MAX_NOTE_LENGTH = 200;

/** An install may send one report per station, type and fuel in this interval, by `createdAt`. */
export const REPORT_INTERVAL_MS = HOUR_MS;

/** Counts code points, so that an emoji is not counted as two characters. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export const noteSchema = z
  .string()
  .refine(
    (note) => countCharacters(note) <= MAX_NOTE_LENGTH,
    (note) => ({
      message: `must have at most ${MAX_NOTE_LENGTH} characters, received ${countCharacters(note)}`,
    }),
  )
  .refine((note) => !note.includes('\0'), 'must not contain a NUL character');

export const reportSchema = z
  .object({
    id: z.string().uuid(),
    stationId: stationIdSchema,
    type: z.enum(REPORT_TYPES),
    fuel: fuelCodeSchema.nullish(),
    observedPrice: priceSchema.nullish(),
    note: noteSchema.nullish(),
    createdAt: z
      .string()
      .datetime({ offset: true })
      .refine((text) => !Number.isNaN(Date.parse(text)), 'must have a valid offset'),
  })
  .refine((report) => report.type !== 'wrong_price' || Boolean(report.fuel), {
    path: ['fuel'],
    message: 'is required when type is wrong_price',
  });
export type Report = z.infer<typeof reportSchema>;

export const reportRequestSchema = reportSchema.and(z.object({ installId: installIdSchema }));
export type ReportRequest = z.infer<typeof reportRequestSchema>;
