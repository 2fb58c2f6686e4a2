import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';

import type { DatabaseSchema } from './schema';

const CONNECTION_TIMEOUT_MS = 5000;
/** Without TCP keep-alive, a query to a host that has vanished never settles. */
const KEEP_ALIVE_DELAY_MS = 10_000;

export interface Database {
  /** The query builder. Identifiers are camelCase in TypeScript and snake_case in SQL. */
  sql: Kysely<DatabaseSchema>;
  /** The same connections, for the job queue. */
  pool: pg.Pool;
  close: () => Promise<void>;
}

export type DatabaseTransaction = Transaction<DatabaseSchema>;

/** Names the server without its password. */
export function describeDatabaseAddress(databaseUrl: string): string {
  const { host, port, database, user } = new pg.Client({ connectionString: databaseUrl });
  return `${host}:${port}/${database} as ${user}`;
}

/** @throws Error naming the address and `DATABASE_URL` when the server is unreachable. */
export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // Without listeners, a dropped connection would end the process. The pool replaces the
  // connection, and a query that was using it rejects with the cause.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  try {
    await pool.query('select 1');
  } catch (cause) {
    await pool.end();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `cannot connect to PostgreSQL at ${describeDatabaseAddress(databaseUrl)} (${message || code}); check DATABASE_URL`,
      { cause },
    );
  }

  const sql = new Kysely<DatabaseSchema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { sql, pool, close: () => pool.end() };
}
