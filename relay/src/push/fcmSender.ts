import { PUSH_CHANNEL_IDS, SECOND_MS } from '@centilitre/domain';
import { z } from 'zod';

import { createAccessTokenSource } from './fcmAccessToken';
import type { FcmConfig } from './pushConfig';
import type { PlatformSender, PushMessage, PushResult } from './pushSender';
import {
  CONFIGURATION_RETRY_DELAY_MS,
  OUTAGE_RETRY_DELAY_MS,
  QUOTA_RETRY_DELAY_MS,
  REQUEST_TIMEOUT_MS,
} from './retryDelays';

const FCM_ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
const BAD_REQUEST_TYPE = 'type.googleapis.com/google.rpc.BadRequest';

const errorDetailSchema = z.object({
  '@type': z.string(),
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).optional(),
});

const errorBodySchema = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(errorDetailSchema).default([]),
  }),
});

interface FcmResponse {
  statusCode: number;
  retryAfter: string | null;
  /** Undefined for a success, and for an error page that does not come from FCM. */
  error?: z.infer<typeof errorBodySchema>['error'];
}

function buildRequestBody(message: PushMessage): string {
  return JSON.stringify({
    message: {
      token: message.pushToken,
      notification: { title: message.title, body: message.body },
      // expo-notifications parses `data.body` and exposes the result to the app.
      data: { body: JSON.stringify(message.payload) },
      android: {
        priority: 'HIGH',
        ttl: `${message.timeToLiveSeconds}s`,
        notification: {
          channel_id: message.isSilent ? PUSH_CHANNEL_IDS.silent : PUSH_CHANNEL_IDS.audible,
          tag: message.collapseId,
        },
      },
    },
  });
}

async function readResponse(response: Response): Promise<FcmResponse> {
  const text = await response.text();
  const isJsonError = !response.ok && response.headers.get('content-type')?.includes('json');
  return {
    statusCode: response.status,
    retryAfter: response.headers.get('retry-after'),
    error: isJsonError ? errorBodySchema.safeParse(JSON.parse(text)).data?.error : undefined,
  };
}

function classifyResponse({ statusCode, retryAfter, error }: FcmResponse): PushResult {
  if (statusCode === 200) return { status: 'accepted' };

  const errorCode = error?.details.find((detail) => detail['@type'] === FCM_ERROR_TYPE)?.errorCode;
  const badRequest = error?.details.find((detail) => detail['@type'] === BAD_REQUEST_TYPE);
  // FCM also describes a malformed token as a violation of the `message.token` field.
  const isPayloadInvalid =
    badRequest !== undefined &&
    !badRequest.fieldViolations?.some(({ field }) => field === 'message.token');
  const reason = `FCM ${statusCode} ${errorCode ?? error?.status ?? 'without an error code'}`;
  const retryAfterMs = Number(retryAfter) * SECOND_MS || 0;

  if (errorCode === 'UNREGISTERED') return { status: 'unregistered', reason };
  if (errorCode === 'INVALID_ARGUMENT' && !isPayloadInvalid) {
    return { status: 'invalidToken', reason };
  }
  if (statusCode === 400 || errorCode === 'SENDER_ID_MISMATCH') {
    return { status: 'rejected', reason };
  }
  if (statusCode === 429) {
    return { status: 'retry', reason, minDelayMs: retryAfterMs || QUOTA_RETRY_DELAY_MS };
  }
  if (statusCode >= 500) {
    return { status: 'retry', reason, minDelayMs: Math.max(retryAfterMs, OUTAGE_RETRY_DELAY_MS) };
  }
  return { status: 'retry', reason, minDelayMs: CONFIGURATION_RETRY_DELAY_MS };
}

export function createFcmSender(config: FcmConfig): PlatformSender {
  const sendUrl = new URL(`/v1/projects/${config.projectId}/messages:send`, config.baseUrl);
  const { getAccessToken, invalidateAccessToken } = createAccessTokenSource(config);

  async function postMessage(message: PushMessage): Promise<FcmResponse> {
    const accessToken = await getAccessToken();
    const response = await fetch(sendUrl, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: buildRequestBody(message),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.status === 401) invalidateAccessToken(accessToken);
    return readResponse(response);
  }

  return {
    async send(message) {
      try {
        const response = await postMessage(message);
        return classifyResponse(
          response.statusCode === 401 ? await postMessage(message) : response,
        );
      } catch (error) {
        const { message: description, cause } = error as Error & { cause?: { code?: string } };
        const reason = `FCM request failed: ${cause?.code ?? description}`;
        return { status: 'retry', reason, minDelayMs: OUTAGE_RETRY_DELAY_MS };
      }
    },
    // `fetch` closes its idle connections by itself.
    close: () => Promise.resolve(),
  };
}
