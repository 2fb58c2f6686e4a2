import { STATUS_CODES } from 'node:http';

import { MINUTE_MS, SECOND_MS } from '@centilitre/domain';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import type { Logger } from 'pino';

import type { RelayConfig } from '../config';
import { isDatabaseUnavailable } from '../database/connectionErrors';
import { describeError } from '../describeError';
import { HttpError } from './errors';

const BODY_LIMIT_BYTES = 64 * 1024;
/** The time to receive a whole request. */
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
/** The time for which a socket may be inactive while a request is in progress. */
const SOCKET_TIMEOUT_MS = MINUTE_MS;
/** Zero would disable the timeout. */
const CLOSING_KEEP_ALIVE_MS = 1;
const RATE_LIMIT_ADDRESS_COUNT = 100_000;
const DATABASE_RETRY_SECONDS = 10;

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500 } = error;
  if (statusCode < 500) {
    const code = STATUS_CODES[statusCode]?.toLowerCase().replaceAll(' ', '_');
    return new HttpError(
      statusCode,
      statusCode === 400 || !code ? 'invalid_request' : code,
      error.message,
    );
  }
  // Only the routes that query the database have a handler timeout.
  return isDatabaseUnavailable(error) || error.code === 'FST_ERR_HANDLER_TIMEOUT'
    ? new HttpError(
        503,
        'database_unavailable',
        'the database is unavailable',
        DATABASE_RETRY_SECONDS,
      )
    : new HttpError(500, 'internal_error', 'the request failed unexpectedly');
}

/** Creates a server with the relay's limits and error format, and no routes. */
export async function createServer(config: RelayConfig, logger: Logger): Promise<FastifyInstance> {
  function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
    const { statusCode, code, message, retryAfterSeconds } = toHttpError(error);
    if (statusCode >= 500 && !(error instanceof HttpError)) {
      const route = `${request.method} ${request.routeOptions.url}`;
      const stack = statusCode === 500 ? error.stack : undefined;
      logger.error({ route, statusCode, cause: describeError(error), stack }, 'request failed');
    }
    if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
    reply.code(statusCode).header('cache-control', 'no-store').send({ code, message });
  }

  // Fastify gets no logger: its messages quote IP addresses and URLs, and one URL has an installId.
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    // Requests on open connections are answered normally while the relay stops.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  server.setErrorHandler(sendError);
  // Closing ends only idle connections. One with a request in progress must end after its response.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = CLOSING_KEEP_ALIVE_MS;
  });

  await server.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    cache: RATE_LIMIT_ADDRESS_COUNT,
    // A CDN would serve one client's counters to the others.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { max }) =>
      new HttpError(429, 'rate_limited', `the limit is ${max} requests per minute`),
  });
  server.setNotFoundHandler({ preHandler: server.rateLimit() }, (request) => {
    throw new HttpError(404, 'route_not_found', `no ${request.method} route has this path`);
  });
  return server;
}
