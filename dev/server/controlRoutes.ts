import { fuelCodeSchema, priceSchema, stationIdSchema } from '@centilitre/domain';
import { HttpError, parseRequestInput } from '@centilitre/relay/http/errors';
import type { PollResult } from '@centilitre/relay/polling/pollResult';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod/v3';

import type { ControllableClock } from './controllableClock';
import type { FakePushSender } from './fakePushSender';
import { FAULT_MODES, type FaultInjector } from './faults';
import type { FeedController } from './feedController';

export const CONTROL_ROUTE_PREFIX = '/dev/';

const UPLOAD_LIMIT_BYTES = 100_000_000;

const stationFuelSchema = z.object({ stationId: stationIdSchema, fuel: fuelCodeSchema });
const priceBodySchema = stationFuelSchema.extend({ price: priceSchema });
const shortageBodySchema = stationFuelSchema.extend({ outOfStock: z.boolean() });
const faultBodySchema = z.object({
  target: z.enum(['relay', 'feed', 'push']),
  mode: z.enum(FAULT_MODES),
});
const clockBodySchema = z.object({
  now: z.string().datetime({
    offset: true,
    message: 'must be an ISO instant such as 2026-10-10T20:20:00Z',
  }),
});

interface ControlDependencies {
  feedController: FeedController;
  clock: ControllableClock;
  pushSender: FakePushSender;
  relayFault: FaultInjector;
  feedFault: FaultInjector;
}

function requireIngested(result: PollResult): PollResult {
  if (!result.isIngested) throw new HttpError(422, 'feed_rejected', result.cause);
  return result;
}

function registerUploadRoutes(server: FastifyInstance, feedController: FeedController): void {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
    done(null, body);
  });

  const uploadsByPath = {
    '/dev/feed': feedController.uploadPrices,
    '/dev/daily': feedController.uploadDaily,
  };
  for (const [path, upload] of Object.entries(uploadsByPath)) {
    server.post<{ Body?: Buffer }>(path, { bodyLimit: UPLOAD_LIMIT_BYTES }, async (request) =>
      requireIngested(await upload(request.body ?? Buffer.alloc(0))),
    );
  }
}

export async function registerControlRoutes(
  server: FastifyInstance,
  { feedController, clock, pushSender, relayFault, feedFault }: ControlDependencies,
): Promise<void> {
  // The scope keeps the catch-all body parser away from the JSON routes.
  await server.register(async (scope) => registerUploadRoutes(scope, feedController));

  server.post('/dev/price', async (request) => {
    const { stationId, fuel, price } = parseRequestInput(priceBodySchema, request.body);
    return requireIngested(
      await feedController.editPrices((feed) => feed.setPrice(stationId, fuel, price)),
    );
  });

  server.post('/dev/shortage', async (request) => {
    const { stationId, fuel, outOfStock } = parseRequestInput(shortageBodySchema, request.body);
    return requireIngested(
      await feedController.editPrices((feed) => feed.setShortage(stationId, fuel, outOfStock)),
    );
  });

  server.post('/dev/fault', async (request) => {
    const { target, mode } = parseRequestInput(faultBodySchema, request.body);
    const faultsByTarget = { relay: relayFault, feed: feedFault, push: pushSender };
    faultsByTarget[target].setFaultMode(mode);
    // The relay catches up on changes that were made during the fault.
    if (target === 'feed' && mode === 'none') await feedController.pollFiles();
    return { target, mode };
  });

  server.post('/dev/clock', async (request) => {
    const { now } = parseRequestInput(clockBodySchema, request.body);
    clock.setNow(Date.parse(now));
    return { now };
  });

  server.get('/dev/pushes', async () => pushSender.sentPushes);
}
