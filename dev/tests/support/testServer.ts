import { decodeSnapshot } from '@centilitre/domain';
import { onTestFinished } from 'vitest';

import { buildFeedZip, type FeedStation } from '../../feed/feedFile';
import {
  createDevServer,
  type DevServer,
  type DevServerOptions,
} from '../../server/createDevServer';
import { buildFeedStation as buildEmptyStation, STATION_ID } from './feedStation';
import { createTestDatabase } from './testDatabase';

export { createTestDatabase, STATION_ID };

export const NOW = Date.parse('2026-10-14T12:20:00Z');

export function buildFeedStation(overrides: Partial<FeedStation> = {}): FeedStation {
  return buildEmptyStation({
    prices: [{ fuel: 'diesel', price: 1.789, updatedAt: '2026-10-14 08:00:00' }],
    shortages: [{ fuel: 'sp95', type: 'temporaire', since: '2026-10-13 08:00:00' }],
    ...overrides,
  });
}

export function createClient(server: DevServer) {
  const get = (path: string, headers = {}) => fetch(server.url + path, { headers });
  const post = (path: string, body: unknown) =>
    fetch(server.url + path, {
      method: 'POST',
      headers: { 'content-type': Buffer.isBuffer(body) ? 'application/zip' : 'application/json' },
      body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
  const getJson = async (path: string) => (await get(path)).json();
  const getSnapshot = async () => decodeSnapshot(await getJson('/snapshot'));
  const getStation = async (id = STATION_ID) => (await getSnapshot()).stationsById.get(id);
  return { ...server, get, post, getJson, getSnapshot, getStation };
}

/** Starts a server that stops with the test, unless the test stops it first. */
export async function startServer(options: Partial<DevServerOptions> = {}) {
  const server = await createDevServer({
    feed: 'none',
    host: '127.0.0.1',
    port: 0,
    now: NOW,
    ...options,
    databaseUrl: options.databaseUrl ?? (await createTestDatabase()),
  });
  onTestFinished(server.stop);
  return createClient(server);
}

export async function startServerWithFeed(stations = [buildFeedStation()]) {
  const server = await startServer();
  await server.post('/dev/feed', await buildFeedZip(stations));
  return server;
}
