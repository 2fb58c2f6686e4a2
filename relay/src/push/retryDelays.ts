import { MINUTE_MS, SECOND_MS } from '@centilitre/domain';

/** FCM asks for at least 10 seconds, both as a timeout and before a retry. */
export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const OUTAGE_RETRY_DELAY_MS = 10 * SECOND_MS;
export const QUOTA_RETRY_DELAY_MS = MINUTE_MS;

/** The push waits for the operator to correct the credentials. */
export const CONFIGURATION_RETRY_DELAY_MS = 5 * MINUTE_MS;

const MAX_BACKOFF_MS = 15 * MINUTE_MS;
const MAX_JITTER_RATIO = 0.2;

/** Doubles `minDelayMs` for each earlier attempt, and adds jitter. */
export function computeRetryDelayMs(minDelayMs: number, previousAttemptCount: number): number {
  const backoffMs = Math.min(minDelayMs * 2 ** previousAttemptCount, MAX_BACKOFF_MS);
  return Math.round(Math.max(minDelayMs, backoffMs) * (1 + Math.random() * MAX_JITTER_RATIO));
}
