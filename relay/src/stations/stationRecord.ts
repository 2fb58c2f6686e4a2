import type { FuelCode, SnapshotHeader, StationDetails } from '@centilitre/domain';

import type { ClosureEntry } from '../feed/feedEntries';

// A `sequence` is that of the snapshot version in which the value last changed.

export interface FuelState {
  sequence: number;
  /** A `notSold` state is kept so that `GET /snapshot?since` can report the removal. */
  status: 'available' | 'outOfStock' | 'notSold';
  /** During a shortage, the last known price, if any. */
  priceMilli: number | null;
  updatedAt: number | null;
  outOfStockSince: number | null;
  isOutlier: boolean;
  /** The last price that was not an outlier: what drops are measured from and history records. */
  validPriceMilli: number | null;
  previousDayPriceMilli: number | null;
}

export type FuelStates = Partial<Record<FuelCode, FuelState>>;

/** A row of the `station` table. Records are replaced, never mutated. */
export interface StationRecord {
  id: string;
  sequence: number;
  detailsSequence: number;
  /** The last ingested live file listed the station. */
  isInFeed: boolean;
  /** The station has left the snapshot. Its row stays so that `since` can report the removal. */
  isRemoved: boolean;
  details: StationDetails;
  /** From the last daily file. `details.closure` is null once this closure has ended. */
  declaredClosure: ClosureEntry | null;
  fuels: FuelStates;
}

/** The stations of one snapshot version. */
export interface StationState {
  header: SnapshotHeader;
  sequence: number;
  /** The sequences of the versions that changes can be computed from. */
  sequencesByVersion: ReadonlyMap<string, number>;
  recordsById: ReadonlyMap<string, StationRecord>;
}

export const NOT_SOLD_STATE: FuelState = {
  sequence: 0,
  status: 'notSold',
  priceMilli: null,
  updatedAt: null,
  outOfStockSince: null,
  isOutlier: false,
  validPriceMilli: null,
  previousDayPriceMilli: null,
};

export function createStationRecord(id: string, details: StationDetails): StationRecord {
  return {
    id,
    sequence: 0,
    detailsSequence: 0,
    isInFeed: false,
    isRemoved: false,
    details,
    declaredClosure: null,
    fuels: {},
  };
}

/** Ignores `sequence`. */
export function isSameFuelState(first: FuelState, second: FuelState): boolean {
  return (
    first.status === second.status &&
    first.priceMilli === second.priceMilli &&
    first.updatedAt === second.updatedAt &&
    first.outOfStockSince === second.outOfStockSince &&
    first.isOutlier === second.isOutlier &&
    first.validPriceMilli === second.validPriceMilli &&
    first.previousDayPriceMilli === second.previousDayPriceMilli
  );
}
