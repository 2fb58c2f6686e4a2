import { randomBytes } from 'node:crypto';

import { FUEL_CODES, type SnapshotHeader, type StationDetails } from '@centilitre/domain';
import isEqual from 'fast-deep-equal';
import { sql } from 'kysely';

import { iterateBatches } from '../batches';
import { acquireLock } from '../database/advisoryLocks';
import type { DatabaseTransaction } from '../database/connection';
import { internJsonValue, internText } from '../memoize';
import {
  isSameFuelState,
  NOT_SOLD_STATE,
  type FuelStates,
  type StationRecord,
  type StationState,
} from './stationRecord';

/** About two days of polls. An older `since` gets the full snapshot. */
export const RETAINED_VERSION_COUNT = 300;

/** Stations repeat the same days and service labels, which then take memory only once. */
function internDetails(details: StationDetails): StationDetails {
  return {
    ...details,
    hours: details.hours.map(internJsonValue),
    services: details.services.map(internText),
  };
}

/** Returns the records of `base`, updated with the rows that have changed since. */
async function loadRecords(
  transaction: DatabaseTransaction,
  base: StationState | null,
): Promise<Map<string, StationRecord>> {
  const recordsById = new Map(base?.recordsById);
  const changedRows = await transaction
    .selectFrom('station')
    .select('id')
    .where('sequence', '>', base?.sequence ?? 0)
    .execute();
  for await (const ids of iterateBatches(changedRows.map((row) => row.id))) {
    const records = await transaction
      .selectFrom('station')
      .selectAll()
      .where('id', '=', sql<string>`any(${ids})`)
      .execute();
    for (const record of records) {
      const previous = recordsById.get(record.id);
      const hasSameDetails = previous?.detailsSequence === record.detailsSequence;
      record.details = hasSameDetails ? previous.details : internDetails(record.details);
      recordsById.set(record.id, record);
    }
  }
  return recordsById;
}

/**
 * Returns null before the first poll. Only the rows that changed since `cachedState` are read,
 * unless the database does not know its version, as after a restore.
 */
export async function loadStationState(
  transaction: DatabaseTransaction,
  cachedState: StationState | null,
): Promise<StationState | null> {
  const versions = await transaction
    .selectFrom('snapshotVersion')
    .selectAll()
    .orderBy('sequence')
    .execute();
  const latest = versions.at(-1);
  if (!latest) return null;
  if (latest.version === cachedState?.header.version) return cachedState;

  const sequencesByVersion = new Map(versions.map((row) => [row.version, row.sequence]));
  const base =
    cachedState && sequencesByVersion.has(cachedState.header.version) ? cachedState : null;

  const recordsById = await loadRecords(transaction, base);
  // Caching this state would serve an empty snapshot until the next version, and corrupt that one.
  if (recordsById.size === 0) {
    throw new Error(`snapshot version ${latest.version} has no stations; a restore is incomplete`);
  }

  return {
    header: {
      version: latest.version,
      polledAt: latest.polledAt.getTime(),
      newestPriceAt: latest.newestPriceAt?.getTime() ?? null,
    },
    sequence: latest.sequence,
    sequencesByVersion,
    recordsById,
  };
}

/** Excludes other writers until `transaction` ends, and returns the state that they left. */
export async function lockStationState(
  transaction: DatabaseTransaction,
  cachedState: StationState | null,
): Promise<StationState | null> {
  await acquireLock(transaction, 'stationWrite');
  return loadStationState(transaction, cachedState);
}

/** Marks the parts of `next` that differ from `previous`. Returns null when none does. */
function assignSequences(
  previous: StationRecord | undefined,
  next: StationRecord,
  sequence: number,
): StationRecord | null {
  if (next === previous) return null;
  const hasSameDetails =
    previous?.isRemoved === next.isRemoved && isEqual(previous.details, next.details);
  let isChanged =
    !hasSameDetails ||
    previous.isInFeed !== next.isInFeed ||
    !isEqual(previous.declaredClosure, next.declaredClosure);

  const fuels: FuelStates = { ...previous?.fuels };
  for (const fuel of FUEL_CODES) {
    const nextState = next.fuels[fuel] ?? NOT_SOLD_STATE;
    if (isSameFuelState(fuels[fuel] ?? NOT_SOLD_STATE, nextState)) continue;
    fuels[fuel] = { ...nextState, sequence };
    isChanged = true;
  }
  if (!isChanged) return null;
  const detailsSequence = hasSameDetails ? previous.detailsSequence : sequence;
  return { ...next, sequence, detailsSequence, fuels };
}

async function upsertRecords(
  transaction: DatabaseTransaction,
  records: StationRecord[],
): Promise<void> {
  await sql`
    insert into station
      (id, sequence, details_sequence, is_in_feed, is_removed, details, declared_closure, fuels)
    select * from json_to_recordset(${JSON.stringify(records)}) as record (
      id text, sequence integer, "detailsSequence" integer, "isInFeed" boolean,
      "isRemoved" boolean, details json, "declaredClosure" json, fuels json
    )
    on conflict (id) do update set
      sequence = excluded.sequence, details_sequence = excluded.details_sequence,
      is_in_feed = excluded.is_in_feed, is_removed = excluded.is_removed,
      details = excluded.details, declared_closure = excluded.declared_closure,
      fuels = excluded.fuels
  `.execute(transaction);
}

/**
 * Stores a new version that follows `state`, which `lockStationState` returned. Writes only the
 * `records` that differ from it, and returns their count.
 */
export async function saveVersion(
  transaction: DatabaseTransaction,
  state: StationState | null,
  records: Iterable<StationRecord>,
  { polledAt, newestPriceAt }: Omit<SnapshotHeader, 'version'>,
): Promise<number> {
  const sequence = (state?.sequence ?? 0) + 1;
  let changedCount = 0;
  for await (const batch of iterateBatches(records)) {
    const changedRecords = batch.flatMap(
      (record) => assignSequences(state?.recordsById.get(record.id), record, sequence) ?? [],
    );
    if (changedRecords.length > 0) await upsertRecords(transaction, changedRecords);
    changedCount += changedRecords.length;
  }

  await transaction
    .insertInto('snapshotVersion')
    .values({
      sequence,
      // Random, so that a restored database never gives an old version to other content.
      version: randomBytes(8).toString('hex'),
      polledAt: new Date(polledAt),
      newestPriceAt: newestPriceAt === null ? null : new Date(newestPriceAt),
    })
    .execute();
  await transaction
    .deleteFrom('snapshotVersion')
    .where('sequence', '<=', sequence - RETAINED_VERSION_COUNT)
    .execute();
  return changedCount;
}
