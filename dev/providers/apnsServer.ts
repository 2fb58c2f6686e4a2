import { createSecureServer, type Http2ServerRequest, type Http2ServerResponse } from 'node:http2';
import { json } from 'node:stream/consumers';

import {
  encodeResponse,
  listenOnLoopback,
  type ProviderRequest,
  type ProviderServer,
  type Responder,
} from './providerServer';

const DEVICE_PATH_PATTERN = /^\/3\/device\/(.+)$/;

/** An HTTP/2 TLS server with the APNs request format. */
export async function startApnsServer(tls: { key: string; cert: string }): Promise<ProviderServer> {
  const requests: ProviderRequest[] = [];
  let responder: Responder = () => undefined;

  async function handleRequest(
    request: Http2ServerRequest,
    reply: Http2ServerResponse,
  ): Promise<void> {
    const pushToken = DEVICE_PATH_PATTERN.exec(request.url)?.[1] ?? '';
    const providerRequest = { pushToken, headers: request.headers, body: await json(request) };
    requests.push(providerRequest);

    const response = pushToken
      ? ((await responder(providerRequest)) ?? { statusCode: 200 })
      : { statusCode: 404, body: { reason: 'BadPath' } };
    if (response === 'disconnect') {
      request.stream.session?.destroy();
      return;
    }
    const { headers, text } = encodeResponse(response);
    reply.writeHead(response.statusCode, headers).end(text);
  }

  const server = createSecureServer(tls, (request, reply) => {
    // A client that is killed interrupts its request.
    handleRequest(request, reply).catch(() => request.stream.destroy());
  });
  const { port, close } = await listenOnLoopback(server);
  return {
    url: `https://127.0.0.1:${port}`,
    requests,
    setResponder: (newResponder) => void (responder = newResponder),
    close,
  };
}
