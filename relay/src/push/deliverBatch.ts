import { SECOND_MS, toParisTime } from '@centilitre/domain';
import type { Logger } from 'pino';

import type { Clock } from '../clock';
import type { Database } from '../database/connection';
import { claimDuePushes, deletePushes, postponePushes, type ClaimedPush } from './pushQueue';
import type { PushMessage, PushPlatform, PushResult, PushSender } from './pushSender';
import { formatPushText } from './pushText';
import { computeRetryDelayMs } from './retryDelays';
import { updateTokens, type PushAttempt } from './updateTokens';

export interface DeliveryDependencies {
  database: Database;
  pushSender: PushSender;
  clock: Clock;
  logger: Logger;
}

const QUIET_HOURS = { start: '22:00', end: '07:00' };

function isWithinQuietHours(now: number): boolean {
  const { time } = toParisTime(now);
  return time >= QUIET_HOURS.start || time < QUIET_HOURS.end;
}

function buildMessage(push: ClaimedPush, now: number): PushMessage {
  const { platform, apnsEnvironment, pushToken, type, stationId, fuel, eventId, priceMilli } = push;
  return {
    platform,
    apnsEnvironment,
    pushToken,
    ...formatPushText(push, push.locale),
    payload: { type, stationId, fuel, eventId },
    priceMilli,
    collapseId: `${stationId}:${fuel}`,
    isSilent: isWithinQuietHours(now),
    timeToLiveSeconds: Math.ceil((push.expiresAt.getTime() - now) / SECOND_MS),
  };
}

async function sendPush(sender: PushSender, push: ClaimedPush, now: number): Promise<PushResult> {
  if (push.expiresAt.getTime() <= now) return { status: 'rejected', reason: 'expired' };
  return sender.send(buildMessage(push, now));
}

function countFailuresByReason(attempts: PushAttempt[]): Record<string, number> {
  const failureCounts: Record<string, number> = {};
  for (const { result } of attempts) {
    if (result.status === 'accepted') continue;
    failureCounts[result.reason] = (failureCounts[result.reason] ?? 0) + 1;
  }
  return failureCounts;
}

/** Sends one batch of due pushes and stores the results. Returns the number of pushes claimed. */
export async function deliverBatch(
  { database, pushSender, clock, logger }: DeliveryDependencies,
  platform: PushPlatform,
): Promise<number> {
  return database.sql.transaction().execute(async (transaction) => {
    const pushes = await claimDuePushes(transaction, platform);
    if (pushes.length === 0) return 0;

    const now = clock.now();
    const attempts = await Promise.all(
      pushes.map(async (push) => ({ push, result: await sendPush(pushSender, push, now) })),
    );

    const finishedIds = [];
    const retries = [];
    for (const { push, result } of attempts) {
      if (result.status === 'retry') {
        const delayMs = computeRetryDelayMs(result.minDelayMs, push.attemptCount);
        retries.push({ id: push.id, delayMs });
      } else {
        finishedIds.push(push.id);
      }
    }
    await deletePushes(transaction, finishedIds);
    await postponePushes(transaction, retries);
    await updateTokens(transaction, attempts, now);

    const failureCounts = countFailuresByReason(attempts);
    if (Object.keys(failureCounts).length > 0) {
      logger.warn({ platform, failureCounts }, 'pushes were not accepted');
    }
    return pushes.length;
  });
}
