import type { RelayClient } from '../api/relayClient';
import { RelayError } from '../api/relayError';

/** A relay client whose uploads can be stopped, so that none follows the deletion of their id. */
export interface ClosableRelay extends RelayClient {
  /** Refuses later uploads, and resolves when those in flight have settled. */
  close: () => Promise<void>;
}

export function createClosableRelay(relay: RelayClient): ClosableRelay {
  let pendingUploads: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function trackUpload(sendUpload: () => Promise<void>): Promise<void> {
    if (isClosed) return Promise.reject(new RelayError('the relay client is closed'));
    const upload = sendUpload();
    pendingUploads = Promise.allSettled([pendingUploads, upload]);
    return upload;
  }

  return {
    fetchSnapshot: (since) => relay.fetchSnapshot(since),
    fetchHistory: (query) => relay.fetchHistory(query),
    fetchStats: (query) => relay.fetchStats(query),
    deleteSubscription: (installId) => relay.deleteSubscription(installId),
    uploadSubscription: (subscription) => trackUpload(() => relay.uploadSubscription(subscription)),
    sendReport: (report) => trackUpload(() => relay.sendReport(report)),
    async close() {
      isClosed = true;
      await pendingUploads;
    },
  };
}
