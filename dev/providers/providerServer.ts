import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

export interface ProviderRequest {
  pushToken: string;
  headers: Record<string, string | string[] | undefined>;
  body: unknown;
}

export interface HttpResponse {
  statusCode: number;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  body?: object | string;
}

/** Returns undefined to accept the push, or `disconnect` to drop the connection. */
export type Responder = (
  request: ProviderRequest,
) => HttpResponse | 'disconnect' | undefined | Promise<undefined>;

export interface ProviderServer {
  url: string;
  /** Every request, in order of arrival. */
  requests: ProviderRequest[];
  setResponder: (responder: Responder) => void;
  close: () => Promise<void>;
}

export function encodeResponse({ headers, body }: HttpResponse): {
  headers: Record<string, string>;
  text: string;
} {
  return typeof body === 'object'
    ? { headers: { 'content-type': 'application/json', ...headers }, text: JSON.stringify(body) }
    : { headers: { ...headers }, text: body ?? '' };
}

/** Listens on a free loopback port. `close` also ends the open connections. */
export async function listenOnLoopback(
  server: Server,
): Promise<{ port: number; close: () => Promise<void> }> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      if (!server.listening) return;
      server.close();
      for (const socket of sockets) socket.destroy();
      await once(server, 'close');
    },
  };
}
