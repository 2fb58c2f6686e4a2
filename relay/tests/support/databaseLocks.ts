import { sql } from 'kysely';

import type { Database } from '../../src/database/connection';
import { waitUntil } from './processes';

async function countLocks(database: Database, condition: string) {
  const { rowCount } = await database.pool.query(`
    select from pg_locks
    where database = (select oid from pg_database where datname = current_database())
      and ${condition}`);
  return rowCount;
}

/** Blocks writes to the table while `run` is in progress. */
export function withLockedTable(database: Database, tableName: string, run) {
  return database.sql.transaction().execute(async (transaction) => {
    await sql`lock table ${sql.table(tableName)} in share mode`.execute(transaction);
    return run();
  });
}

export function waitForBlockedQueries(database: Database, queryCount = 1) {
  return waitUntil(async () => (await countLocks(database, 'not granted')) >= queryCount);
}

/** PostgreSQL ends the transaction of a killed relay shortly after the process. */
export function waitForPollLockRelease(database: Database) {
  return waitUntil(async () => (await countLocks(database, "locktype = 'advisory'")) === 0);
}
