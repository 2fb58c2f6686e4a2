import {
  FUEL_CODES,
  HISTORY_RETENTION_DAYS,
  toParisDate,
  type FuelCode,
  type IsoDate,
  type NationalAverage,
} from '@centilitre/domain';

import type { Runtime } from '../runtime/runtime';
import { cacheHistory, cacheStatistics, type FuelAverages } from '../store/seriesCacheStore';
import { buildDailySeries } from '../utils/dailySeries';
import type { ScreenDownload } from './screenDownloads';

// Each download covers the longest range, so that every range is then instant and works offline.

const HISTORY_DAY_COUNT = 90;

function findLatestDate(dates: IsoDate[]): IsoDate {
  return dates.reduce((latest, date) => (date > latest ? date : latest));
}

async function downloadHistory(runtime: Runtime, stationId: string, fuel: FuelCode): Promise<void> {
  const query = { stationId, fuel, days: HISTORY_DAY_COUNT };
  const { points } = await runtime.services.relay.fetchHistory(query);
  const fetchedAt = Date.now();
  // The phone's clock may be behind the relay's.
  const endDate = findLatestDate([toParisDate(fetchedAt), ...points.map((point) => point.date)]);
  const series = buildDailySeries(points, endDate, HISTORY_DAY_COUNT);
  cacheHistory(runtime, { stationId, fuel, fetchedAt, series });
}

export function defineHistoryDownload(stationId: string, fuel: FuelCode): ScreenDownload {
  return {
    key: `history/${stationId}/${fuel}`,
    run: (runtime) => downloadHistory(runtime, stationId, fuel),
  };
}

function groupAveragesByFuel(averages: NationalAverage[]): FuelAverages[] {
  if (averages.length === 0) return [];
  const endDate = findLatestDate(averages.map((average) => average.date));
  return FUEL_CODES.map((fuel) => {
    const fuelAverages = averages.filter((average) => average.fuel === fuel);
    const points = fuelAverages.map(({ date, avgPrice }) => ({ date, price: avgPrice }));
    return {
      fuel,
      series: buildDailySeries(points, endDate, HISTORY_RETENTION_DAYS),
      stationCount: fuelAverages.find((average) => average.date === endDate)?.stationCount ?? 0,
    };
  });
}

async function downloadStatistics(runtime: Runtime): Promise<void> {
  const { averages } = await runtime.services.relay.fetchStats({ days: HISTORY_RETENTION_DAYS });
  cacheStatistics(runtime, { fetchedAt: Date.now(), fuels: groupAveragesByFuel(averages) });
}

export const STATISTICS_DOWNLOAD: ScreenDownload = { key: 'statistics', run: downloadStatistics };
