import { pushPayloadSchema, SECOND_MS } from '@centilitre/domain';
import { z } from 'zod/v3';

import type { FakePush } from './fakePush';

const POLL_INTERVAL_MS = SECOND_MS;

const sentPushSchema = pushPayloadSchema.extend({
  pushToken: z.string(),
  title: z.string(),
  body: z.string(),
});

export type ReceivedPush = z.infer<typeof sentPushSchema>;

/** Returns null while the dev server is unreachable, as when the phone is offline. */
async function fetchSentPushes(relayUrl: string): Promise<ReceivedPush[] | null> {
  const response = await fetch(`${relayUrl}/dev/pushes`).catch(() => null);
  return response?.ok ? z.array(sentPushSchema).parse(await response.json()) : null;
}

/**
 * Calls `listener` for each push that the dev server sends to the token of `push` from now on.
 * Returns a function that stops polling.
 */
export function pollPushes(
  relayUrl: string,
  push: FakePush,
  listener: (receivedPush: ReceivedPush) => void,
): () => void {
  let seenEventIds: Set<string> | null = null;
  let isPolling = false;

  async function deliverNewPushes(): Promise<void> {
    const sentPushes = await fetchSentPushes(relayUrl);
    if (sentPushes === null) return;
    const ownPushes = sentPushes.filter(({ pushToken }) => pushToken === push.pushToken);
    // The first response lists the pushes that predate this launch.
    ownPushes.filter(({ eventId }) => seenEventIds?.has(eventId) === false).forEach(listener);
    seenEventIds = new Set(ownPushes.map(({ eventId }) => eventId));
  }

  function startPoll(): void {
    if (isPolling || (seenEventIds !== null && !push.isRegistered)) return;
    isPolling = true;
    void deliverNewPushes().finally(() => (isPolling = false));
  }

  startPoll();
  const timer = setInterval(startPoll, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
