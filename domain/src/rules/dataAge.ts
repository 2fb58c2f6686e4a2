import type { SnapshotHeader } from '../model';
import { HOUR_MS } from '../time/durations';

const FROZEN_FEED_LAG_MS = 6 * HOUR_MS;

export interface DataAge {
  /** The instant to show as "prices from". */
  pricesFrom: number;
  /** The official feed still answers, but its prices have stopped changing. */
  isFeedFrozen: boolean;
}

export function getDataAge({ polledAt, newestPriceAt }: Omit<SnapshotHeader, 'version'>): DataAge {
  return newestPriceAt !== null && polledAt - newestPriceAt > FROZEN_FEED_LAG_MS
    ? { pricesFrom: newestPriceAt, isFeedFrozen: true }
    : { pricesFrom: polledAt, isFeedFrozen: false };
}
