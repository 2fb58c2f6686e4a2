import type { Database } from '@centilitre/relay/database/connection';
import { sql } from 'kysely';

type StationOrigin = 'generated' | 'real';

async function hasTable(database: Database, tableName: string): Promise<boolean> {
  const { rows } = await sql`select where to_regclass(${tableName}) is not null`.execute(
    database.sql,
  );
  return rows.length > 0;
}

async function hasStations(database: Database): Promise<boolean> {
  if (!(await hasTable(database, 'station'))) return false;
  const station = await database.sql.selectFrom('station').select('id').limit(1).executeTakeFirst();
  return station !== undefined;
}

async function readStationOrigin(database: Database): Promise<StationOrigin | undefined> {
  if (!(await hasTable(database, 'dev_database'))) return undefined;
  const { rows } = await sql<{ origin: StationOrigin }>`select origin from dev_database`.execute(
    database.sql,
  );
  return rows[0]?.origin;
}

/**
 * Marks an unused database as the dev server's, for stations of one origin.
 *
 * @throws Error, before any write, when it is a relay's database or holds the other origin.
 */
export async function claimDatabase(
  database: Database,
  databaseAddress: string,
  origin: StationOrigin,
): Promise<void> {
  const storedOrigin = await readStationOrigin(database);
  if (storedOrigin === origin) return;

  const advice = 'set DATABASE_URL to an empty database, or unset it';
  if (storedOrigin !== undefined) {
    throw new Error(
      `database ${databaseAddress} holds ${storedOrigin} stations, which must not mix with the ${origin} stations of this DEV_FEED; ${advice}`,
    );
  }
  if (await hasStations(database)) {
    throw new Error(
      `database ${databaseAddress} belongs to a production relay, so the dev server does not write to it; ${advice}`,
    );
  }
  await sql`create table dev_database as select ${sql.lit(origin)}::text as origin`.execute(
    database.sql,
  );
}
