import type { FastifyInstance } from 'fastify';

import { sendCompressedJson } from '../http/compressedJson';
import { HttpError } from '../http/errors';
import type { SnapshotCache } from './snapshotCache';

const FIRST_POLL_RETRY_SECONDS = 30;

export function registerSnapshotRoute(server: FastifyInstance, snapshotCache: SnapshotCache): void {
  server.get<{ Querystring: { since?: string } }>('/snapshot', async (request, reply) => {
    const body = snapshotCache.getSnapshotBody(request.query.since);
    if (body === null) {
      const message = 'the relay has not yet ingested the official feed';
      throw new HttpError(503, 'snapshot_unavailable', message, FIRST_POLL_RETRY_SECONDS);
    }
    return sendCompressedJson(reply, await body);
  });
}
