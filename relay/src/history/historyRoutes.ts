import {
  addDays,
  historyQuerySchema,
  statsQuerySchema,
  toEuros,
  toParisDate,
  type HistoryQuery,
  type HistoryResponse,
  type IsoDate,
  type PricePoint,
  type StatsResponse,
} from '@centilitre/domain';
import type { FastifyInstance } from 'fastify';

import type { Clock } from '../clock';
import type { Database } from '../database/connection';
import { compressJson, sendCompressedJson } from '../http/compressedJson';
import { HttpError, parseRequestInput } from '../http/errors';
import { memoizeByText } from '../memoize';
import type { SnapshotCache } from '../snapshot/snapshotCache';
import type { StationState } from '../stations/stationRecord';
import { getHistoryPrice } from './finishedDays';
import { readNationalAverages, readPriceSeries } from './historyStore';

interface HistoryDependencies {
  database: Database;
  snapshotCache: SnapshotCache;
  clock: Clock;
}

/** Formatting 365 dates would otherwise be most of a request's work. */
const getNextDate = memoizeByText((date) => addDays(date, 1));

async function loadHistory(
  database: Database,
  state: StationState | null,
  { stationId, fuel, days }: HistoryQuery,
  today: IsoDate,
): Promise<HistoryResponse> {
  const record = state?.recordsById.get(stationId);
  if (!state || !record || record.isRemoved) {
    throw new HttpError(404, 'station_not_found', `stationId ${stationId} is unknown`);
  }

  const startDate = addDays(today, 1 - days);
  const pollDate = toParisDate(state.header.polledAt);
  const lastStoredDate = pollDate <= today ? addDays(pollDate, -1) : today;
  const series = await readPriceSeries(
    database.sql,
    { stationId, fuel, startDate },
    lastStoredDate,
  );

  const points: PricePoint[] = [];
  function addPoint(date: IsoDate, priceMilli: number | null): void {
    if (priceMilli !== null) points.push({ stationId, fuel, date, price: toEuros(priceMilli) });
  }
  let date = series.startDate;
  for (const priceMilli of series.pricesMilli) {
    addPoint(date, priceMilli);
    date = getNextDate(date);
  }
  if (pollDate >= startDate && pollDate <= today) addPoint(pollDate, getHistoryPrice(record, fuel));
  return { points };
}

async function loadStats(database: Database, days: number, today: IsoDate): Promise<StatsResponse> {
  const averages = await readNationalAverages(database.sql, addDays(today, 1 - days), today);
  return {
    averages: averages.map(({ fuel, date, averageMilli, stationCount }) => ({
      fuel,
      date,
      avgPrice: toEuros(averageMilli),
      stationCount,
    })),
  };
}

export function registerHistoryRoutes(
  server: FastifyInstance,
  { database, snapshotCache, clock }: HistoryDependencies,
): void {
  server.get('/history', async (request, reply) => {
    const query = parseRequestInput(historyQuerySchema, request.query);
    const today = toParisDate(clock.now());
    const history = await loadHistory(database, snapshotCache.getState(), query, today);
    return sendCompressedJson(reply, await compressJson(history));
  });

  server.get('/stats', async (request, reply) => {
    const { days } = parseRequestInput(statsQuerySchema, request.query);
    const today = toParisDate(clock.now());
    // Every writer of averages also saves a snapshot version, which empties this cache.
    const body = await snapshotCache.getCachedBody(`stats/${today}/${days}`, async () =>
      compressJson(await loadStats(database, days, today)),
    );
    return sendCompressedJson(reply, body);
  });
}
