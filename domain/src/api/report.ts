import { z } from 'zod';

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

const noteSchema = z
  .string()
  .refine((note) => countCharacters(note) <= MAX_NOTE_LENGTH, {
    error: (issue) =>
      `must have at most ${MAX_NOTE_LENGTH} characters, received ${countCharacters(String(issue.input))}`,
  })
  .refine((note) => !note.includes('\0'), 'must not contain a NUL character');

export const reportSchema = z
  .object({
    id: z.uuid(),
    stationId: stationIdSchema,
    type: z.enum(REPORT_TYPES),
    fuel: fuelCodeSchema.nullish(),
    observedPrice: priceSchema.nullish(),
    note: noteSchema.nullish(),
    createdAt: z.iso.datetime({ offset: true }),
  })
  .refine((report) => report.type !== 'wrong_price' || Boolean(report.fuel), {
    path: ['fuel'],
    error: 'is required when type is wrong_price',
  });
export type Report = z.infer<typeof reportSchema>;

export const reportRequestSchema = reportSchema.safeExtend({ installId: installIdSchema });
export type ReportRequest = z.infer<typeof reportRequestSchema>;
