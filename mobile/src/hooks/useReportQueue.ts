import { SECOND_MS } from '@centilitre/domain';

import { flushReportQueue } from '../sync/reportQueue';
import { useConnectivityEffect } from './useConnectivityEffect';
import { useForegroundEffect } from './useForegroundEffect';

const QUEUE_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Sends queued reports at launch, on reconnection, and when their retry delay has passed. */
export function useReportQueue(): void {
  useForegroundEffect(flushReportQueue, QUEUE_CHECK_INTERVAL_MS);
  useConnectivityEffect(flushReportQueue);
}
