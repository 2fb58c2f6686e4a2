import type { PushPayload, SubscriptionRequest } from '@centilitre/domain';

export type PushPlatform = SubscriptionRequest['platform'];
export type ApnsEnvironment = NonNullable<SubscriptionRequest['apnsEnvironment']>;

export interface PushMessage {
  platform: PushPlatform;
  apnsEnvironment: ApnsEnvironment;
  pushToken: string;
  title: string;
  body: string;
  payload: PushPayload;
  /** The price that `title` states. */
  priceMilli: number;
  /** A notification replaces a displayed one that has the same id. */
  collapseId: string;
  isSilent: boolean;
  /** How long the provider may hold the push for an offline phone. */
  timeToLiveSeconds: number;
}

/** `reason` is logged, so it never contains the token or a provider's free text. */
export type PushResult =
  | { status: 'accepted' }
  /** The token is dead, unless it was uploaded after `unregisteredAt`. */
  | { status: 'unregistered'; reason: string; unregisteredAt?: number }
  /** Counts toward the token's removal. The push is not retried. */
  | { status: 'invalidToken'; reason: string }
  /** A retry cannot succeed, and the token is not at fault. */
  | { status: 'rejected'; reason: string }
  /** An outage, a quota or a credential error. */
  | { status: 'retry'; reason: string; minDelayMs: number };

export interface PlatformSender {
  /** Resolves with the provider's answer; a network failure is a `retry` result. */
  send: (message: PushMessage) => Promise<PushResult>;
  close: () => Promise<void>;
}

export interface PushSender extends PlatformSender {
  /** The platforms that have credentials. `send` accepts no other. */
  platforms: readonly PushPlatform[];
}
