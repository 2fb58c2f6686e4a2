import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Migrator, type Migration } from 'kysely';

import type { Database } from './connection';

const MIGRATION_DIRECTORY = new URL('migrations/', import.meta.url);

async function loadMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    const moduleUrl = new URL(fileName, MIGRATION_DIRECTORY);
    migrations[path.parse(fileName).name] = (await import(moduleUrl.href)) as Migration;
  }
  return migrations;
}

/** Brings the schema up to date. */
export async function migrateDatabase(database: Database): Promise<void> {
  await migrateJobQueue({ pgPool: database.pool });
  const migrator = new Migrator({ db: database.sql, provider: { getMigrations: loadMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('database migration failed', { cause: error });
}
