import { z } from 'zod/v3';

import { describeSchemaError } from '../api/schemaError';
import { SNAPSHOT_FORMAT, type SnapshotBody } from './format';

export class SnapshotFormatError extends Error {
  override name = 'SnapshotFormatError';
}

// Validating each of the 300,000 cells would cost more than decoding them, so only the shape is
// checked. That detects what occurs in practice: another format, or another kind of document.
const column = z.custom<unknown[]>(Array.isArray, 'expected an array');

const bodySchema = z.object({
  format: z.literal(SNAPSHOT_FORMAT),
  version: z.string(),
  baseVersion: z.string().nullable(),
  polledAt: z.number(),
  newestPriceAt: z.number().nullable(),
  removedStationIds: column,
  stations: z.object({
    id: column,
    hasDetails: column,
    changedFuelMask: column,
    removedFuelMask: column,
  }),
  details: z.object({
    name: column,
    address: column,
    city: column,
    postcode: column,
    latDelta: column,
    lonDelta: column,
    flags: column,
    brandIndex: column,
    weekIndex: column,
    serviceSetIndex: column,
    closure: column,
    delistedAt: column,
  }),
  prices: z.object({
    price: column,
    updatedAge: column,
    flags: column,
    outOfStockAge: column,
    previousDayDelta: column,
  }),
  tables: z.object({
    brands: column,
    weeks: column,
    days: column,
    serviceSets: column,
    serviceLabels: column,
  }),
});

function assertEqualLengths(groupName: string, columns: Record<string, unknown[]>): void {
  const lengths = Object.values(columns).map((values) => values.length);
  if (new Set(lengths).size > 1) {
    throw new SnapshotFormatError(
      `${groupName} columns must have equal lengths, received ${lengths.join(', ')}`,
    );
  }
}

export function validateSnapshotBody(body: unknown): SnapshotBody {
  const result = bodySchema.safeParse(body);
  if (!result.success) {
    throw new SnapshotFormatError(`invalid snapshot body: ${describeSchemaError(result.error)}`);
  }
  assertEqualLengths('stations', result.data.stations);
  assertEqualLengths('details', result.data.details);
  assertEqualLengths('prices', result.data.prices);
  return result.data as SnapshotBody;
}
