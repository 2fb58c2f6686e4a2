import { MINUTE_MS, SECOND_MS, type Report } from '@centilitre/domain';

import { RelayError } from '../api/relayError';
import type { Runtime } from '../runtime/runtime';
import { ensureInstallId } from '../store/installStore';
import {
  exceedsHourlyLimit,
  listReports,
  QUEUED_STATE,
  updateDeliveryState,
  type DeliveryState,
  type StoredReport,
} from '../store/reportsStore';
import { createSerialTask } from '../utils/serialTask';
import { withTimeout } from '../utils/withTimeout';
import { recordUpload } from './lateUploads';

/**
 * The delay before each attempt. A report fails when it has used them all. The first retry is
 * early, because a phone can announce a connection before it carries requests.
 */
const ATTEMPT_DELAYS_MS = [0, 10 * SECOND_MS, 2 * MINUTE_MS];

/** The longest time for which the user waits for the relay before reading "queued". */
const CONFIRMATION_TIMEOUT_MS = 3 * SECOND_MS;

function isDue({ status, attemptCount, lastAttemptAt }: StoredReport): boolean {
  if (status !== 'queued') return false;
  const delayMs = ATTEMPT_DELAYS_MS[attemptCount] ?? 0;
  // The absolute value covers a phone clock that was set back.
  return lastAttemptAt === null || Math.abs(Date.now() - lastAttemptAt) >= delayMs;
}

function isConnected(runtime: Runtime): Promise<boolean> {
  // When the system cannot tell, the request decides.
  return runtime.services.connectivity.isConnected().catch(() => true);
}

function classifyFailure(error: unknown): DeliveryState['failure'] {
  if (!(error instanceof RelayError) || error.isTransient) return 'unavailable';
  return error.code === 'duplicate_report' ? 'duplicate' : 'rejected';
}

async function attemptDelivery(runtime: Runtime, stored: StoredReport): Promise<void> {
  const { report } = stored;
  try {
    const installId = await ensureInstallId(runtime);
    await recordUpload(runtime, () => runtime.services.relay.sendReport({ ...report, installId }));
    updateDeliveryState(runtime, report.id, { status: 'sent', failure: null });
  } catch (error) {
    const hasResponse = error instanceof RelayError && error.status !== null;
    // A connection lost during the request uses no attempt.
    if (!hasResponse && !(await isConnected(runtime))) return;

    const failure = classifyFailure(error);
    const attemptCount = stored.attemptCount + 1;
    const canRetry = failure === 'unavailable' && attemptCount < ATTEMPT_DELAYS_MS.length;
    updateDeliveryState(runtime, report.id, {
      status: canRetry ? 'queued' : 'failed',
      attemptCount,
      lastAttemptAt: Date.now(),
      failure,
    });
  }
}

function createReportQueue(runtime: Runtime): () => Promise<void> {
  return createSerialTask(async () => {
    for (const stored of listReports(runtime).filter(isDue).reverse()) {
      if (runtime.isClosed() || !(await isConnected(runtime))) return;
      await attemptDelivery(runtime, stored);
    }
  });
}

/** Sends the queued reports that are due, oldest first. Never rejects. */
export function flushReportQueue(runtime: Runtime): Promise<void> {
  return runtime.get(createReportQueue)();
}

/** Flushes the queue, and returns the report's status then, or earlier if the relay is slow. */
export async function deliverReport(
  runtime: Runtime,
  reportId: string,
): Promise<DeliveryState['status']> {
  await Promise.allSettled([withTimeout(flushReportQueue(runtime), CONFIRMATION_TIMEOUT_MS)]);
  return listReports(runtime).find(({ report }) => report.id === reportId)?.status ?? 'queued';
}

/** Gives a failed report three new attempts. Its id is kept, so the relay stores it only once. */
export async function resendReport(
  runtime: Runtime,
  report: Report,
): Promise<DeliveryState['status']> {
  if (exceedsHourlyLimit(runtime, report)) {
    updateDeliveryState(runtime, report.id, { failure: 'duplicate' });
    return 'failed';
  }
  updateDeliveryState(runtime, report.id, QUEUED_STATE);
  return deliverReport(runtime, report.id);
}
