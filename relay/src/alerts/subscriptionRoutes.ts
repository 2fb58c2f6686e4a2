import { installIdSchema, subscriptionRequestSchema } from '@centilitre/domain';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod/v3';

import type { Clock } from '../clock';
import type { Database } from '../database/connection';
import { parseRequestInput } from '../http/errors';
import { deleteInstall, saveSubscription } from './subscriptionStore';

const deletionParamsSchema = z.object({ installId: installIdSchema });

export function registerSubscriptionRoutes(
  server: FastifyInstance,
  { database, clock }: { database: Database; clock: Clock },
): void {
  server.post('/subscription', async (request, reply) => {
    const subscription = parseRequestInput(subscriptionRequestSchema, request.body);
    await saveSubscription(database, subscription, clock.now());
    return reply.code(204).send();
  });

  // An unknown installId gets the same response, so that the route confirms none.
  server.delete('/subscription/:installId', async (request, reply) => {
    const { installId } = parseRequestInput(deletionParamsSchema, request.params);
    await deleteInstall(database, installId);
    return reply.code(204).send();
  });
}
