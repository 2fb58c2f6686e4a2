import { sql } from 'kysely';

import { iterateBatches } from '../batches';
import type { DatabaseTransaction } from '../database/connection';
import type { PriceTables } from '../database/priceTables';
import type { StationRecord } from '../stations/stationRecord';

export type StationName = PriceTables['stationName'];

export async function writeNames(
  transaction: DatabaseTransaction,
  names: readonly StationName[],
): Promise<void> {
  for await (const batch of iterateBatches(names)) {
    await transaction
      .insertInto('stationName')
      .values(batch)
      .onConflict((conflict) =>
        conflict.column('stationId').doUpdateSet(({ ref }) => ({
          name: ref('excluded.name'),
          brand: ref('excluded.brand'),
        })),
      )
      .execute();
  }
}

/** Returns `records`, with the imported name and brand on those for which `isSelected` is true. */
export async function attachNames(
  transaction: DatabaseTransaction,
  records: readonly StationRecord[],
  isSelected: (stationId: string) => boolean,
): Promise<StationRecord[]> {
  const stationIds = records.map((record) => record.id).filter(isSelected);
  const rows = await transaction
    .selectFrom('stationName')
    .selectAll()
    .where('stationId', '=', sql<string>`any(${stationIds})`)
    .execute();
  const rowsById = new Map(rows.map((row) => [row.stationId, row]));
  return records.map((record) => {
    const row = rowsById.get(record.id);
    return row
      ? { ...record, details: { ...record.details, name: row.name, brand: row.brand } }
      : record;
  });
}
