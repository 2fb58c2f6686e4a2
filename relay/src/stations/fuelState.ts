import type { FuelReport } from '../feed/fuelReports';
import { isOutlierPrice } from './outliers';
import { NOT_SOLD_STATE, type FuelState } from './stationRecord';

/** Returns the state of a fuel after a live file's `report`, which is absent if it has none. */
export function applyFuelReport(
  previous: FuelState,
  report: FuelReport | undefined,
  medianMilli: number | null,
): FuelState {
  switch (report?.status) {
    case 'available': {
      const { priceMilli, updatedAt } = report;
      const isOutlier = isOutlierPrice(priceMilli, medianMilli);
      // A price that was valid becomes an outlier when the median moves away from it.
      const earlierPriceMilli =
        previous.validPriceMilli === priceMilli ? null : previous.validPriceMilli;
      return {
        ...previous,
        status: 'available',
        priceMilli,
        updatedAt,
        outOfStockSince: null,
        isOutlier,
        validPriceMilli: isOutlier ? earlierPriceMilli : priceMilli,
      };
    }
    case 'outOfStock':
      return {
        ...previous,
        status: 'outOfStock',
        outOfStockSince: report.since ?? previous.outOfStockSince,
      };
    case 'notSold':
      return NOT_SOLD_STATE;
    case 'invalid':
      return previous;
    case undefined:
      // The feed drops some shortage entries although no price has returned.
      return previous.status === 'outOfStock' ? previous : NOT_SOLD_STATE;
  }
}
