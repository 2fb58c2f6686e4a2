import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { describeDatabaseAddress } from '@centilitre/relay/database/connection';
import { pino } from 'pino';
import { z } from 'zod';

import { createDevServer, type DevServer } from './createDevServer';
import { parseFeedMode } from './feedModes';
import { selectDatabase } from './selectDatabase';

const DEFAULT_PORT = 4000;
const portSchema = z.coerce.number().int().min(0).max(65_535);

/** Returns the port that `variableName` sets, after checking that it is free. */
export async function readFreePort(
  variableName: string,
  defaultPort: number,
  host: string,
): Promise<number> {
  const text = process.env[variableName] || String(defaultPort);
  const { data: port } = portSchema.safeParse(text);
  if (port === undefined) {
    throw new Error(`${variableName} must be between 0 and 65535, received ${text}`);
  }

  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (cause) {
    throw new Error(`port ${port} is not available; set ${variableName}`, { cause });
  }
  await once(probe.close(), 'close');
  return port;
}

/** Starts the dev server that the environment and `.env` describe. */
export async function startFromEnvironment(host: string): Promise<DevServer> {
  // npm runs scripts from the repository root, and names the user's directory in INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  const feed = parseFeedMode(process.env.DEV_FEED, baseDirectory);
  // The port comes first: a second start must not rewrite the database of a running server.
  const port = await readFreePort('PORT', DEFAULT_PORT, host);
  const databaseUrl = await selectDatabase(feed, port);

  console.log(`Feed:       ${typeof feed === 'string' ? feed : feed.zipPath}`);
  console.log(`Database:   ${describeDatabaseAddress(databaseUrl)}`);
  return createDevServer({
    databaseUrl,
    feed,
    host,
    port,
    logger: pino({ level: process.env.LOG_LEVEL || 'warn', base: null }),
    namesPath: process.env.DEV_NAMES && path.resolve(baseDirectory, process.env.DEV_NAMES),
    feedBaseUrl: process.env.FEED_BASE_URL,
  });
}

/** Resolves on Ctrl-C or SIGTERM. The listeners stay, because npm and tsx repeat the signal. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}
