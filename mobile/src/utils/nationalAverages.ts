import {
  FUEL_CODES,
  getPriceStatus,
  toMilliEuros,
  type FuelCode,
  type Snapshot,
} from '@centilitre/domain';

import { isStationInactive } from './stationState';

/** Thousandths of a euro. A fuel without any current price is absent. */
export type AveragesByFuel = Partial<Record<FuelCode, number>>;

/** The mean of the prices that were current, in stock and listed when the snapshot was polled. */
export function computeNationalAverages({ stations, polledAt }: Snapshot): AveragesByFuel {
  const activeStations = stations.filter((station) => !isStationInactive(station, polledAt));
  const averages: AveragesByFuel = {};
  for (const fuel of FUEL_CODES) {
    let sumMilli = 0;
    let priceCount = 0;
    for (const { prices } of activeStations) {
      const fuelPrice = prices[fuel];
      if (!fuelPrice?.price || getPriceStatus(fuelPrice, polledAt) !== 'current') continue;
      sumMilli += toMilliEuros(fuelPrice.price);
      priceCount++;
    }
    if (priceCount > 0) averages[fuel] = Math.round(sumMilli / priceCount);
  }
  return averages;
}
