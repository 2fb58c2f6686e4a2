import { parseParisTimestamp, type FuelCode } from '@centilitre/domain';

import { buildFeedStation, STATION_ID } from '../../../dev/tests/support/feedStation';

export { buildFeedStation, STATION_ID };

export const DEFAULT_TIME = '2026-10-14 14:00';

/** Converts Paris wall-clock text, `YYYY-MM-DD HH:MM`, to an instant. */
export function toInstant(time: string) {
  return parseParisTimestamp(`${time}:00`);
}

export function buildPrice(price: number | string, time = DEFAULT_TIME, fuel: FuelCode = 'diesel') {
  return { fuel, price, updatedAt: `${time}:00` };
}

export function buildShortage(
  type: 'temporaire' | 'definitive' | '',
  time = DEFAULT_TIME,
  fuel: FuelCode = 'diesel',
) {
  return { fuel, type, since: `${time}:00` };
}

export function buildDieselStation(price: number | string, time = DEFAULT_TIME) {
  return buildFeedStation({ prices: [buildPrice(price, time)] });
}

export function buildOutOfStockStation(time = DEFAULT_TIME) {
  return buildFeedStation({ shortages: [buildShortage('temporaire', time)] });
}

/** Other stations that sell diesel at 2.000. One hundred of them enable the outlier rule. */
export function buildOtherStations(stationCount: number, time = DEFAULT_TIME) {
  return Array.from({ length: stationCount }, (_, index) =>
    buildFeedStation({ id: String(44000001 + index), prices: [buildPrice(2, time)] }),
  );
}
