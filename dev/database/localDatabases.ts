import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { connectDatabase } from '@centilitre/relay/database/connection';
import { sql } from 'kysely';

const ENV_FILE = new URL('../../.env', import.meta.url);
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

function getServerUrl(): string {
  const username = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${username}@localhost:5432/postgres`;
}

async function executeOnServer(statement: ReturnType<typeof sql>): Promise<unknown[]> {
  const server = await connectDatabase(getServerUrl());
  try {
    return (await statement.execute(server.sql)).rows;
  } finally {
    await server.close();
  }
}

/** Creates the database on the developer's server unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const rows = await executeOnServer(sql`select from pg_database where datname = ${databaseName}`);
  if (rows.length === 0) await executeOnServer(sql`create database ${sql.id(databaseName)}`);

  const databaseUrl = new URL(getServerUrl());
  databaseUrl.pathname = `/${databaseName}`;
  return databaseUrl.href;
}

/** Fails when a client is connected to the database. */
export async function dropDatabase(databaseName: string): Promise<void> {
  await executeOnServer(sql`drop database if exists ${sql.id(databaseName)}`);
}

interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates an empty database for one test or benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `centilitre_test_${randomUUID().replaceAll('-', '')}`;
  return {
    url: await ensureDatabase(databaseName),
    async drop() {
      await executeOnServer(sql`drop database ${sql.id(databaseName)} with (force)`);
    },
  };
}
