import {
  addDays,
  countDaysBetween,
  HISTORY_RETENTION_DAYS,
  type FuelCode,
  type IsoDate,
} from '@centilitre/domain';
import { sql, type Kysely } from 'kysely';

import { iterateBatches } from '../batches';
import type { PriceTables } from '../database/priceTables';
import type { DatabaseSchema } from '../database/schema';

/** `database.sql`, or a transaction. */
type Executor = Kysely<DatabaseSchema>;

const EPOCH_DATE = '1970-01-01';

/** The prices of one fuel at one station on consecutive Paris days. */
export interface PriceSeries {
  stationId: string;
  fuel: FuelCode;
  startDate: IsoDate;
  /** Thousandths of a euro; null is a gap. */
  pricesMilli: readonly (number | null)[];
}

export type DailyAverage = PriceTables['nationalAverage'];

type PricesByFuel = Partial<Record<FuelCode, number | null>>;

function toSubscript(date: IsoDate): number {
  return countDaysBetween(EPOCH_DATE, date);
}

export function getFirstRetainedDate(today: IsoDate): IsoDate {
  return addDays(today, 1 - HISTORY_RETENTION_DAYS);
}

/** Writes a PostgreSQL array literal with explicit bounds, such as `[20000:20001]={1789,null}`. */
function formatPriceArray({ startDate, pricesMilli }: PriceSeries): string {
  const lowerBound = toSubscript(startDate);
  const elements = JSON.stringify(pricesMilli).slice(1, -1);
  return `[${lowerBound}:${lowerBound + pricesMilli.length - 1}]={${elements}}`;
}

/**
 * Overwrites the days that each series covers, and keeps the others. A station and fuel may appear
 * once. The day of the latest poll needs no series: its point comes from the current price.
 */
export async function writeStationHistory(
  executor: Executor,
  seriesList: Iterable<PriceSeries>,
): Promise<void> {
  for await (const batch of iterateBatches(seriesList)) {
    const rows = batch.filter((series) => series.pricesMilli.length > 0);
    await sql`
      insert into station_history (station_id, fuel, prices_milli)
      select station_id, fuel, prices_milli::smallint[] from unnest(
        ${rows.map((series) => series.stationId)}::text[],
        ${rows.map((series) => series.fuel)}::text[],
        ${rows.map(formatPriceArray)}::text[]
      ) as series (station_id, fuel, prices_milli)
      on conflict (station_id, fuel) do update set
        prices_milli[array_lower(excluded.prices_milli, 1):array_upper(excluded.prices_milli, 1)]
          = excluded.prices_milli
    `.execute(executor);
  }
}

/** Inserts or replaces the average of each date and fuel. */
export async function writeNationalAverages(
  executor: Executor,
  averages: Iterable<DailyAverage>,
): Promise<void> {
  for await (const batch of iterateBatches(averages)) {
    await executor
      .insertInto('nationalAverage')
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns(['date', 'fuel']).doUpdateSet(({ ref }) => ({
          averageMilli: ref('excluded.averageMilli'),
          stationCount: ref('excluded.stationCount'),
        })),
      )
      .execute();
  }
}

export async function pruneHistory(executor: Executor, today: IsoDate): Promise<void> {
  const firstDate = getFirstRetainedDate(today);
  const first = sql.lit(toSubscript(firstDate));
  await executor.deleteFrom('nationalAverage').where('date', '<', firstDate).execute();
  await sql`delete from station_history where array_upper(prices_milli, 1) < ${first}`.execute(
    executor,
  );
  // A slice restarts its subscripts at 1, whereas a concatenation keeps those of its left operand.
  await sql`
    update station_history
    set prices_milli =
      array_fill(prices_milli[${first}], array[1], array[${first}]) || prices_milli[${first} + 1:]
    where array_lower(prices_milli, 1) < ${first}
  `.execute(executor);
}

/** Returns the stored prices of the days from `startDate` to `endDate`, inclusive. */
export async function readPriceSeries(
  executor: Executor,
  { stationId, fuel, startDate }: Omit<PriceSeries, 'pricesMilli'>,
  endDate: IsoDate,
): Promise<PriceSeries> {
  const { rows } = await sql<{ lowerBound: number; pricesMilli: (number | null)[] }>`
    select array_lower(prices_milli, 1) as lower_bound,
      to_json(prices_milli[${toSubscript(startDate)}:${toSubscript(endDate)}]) as prices_milli
    from station_history where station_id = ${stationId} and fuel = ${fuel}
  `.execute(executor);
  const { lowerBound = 0, pricesMilli = [] } = rows[0] ?? {};
  const firstSubscript = Math.max(lowerBound, toSubscript(startDate));
  return { stationId, fuel, startDate: addDays(EPOCH_DATE, firstSubscript), pricesMilli };
}

export async function readPricesOfDay(
  executor: Executor,
  stationIds: readonly string[],
  date: IsoDate,
): Promise<Map<string, PricesByFuel>> {
  const price = sql`prices_milli[${sql.lit(toSubscript(date))}]`;
  const { rows } = await sql<{ stationId: string; prices: PricesByFuel }>`
    select station_id, json_object_agg(fuel, ${price}) as prices
    from station_history where station_id = any(${stationIds}) group by station_id
  `.execute(executor);
  return new Map(rows.map((row) => [row.stationId, row.prices]));
}

/** Returns the averages from `startDate` to `endDate`, inclusive, sorted by fuel and date. */
export function readNationalAverages(
  executor: Executor,
  startDate: IsoDate,
  endDate: IsoDate,
): Promise<DailyAverage[]> {
  return executor
    .selectFrom('nationalAverage')
    .select(['fuel', sql<IsoDate>`to_char(date, 'YYYY-MM-DD')`.as('date')])
    .select(['averageMilli', 'stationCount'])
    .where('date', '>=', startDate)
    .where('date', '<=', endDate)
    .orderBy('fuel')
    .orderBy('date')
    .execute();
}
