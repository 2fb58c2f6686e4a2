import { createServer, type IncomingMessage } from 'node:http';
import { json, text } from 'node:stream/consumers';

import {
  encodeResponse,
  listenOnLoopback,
  type HttpResponse,
  type ProviderRequest,
  type ProviderServer,
  type Responder,
} from './providerServer';

export const FCM_PROJECT_ID = 'centilitre-test';
export const OAUTH_TOKEN_PATH = '/token';

const SEND_PATH = `/v1/projects/${FCM_PROJECT_ID}/messages:send`;
const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

export interface FcmServer extends ProviderServer {
  /** The form of each OAuth request. The nth one is granted `access-token-<n>`. */
  tokenRequests: URLSearchParams[];
}

/** An HTTP server with the FCM v1 send route and Google's OAuth token route. */
export async function startFcmServer(): Promise<FcmServer> {
  const requests: ProviderRequest[] = [];
  const tokenRequests: URLSearchParams[] = [];
  let responder: Responder = () => undefined;

  async function computeResponse(request: IncomingMessage): Promise<HttpResponse | 'disconnect'> {
    if (request.url === OAUTH_TOKEN_PATH) {
      const tokenNumber = tokenRequests.push(new URLSearchParams(await text(request)));
      const body = {
        access_token: `access-token-${tokenNumber}`,
        token_type: 'Bearer',
        expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      };
      return { statusCode: 200, body };
    }
    if (request.url !== SEND_PATH) {
      return { statusCode: 404, body: { error: { code: 404, status: 'NOT_FOUND' } } };
    }

    const body = (await json(request)) as { message: { token: string } };
    const providerRequest = { pushToken: body.message.token, headers: request.headers, body };
    const name = `projects/${FCM_PROJECT_ID}/messages/${requests.push(providerRequest)}`;
    return (await responder(providerRequest)) ?? { statusCode: 200, body: { name } };
  }

  const server = createServer((request, reply) => {
    computeResponse(request).then(
      (response) => {
        if (response === 'disconnect') return reply.destroy();
        const encodedResponse = encodeResponse(response);
        return reply
          .writeHead(response.statusCode, encodedResponse.headers)
          .end(encodedResponse.text);
      },
      // A client that is killed interrupts its request.
      () => reply.destroy(),
    );
  });
  const { port, close } = await listenOnLoopback(server);
  return {
    url: `http://127.0.0.1:${port}`,
    requests,
    tokenRequests,
    setResponder: (newResponder) => void (responder = newResponder),
    close,
  };
}
