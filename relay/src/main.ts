import { pino } from 'pino';

import { systemClock } from './clock';
import { loadConfig, loadEnvironment } from './config';
import { createRelay } from './createRelay';
import { connectDatabase } from './database/connection';
import { describeError } from './describeError';
import { createHttpFeedSource } from './feed/feedSource';
import { createPushSender } from './push/createPushSender';
import { loadPushConfig } from './push/pushConfig';

/** The listeners stay, so that a repeated signal does not interrupt the stop. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runRelay(): Promise<void> {
  const stopSignal = waitForStopSignal();
  const environment = loadEnvironment();
  const config = loadConfig(environment);
  const logger = pino({ level: config.logLevel });

  const pushSender = createPushSender(loadPushConfig(environment));
  for (const platform of ['ios', 'android'] as const) {
    if (pushSender.platforms.includes(platform)) continue;
    logger.warn({ platform }, 'push credentials are missing, so this platform gets no alerts');
  }

  const database = await connectDatabase(config.databaseUrl);
  const feedSource = createHttpFeedSource({
    baseUrl: config.feedBaseUrl,
    timeoutMs: config.feedTimeoutMs,
  });
  const clock = systemClock;
  const relay = await createRelay({ config, database, feedSource, pushSender, clock, logger });
  await relay.start();

  const signal = await stopSignal;
  logger.info({ signal }, 'relay stopping');
  await relay.stop();
  await Promise.all([pushSender.close(), database.close()]);
  logger.info('relay stopped');
}

try {
  await runRelay();
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
