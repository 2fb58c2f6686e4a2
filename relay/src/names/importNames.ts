import type { Database } from '../database/connection';
import { lockStationState, saveVersion } from '../stations/stationStore';
import { attachNames, writeNames } from './nameStore';
import { readNamesFile, type NamesFile } from './readNamesFile';

export interface NameImportResult extends Omit<NamesFile, 'names'> {
  nameCount: number;
  /** Stations that the feed lists later get their name then. */
  changedStationCount: number;
}

/** Loads the OpenStreetMap CSV. A station that the file omits keeps its name and brand. */
export async function importNames(database: Database, filePath: string): Promise<NameImportResult> {
  const { names, skippedRowCount, invalidIds } = await readNamesFile(filePath);
  const changedStationCount = await database.sql.transaction().execute(async (transaction) => {
    const state = await lockStationState(transaction, null);
    await writeNames(transaction, names);
    if (!state) return 0;
    const records = await attachNames(transaction, [...state.recordsById.values()], () => true);
    return saveVersion(transaction, state, records, state.header);
  });
  return { nameCount: names.length, skippedRowCount, invalidIds, changedStationCount };
}
