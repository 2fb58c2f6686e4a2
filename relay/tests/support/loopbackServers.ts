import { createServer as createHttpServer, type ServerResponse } from 'node:http';
import { connect, createServer, type Server, type Socket } from 'node:net';

import pg from 'pg';
import { onTestFinished } from 'vitest';

import { listenOnLoopback } from '../../../dev/providers/providerServer';

async function listenDuringTest(server: Server) {
  const { port, close } = await listenOnLoopback(server);
  onTestFinished(close);
  return port;
}

export type FeedResponder = (response: ServerResponse) => void;

/** Serves the feed over HTTP. A path without a responder gets status 404. */
export async function startFeedServer() {
  const responders: Record<string, FeedResponder> = {};
  const requestedPaths: string[] = [];
  const server = createHttpServer((request, response) => {
    const path = request.url!.replace('/opendata/', '');
    requestedPaths.push(path);
    if (responders[path]) responders[path](response);
    else response.writeHead(404).end();
  });
  const port = await listenDuringTest(server);
  return { baseUrl: `http://127.0.0.1:${port}/opendata/`, responders, requestedPaths };
}

/** Forwards to the test's database, and can drop and refuse connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const sockets = new Set<Socket>();
  let isAvailable = true;
  const server = createServer((client) => {
    if (!isAvailable) return client.destroy();
    const upstream = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    for (const [source, target] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source);
      source.setNoDelay().pipe(target);
      source.on('error', () => target.destroy()).on('close', () => target.destroy());
    }
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${await listenDuringTest(server)}`;
  proxyUrl.searchParams.delete('host');
  return {
    url: proxyUrl.href,
    setAvailable(value: boolean) {
      isAvailable = value;
      if (!value) sockets.forEach((socket) => socket.destroy());
    },
  };
}
