import { promisify } from 'node:util';
import { gunzip, gzip, type ZlibOptions } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

const compress = promisify(gzip);
const decompress = promisify(gunzip);

export function compressJson(value: unknown, options: ZlibOptions = {}): Promise<Buffer> {
  // As a buffer, so that the text is collected before the compression ends.
  return compress(Buffer.from(JSON.stringify(value)), options);
}

/** Sends public data that a CDN may cache for 30 seconds and a phone's HTTP cache may not. */
export async function sendCompressedJson(reply: FastifyReply, gzipBytes: Buffer): Promise<Buffer> {
  const acceptsGzip = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']) !== null;
  const previousVary = reply.getHeader('vary');
  reply.headers({
    'content-type': 'application/json; charset=utf-8',
    'cache-control': 'public, max-age=0, s-maxage=30',
    vary: previousVary === undefined ? 'Accept-Encoding' : `Accept-Encoding, ${previousVary}`,
  });
  if (!acceptsGzip) return decompress(gzipBytes);
  reply.header('content-encoding', 'gzip');
  return gzipBytes;
}
