import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { decodeSnapshot, type FuelCode } from '@centilitre/domain';
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';

import { buildFeedZip, type FeedStation } from '../../../dev/feed/feedFile';
import { createFakePushSender } from '../../../dev/server/fakePushSender';
import { createTestDatabase } from '../../../dev/tests/support/testDatabase';
import { loadConfig } from '../../src/config';
import { createRelay } from '../../src/createRelay';
import { connectDatabase } from '../../src/database/connection';
import type { FeedSource } from '../../src/feed/feedSource';
import { DEFAULT_TIME, STATION_ID, toInstant } from './feedFixtures';

export { createTestDatabase };

interface TestRelayOptions {
  databaseUrl?: string;
  feedSource?: FeedSource;
  environment?: Record<string, string>;
}

export async function writeTemporaryFile(content: string | Buffer) {
  const directory = await mkdtemp(path.join(tmpdir(), 'centilitre-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'input');
  await writeFile(filePath, content);
  return filePath;
}

/** Creates a relay that lasts for the current test. Times are Paris wall-clock text. */
export async function createTestRelay(options: TestRelayOptions = {}) {
  const databaseUrl = options.databaseUrl ?? (await createTestDatabase());
  const database = await connectDatabase(databaseUrl);
  const logLines: string[] = [];
  const pushSender = createFakePushSender();
  let now = toInstant(DEFAULT_TIME);
  let zipBytes: Buffer = Buffer.alloc(0);
  const clock = { now: () => now };

  const relay = await createRelay({
    config: loadConfig({
      DATABASE_URL: databaseUrl,
      PORT: '0',
      POLLING_ENABLED: 'false',
      ...options.environment,
    }),
    database,
    feedSource: options.feedSource ?? {
      fetchPrices: async () => zipBytes,
      fetchDaily: async () => zipBytes,
    },
    pushSender,
    clock,
    logger: pino({ level: 'trace' }, { write: (line) => logLines.push(line) }),
  });
  onTestFinished(async () => {
    await relay.stop();
    await database.close();
  });

  function setTime(time: string) {
    now = toInstant(time);
  }
  async function getJson(url: string) {
    const response = await relay.server.inject(url);
    expect(response.statusCode, response.body).toBe(200);
    return response.json();
  }
  async function getSnapshot() {
    return decodeSnapshot(await getJson('/snapshot'));
  }
  async function getStation(id = STATION_ID) {
    return (await getSnapshot()).stationsById.get(id);
  }
  async function tryPoll(stations: FeedStation[], time?: string) {
    if (time) setTime(time);
    zipBytes = await buildFeedZip(stations);
    return relay.pollFeed();
  }

  return {
    ...relay,
    databaseUrl,
    database,
    clock,
    logLines,
    pushSender,
    setTime,
    getJson,
    getSnapshot,
    getStation,
    tryPoll,
    /** Fails the test if the file is rejected. */
    async poll(stations: FeedStation[], time?: string) {
      const result = await tryPoll(stations, time);
      if (!result.isIngested) throw new Error(result.cause);
      return result;
    },
    /** Queues the job that the cron schedule queues. */
    queueScheduledPoll: () => database.pool.query("select graphile_worker.add_job('poll_feed')"),
    async pollDaily(stations: FeedStation[]) {
      zipBytes = await buildFeedZip(stations, 'daily');
      return relay.pollClosures();
    },
    async getPrice(fuel: FuelCode = 'diesel') {
      return (await getStation())?.prices[fuel];
    },
    /** Returns the station's diesel prices by date. */
    async getHistory(days = 365) {
      const { points } = await getJson(`/history?stationId=${STATION_ID}&fuel=diesel&days=${days}`);
      return Object.fromEntries(points.map(({ date, price }) => [date, price]));
    },
  };
}
