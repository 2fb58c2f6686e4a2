import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS, toEuros, type PushPayload } from '@centilitre/domain';
import type { PushSender } from '@centilitre/relay/push/pushSender';

const SLOW_SEND_DELAY_MS = 3 * SECOND_MS;
const RETRY_DELAY_MS = SECOND_MS / 2;

type PushFaultMode = 'none' | 'slow' | 'refuse';

export interface SentPush extends PushPayload {
  pushToken: string;
  /** Euros per litre. */
  price: number;
  title: string;
  body: string;
  isSilent: boolean;
}

export interface FakePushSender extends PushSender {
  sentPushes: SentPush[];
  /** `refuse` behaves like a provider outage: the push is retried. */
  setFaultMode: (mode: PushFaultMode) => void;
}

export function createFakePushSender(): FakePushSender {
  const sentPushes: SentPush[] = [];
  let faultMode: PushFaultMode = 'none';

  return {
    platforms: ['ios', 'android'],
    sentPushes,
    setFaultMode(mode) {
      faultMode = mode;
    },
    async send({ pushToken, payload, priceMilli, title, body, isSilent }) {
      if (faultMode === 'refuse') {
        return { status: 'retry', reason: 'simulated outage', minDelayMs: RETRY_DELAY_MS };
      }
      if (faultMode === 'slow') await sleep(SLOW_SEND_DELAY_MS);
      sentPushes.push({ pushToken, ...payload, price: toEuros(priceMilli), title, body, isSilent });
      return { status: 'accepted' };
    },
    close: () => Promise.resolve(),
  };
}
