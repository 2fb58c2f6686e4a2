import { JWT } from 'google-auth-library';

import type { FcmConfig } from './pushConfig';
import { REQUEST_TIMEOUT_MS } from './retryDelays';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

interface AccessTokenSource {
  getAccessToken: () => Promise<string>;
  /** Makes the next `getAccessToken` request a new token, unless this one is already replaced. */
  invalidateAccessToken: (accessToken: string) => void;
}

function createClient({ clientEmail, privateKey, tokenUrl }: FcmConfig): JWT {
  return new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: [MESSAGING_SCOPE],
    transporterOptions: {
      timeout: REQUEST_TIMEOUT_MS,
      // The library ignores the key file's `token_uri`.
      fetchImplementation: (_url, request) => fetch(tokenUrl, request),
    },
  });
}

export function createAccessTokenSource(config: FcmConfig): AccessTokenSource {
  let client = createClient(config);
  // Near the token's expiry, the library would make one request for each concurrent caller.
  let pendingRequest: Promise<string> | undefined;

  async function requestAccessToken(): Promise<string> {
    const { token } = await client.getAccessToken();
    if (!token) throw new Error('the OAuth response has no access_token');
    return token;
  }

  return {
    getAccessToken() {
      pendingRequest ??= requestAccessToken().finally(() => (pendingRequest = undefined));
      return pendingRequest;
    },
    invalidateAccessToken(accessToken) {
      if (client.credentials.access_token === accessToken) client = createClient(config);
    },
  };
}
