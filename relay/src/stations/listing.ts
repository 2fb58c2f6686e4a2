import {
  DAY_MS,
  isClosureActive,
  toParisDate,
  type Closure,
  type IsoDate,
} from '@centilitre/domain';
import isEqual from 'fast-deep-equal';

import type { StationRecord } from './stationRecord';

const DELISTED_RETENTION_MS = 90 * DAY_MS;

function resolveClosure({ declaredClosure, fuels }: StationRecord, today: IsoDate): Closure | null {
  if (declaredClosure === null) return null;
  const { kind, startAt, endAt } = declaredClosure;
  const end = endAt === null ? null : toParisDate(endAt);
  const hasEnded =
    (end !== null && end < today) ||
    Object.values(fuels).some(({ updatedAt }) => updatedAt !== null && updatedAt > startAt);
  return hasEnded ? null : { kind, start: toParisDate(startAt), end };
}

/** Derives `closure`, `delistedAt` and `isRemoved` from what the live and daily files declare. */
export function updateListing(record: StationRecord, now: number, today: IsoDate): StationRecord {
  const closure = resolveClosure(record, today);
  const isListed = record.isInFeed || isClosureActive(closure, today);
  const delistedAt = isListed ? null : (record.details.delistedAt ?? now);
  const isRemoved = delistedAt !== null && now - delistedAt > DELISTED_RETENTION_MS;
  const { details } = record;
  const isUnchanged =
    isRemoved === record.isRemoved &&
    delistedAt === details.delistedAt &&
    isEqual(closure, details.closure);
  if (isUnchanged) return record;
  return {
    ...record,
    isRemoved,
    details: { ...details, closure, delistedAt },
    fuels: isRemoved ? {} : record.fuels,
  };
}
