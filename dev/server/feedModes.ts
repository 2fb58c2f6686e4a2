import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Clock } from '@centilitre/relay/clock';
import type { Database } from '@centilitre/relay/database/connection';
import { migrateDatabase } from '@centilitre/relay/database/migrate';
import { writeNationalAverages, writeStationHistory } from '@centilitre/relay/history/historyStore';
import { importNames } from '@centilitre/relay/names/importNames';
import { sql } from 'kysely';

import { shiftTimestamps, unzipFeedXml } from '../feed/editFeedXml';
import { createFakeFeed, type FakeFeed } from '../feed/fakeFeed';
import { buildFeedXml } from '../feed/feedFile';
import { generateNationalAverages, generateStationHistory } from '../generator/generateHistory';
import { buildNamesCsv, buildStationAt, isInInstantFeed } from '../generator/generateStations';
import { generateStationProfiles, type StationProfile } from '../generator/stationProfiles';

/** The values of `DEV_FEED`. */
export type FeedMode = 'generated' | 'live' | 'none' | { zipPath: string };

export interface PreparedFeed {
  /** Absent when the relay polls the official feed. */
  fakeFeed?: FakeFeed;
  /** Present when the database holds generated stations. */
  generatedStationIds?: ReadonlySet<string>;
}

export function parseFeedMode(text: string | undefined, baseDirectory: string): FeedMode {
  if (!text) return 'generated';
  if (text === 'generated' || text === 'live' || text === 'none') return text;
  return { zipPath: path.resolve(baseDirectory, text) };
}

/**
 * An earlier run may have stored edits or a future clock, against which the relay would reject the
 * first file as older or too short. Subscriptions, cooldowns and reports stay.
 */
async function clearStations(database: Database): Promise<void> {
  await migrateDatabase(database);
  await sql`truncate station, snapshot_version`.execute(database.sql);
}

async function importGeneratedNames(
  database: Database,
  profiles: readonly StationProfile[],
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'centilitre-names-'));
  try {
    const filePath = path.join(directory, 'names.csv');
    await writeFile(filePath, buildNamesCsv(profiles.map((profile) => profile.details)));
    await importNames(database, filePath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function prepareGeneratedFeed(database: Database, clock: Clock): Promise<PreparedFeed> {
  const profiles = generateStationProfiles();
  const listedProfiles = profiles.filter(isInInstantFeed);
  const closedProfiles = profiles.filter((profile) => profile.closurePlan !== null);

  await clearStations(database);
  await sql`truncate station_history, national_average`.execute(database.sql);
  await importGeneratedNames(database, profiles);
  await writeStationHistory(database.sql, generateStationHistory(profiles, clock.now()));
  await writeNationalAverages(database.sql, generateNationalAverages(profiles, clock.now()));

  return {
    generatedStationIds: new Set(profiles.map((profile) => profile.details.id)),
    fakeFeed: createFakeFeed({
      clock,
      buildPricesXml: (now) =>
        buildFeedXml(listedProfiles.map((profile) => buildStationAt(profile, now))),
      buildDailyXml: (now) =>
        buildFeedXml(
          closedProfiles.map((profile) => buildStationAt(profile, now)),
          'daily',
        ),
    }),
  };
}

async function readZipFile(zipPath: string): Promise<string> {
  try {
    return await unzipFeedXml(await readFile(zipPath));
  } catch (cause) {
    throw new Error(`DEV_FEED must be live, none or the path of a feed ZIP, received ${zipPath}`, {
      cause,
    });
  }
}

export async function prepareFeed(
  mode: FeedMode,
  database: Database,
  clock: Clock,
): Promise<PreparedFeed> {
  if (mode === 'live') return {};
  if (mode === 'none') return { fakeFeed: createFakeFeed({ clock }) };
  if (mode === 'generated') return prepareGeneratedFeed(database, clock);

  const xml = shiftTimestamps(await readZipFile(mode.zipPath), clock.now());
  await clearStations(database);
  return { fakeFeed: createFakeFeed({ clock, buildPricesXml: () => xml }) };
}
