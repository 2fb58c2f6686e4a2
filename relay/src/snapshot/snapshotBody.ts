import {
  encodeSnapshotChanges,
  FUEL_CODES,
  toEuros,
  type FuelCode,
  type FuelPrice,
  type PricesByFuel,
  type SnapshotBody,
  type StationChange,
} from '@centilitre/domain';

import { iterateBatches } from '../batches';
import type { FuelState, StationRecord, StationState } from '../stations/stationRecord';

function toFuelPrice(stationId: string, fuel: FuelCode, state: FuelState): FuelPrice {
  const { priceMilli, previousDayPriceMilli } = state;
  return {
    stationId,
    fuel,
    price: priceMilli === null ? null : toEuros(priceMilli),
    updatedAt: state.updatedAt,
    outOfStock: state.status === 'outOfStock',
    outOfStockSince: state.outOfStockSince,
    isOutlier: state.isOutlier,
    previousDayPrice: previousDayPriceMilli === null ? null : toEuros(previousDayPriceMilli),
  };
}

function toStationChange(record: StationRecord, baseSequence: number): StationChange {
  const prices: PricesByFuel = {};
  const removedFuels: FuelCode[] = [];
  for (const fuel of FUEL_CODES) {
    const state = record.fuels[fuel];
    if (!state || state.sequence <= baseSequence) continue;
    if (state.status !== 'notSold') prices[fuel] = toFuelPrice(record.id, fuel, state);
    else if (baseSequence > 0) removedFuels.push(fuel);
  }
  const details = record.detailsSequence > baseSequence ? record.details : null;
  return { id: record.id, details, prices, removedFuels };
}

/** Encodes the changes since `baseVersion`, a key of `sequencesByVersion`, or all if it is null. */
export async function buildSnapshotBody(
  state: StationState,
  baseVersion: string | null,
): Promise<SnapshotBody> {
  const baseSequence = baseVersion === null ? 0 : (state.sequencesByVersion.get(baseVersion) ?? 0);
  // Numeric id order groups stations by town, which compresses best.
  const changedRecords = [...state.recordsById.values()]
    .filter((record) => record.sequence > baseSequence)
    .sort(
      ({ id: first }, { id: second }) => first.length - second.length || (first < second ? -1 : 1),
    );

  const stationChanges: StationChange[] = [];
  const removedStationIds: string[] = [];
  for await (const batch of iterateBatches(changedRecords)) {
    for (const record of batch) {
      if (!record.isRemoved) stationChanges.push(toStationChange(record, baseSequence));
      else if (baseVersion !== null) removedStationIds.push(record.id);
    }
  }
  return encodeSnapshotChanges(state.header, { baseVersion, stationChanges, removedStationIds });
}
