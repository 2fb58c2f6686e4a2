import { MINUTE_MS, SECOND_MS } from '@centilitre/domain';
import apn from '@parse/node-apn';

import { raceTimeout } from '../timers';
import type { ApnsConfig } from './pushConfig';
import type { ApnsEnvironment, PlatformSender, PushMessage, PushResult } from './pushSender';
import {
  CONFIGURATION_RETRY_DELAY_MS,
  OUTAGE_RETRY_DELAY_MS,
  QUOTA_RETRY_DELAY_MS,
  REQUEST_TIMEOUT_MS,
} from './retryDelays';

type Failure = Omit<apn.ResponseFailure, 'device'>;

const SEND_TIMEOUT_MS = 2 * REQUEST_TIMEOUT_MS;
const TIMEOUT_FAILURE: Failure = { error: new Error('send timed out') };
const SERVER_ERROR_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Reasons with status 400 that correcting `APNS_TOPIC` resolves. */
const TOPIC_REASONS = ['BadTopic', 'TopicDisallowed', 'DeviceTokenNotForTopic'];

function createProvider(config: ApnsConfig, environment: ApnsEnvironment): apn.Provider {
  const url = config.urls[environment];
  return new apn.Provider({
    token: { key: Buffer.from(config.privateKey), keyId: config.keyId, teamId: config.teamId },
    production: environment === 'production',
    address: url.host,
    port: Number(url.port || 443),
    ...(config.caCertificate !== null && { ca: [Buffer.from(config.caCertificate)] }),
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The library's own retries are immediate; the queue schedules them instead.
    connectionRetryLimit: 0,
  });
}

function buildNotification(message: PushMessage, topic: string): apn.Notification {
  return new apn.Notification({
    topic,
    pushType: 'alert',
    priority: 10,
    // APNs compares the expiration with the real time.
    expiry: Math.floor(Date.now() / SECOND_MS) + message.timeToLiveSeconds,
    collapseId: message.collapseId,
    alert: { title: message.title, body: message.body },
    sound: message.isSilent ? undefined : 'default',
    // expo-notifications exposes only the top-level `body` object to the app.
    payload: { body: message.payload },
  });
}

function classifyFailure({ status, response, error }: Failure): PushResult {
  const statusCode = Number(status);
  if (!statusCode) {
    const reason = `APNs request failed: ${error?.message}`;
    return { status: 'retry', reason, minDelayMs: OUTAGE_RETRY_DELAY_MS };
  }

  const apnsReason = response?.reason ?? error?.message ?? '';
  const reason = `APNs ${statusCode} ${apnsReason}`;
  if (statusCode === 410) {
    const unregisteredAt = response?.timestamp ? Number(response.timestamp) : undefined;
    return { status: 'unregistered', reason, unregisteredAt };
  }
  // A token sent to the wrong environment gets this reason too, so one error proves nothing.
  if (apnsReason === 'BadDeviceToken') return { status: 'invalidToken', reason };
  if (statusCode === 403 || TOPIC_REASONS.includes(apnsReason)) {
    return { status: 'retry', reason, minDelayMs: CONFIGURATION_RETRY_DELAY_MS };
  }
  if (statusCode === 429 || apnsReason === 'IdleTimeout') {
    return { status: 'retry', reason, minDelayMs: QUOTA_RETRY_DELAY_MS };
  }
  if (statusCode >= 500) {
    return { status: 'retry', reason, minDelayMs: SERVER_ERROR_RETRY_DELAY_MS };
  }
  return { status: 'rejected', reason };
}

export function createApnsSender(config: ApnsConfig): PlatformSender {
  // A provider lives as long as the process: APNs refuses a JWT that is renewed too often.
  const providers = {
    production: createProvider(config, 'production'),
    sandbox: createProvider(config, 'sandbox'),
  };

  async function postNotification(message: PushMessage): Promise<Failure | undefined> {
    const provider = providers[message.apnsEnvironment];
    const notification = buildNotification(message, config.topic);
    // After a 500, the library waits for its session to close, forever if that is already destroyed.
    const failure = provider.send(notification, message.pushToken).then(({ failed }) => failed[0]);
    return raceTimeout<Failure | undefined>(failure, SEND_TIMEOUT_MS, TIMEOUT_FAILURE);
  }

  return {
    async send(message) {
      let failure = await postNotification(message);
      // The library has renewed the JWT when it reports this error.
      if (failure?.error?.message === 'ExpiredProviderToken') {
        failure = await postNotification(message);
      }
      return failure ? classifyFailure(failure) : { status: 'accepted' };
    },
    async close() {
      // The callback of `shutdown` is unusable: it never runs after a failed connection.
      await Promise.all(Object.values(providers).map((provider) => provider.shutdown()));
    },
  };
}
