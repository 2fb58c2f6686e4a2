import { z } from 'zod/v3';

import type { RequestFailure } from '../api/relayError';
import { definePersistedStore, defineStore } from '../runtime/defineStore';
import { useStoreState } from '../runtime/RuntimeProvider';

/** What the relay holds for this install, as far as the phone knows. */
export const subscriptionStore = definePersistedStore(
  'subscription',
  z.object({
    /** Set before an upload is sent, since a request can succeed without its response arriving. */
    mayExist: z.boolean().catch(false),
    /** The last accepted upload, in two JSON parts. Null while the relay's content is uncertain. */
    confirmedUpload: z
      .object({
        recipient: z.string(),
        settings: z.string(),
        uploadedAt: z.number(),
        /** An earlier upload may have been applied after this one. */
        needsRepeat: z.boolean(),
      })
      .nullable()
      .catch(null),
  }),
);

interface SubscriptionStatus {
  /** The relay has not confirmed the current alert settings. */
  isPending: boolean;
  /** The cause of the last run's failure. */
  failure: RequestFailure | null;
  /** Counts consecutive failed runs. */
  failureCount: number;
}

export const subscriptionStatusStore = defineStore<SubscriptionStatus>({
  isPending: false,
  failure: null,
  failureCount: 0,
});

export function useSubscriptionStatus(): SubscriptionStatus {
  return useStoreState(subscriptionStatusStore, (status) => status);
}
