import { reportRequestSchema } from '@centilitre/domain';
import type { FastifyInstance } from 'fastify';

import type { Clock } from '../clock';
import type { Database } from '../database/connection';
import { parseRequestInput } from '../http/errors';
import { saveReport } from './saveReport';

export function registerReportRoutes(
  server: FastifyInstance,
  { database, clock }: { database: Database; clock: Clock },
): void {
  server.post('/reports', async (request, reply) => {
    await saveReport(database, parseRequestInput(reportRequestSchema, request.body), clock.now());
    return reply.code(204).send();
  });
}
