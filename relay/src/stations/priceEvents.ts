import {
  FUEL_CODES,
  getStationTitle,
  isClosureActive,
  isStale,
  MIN_DROP_MILLI,
  toParisDate,
} from '@centilitre/domain';

import type { PriceEvent } from '../alerts/priceEvent';
import type { FuelState, StationRecord } from './stationRecord';

type FuelEvent = Pick<PriceEvent, 'type' | 'priceMilli' | 'previousPriceMilli'>;

function detectFuelEvent(previous: FuelState, next: FuelState, now: number): FuelEvent | null {
  const { status, isOutlier, priceMilli, updatedAt } = next;
  if (status !== 'available' || priceMilli === null || updatedAt === null) return null;
  if (isOutlier || isStale(updatedAt, now)) return null;

  const previousPriceMilli = previous.validPriceMilli;
  if (previous.status === 'outOfStock') return { type: 'restock', priceMilli, previousPriceMilli };
  return previousPriceMilli !== null && previousPriceMilli - priceMilli >= MIN_DROP_MILLI
    ? { type: 'price_drop', priceMilli, previousPriceMilli }
    : null;
}

export function detectPriceEvents(
  previousRecordsById: ReadonlyMap<string, StationRecord>,
  records: readonly StationRecord[],
  now: number,
): PriceEvent[] {
  const today = toParisDate(now);
  const events: PriceEvent[] = [];
  for (const { id, details, fuels } of records) {
    const previousFuels = previousRecordsById.get(id)?.fuels;
    if (fuels === previousFuels || isClosureActive(details.closure, today)) continue;
    for (const fuel of FUEL_CODES) {
      const previous = previousFuels?.[fuel];
      const next = fuels[fuel];
      const event = previous && next && detectFuelEvent(previous, next, now);
      if (!event) continue;
      const stationTitle = getStationTitle(details);
      events.push({ ...event, stationId: id, fuel, stationTitle, city: details.city });
    }
  }
  return events;
}
