import { setImmediate } from 'node:timers/promises';
import { constants } from 'node:zlib';

import type { Database } from '../database/connection';
import { compressJson } from '../http/compressedJson';
import { createSerialQueue } from '../serialQueue';
import type { StationState } from '../stations/stationRecord';
import { loadStationState } from '../stations/stationStore';
import { buildSnapshotBody } from './snapshotBody';

/** Bodies are gzip-compressed JSON. */
export interface SnapshotCache {
  /** Null before the first poll. */
  getState: () => StationState | null;
  /** The changes since `since`, or the full snapshot if that version is unknown or absent. */
  getSnapshotBody: (since: string | undefined) => Promise<Buffer> | null;
  /** Calls `buildBody` once per `key` and snapshot version, and again after a failure. */
  getCachedBody: (key: string, buildBody: () => Promise<Buffer>) => Promise<Buffer>;
  /** Loads the database's latest version. On failure, the cached version stays. */
  refresh: () => Promise<void>;
}

const FULL_SNAPSHOT_KEY = 'snapshot';
/** Short blocks suit columns of differing content. Level 9 saves 3% more in four times as long. */
const FULL_SNAPSHOT_COMPRESSION = { level: 6, memLevel: 7, strategy: constants.Z_FILTERED };

async function compressSnapshot(state: StationState, baseVersion: string | null): Promise<Buffer> {
  const body = await buildSnapshotBody(state, baseVersion);
  await setImmediate();
  return compressJson(body, baseVersion === null ? FULL_SNAPSHOT_COMPRESSION : {});
}

export function createSnapshotCache(database: Database): SnapshotCache {
  const refreshQueue = createSerialQueue();
  let state: StationState | null = null;
  let bodiesByKey = new Map<string, Promise<Buffer>>();

  function getCachedBody(key: string, buildBody: () => Promise<Buffer>): Promise<Buffer> {
    const versionBodies = bodiesByKey;
    let body = versionBodies.get(key);
    if (!body) {
      body = buildBody();
      versionBodies.set(key, body);
      body.catch(() => versionBodies.delete(key));
    }
    return body;
  }

  function getSnapshotBody(since: string | undefined): Promise<Buffer> | null {
    const currentState = state;
    if (!currentState) return null;
    return since !== undefined && currentState.sequencesByVersion.has(since)
      ? getCachedBody(`snapshot/${since}`, () => compressSnapshot(currentState, since))
      : getCachedBody(FULL_SNAPSHOT_KEY, () => compressSnapshot(currentState, null));
  }

  async function loadLatestVersion(): Promise<void> {
    const latest = await database.sql
      .selectFrom('snapshotVersion')
      .select('version')
      .orderBy('sequence', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (latest?.version === state?.header.version) return;

    const nextState = await database.sql
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((transaction) => loadStationState(transaction, state));
    // Compressing before the switch keeps requests from waiting for the full snapshot.
    const nextBodies = new Map<string, Promise<Buffer>>();
    if (nextState) {
      nextBodies.set(FULL_SNAPSHOT_KEY, Promise.resolve(await compressSnapshot(nextState, null)));
    }
    state = nextState;
    bodiesByKey = nextBodies;
  }

  return {
    getState: () => state,
    getSnapshotBody,
    getCachedBody,
    refresh: () => refreshQueue.run(loadLatestVersion),
  };
}
