import {
  addDays,
  FUEL_CODES,
  getParisDayStart,
  HISTORY_RETENTION_DAYS,
  isStale,
  toParisDate,
  type FuelCode,
} from '@centilitre/domain';
import type { DailyAverage, PriceSeries } from '@centilitre/relay/history/historyStore';
import { computeAverage } from '@centilitre/relay/history/recordHistory';

import { getLastTradingInstant } from './generateStations';
import { computePriceUpdate } from './priceModel';
import type { StationProfile } from './stationProfiles';

const STATION_HISTORY_DAY_COUNT = 90;

interface FinishedDay {
  date: string;
  lastInstant: number;
}

/** Lists the days before today in a period of `dayCount` days that includes today. */
function listFinishedDays(dayCount: number, now: number): FinishedDay[] {
  const firstDate = addDays(toParisDate(now), 1 - dayCount);
  return Array.from({ length: dayCount - 1 }, (_, dayIndex) => ({
    date: addDays(firstDate, dayIndex),
    lastInstant: getParisDayStart(addDays(firstDate, dayIndex + 1)) - 1,
  }));
}

/** Today has no point: the relay derives it from the feed. */
export function* generateStationHistory(
  profiles: readonly StationProfile[],
  now: number,
): Generator<PriceSeries> {
  const days = listFinishedDays(STATION_HISTORY_DAY_COUNT, now);
  for (const profile of profiles) {
    const lastTradingInstant = getLastTradingInstant(profile, now);
    const tradingDays = days.filter((day) => day.lastInstant <= lastTradingInstant);
    for (const schedule of profile.priceSchedules) {
      yield {
        stationId: profile.details.id,
        fuel: schedule.fuel,
        startDate: days[0]!.date,
        pricesMilli: tradingDays.map(
          (day) => computePriceUpdate(schedule, day.lastInstant).priceMilli,
        ),
      };
    }
  }
}

function generateFuelAverages(
  profiles: readonly StationProfile[],
  fuel: FuelCode,
  days: readonly FinishedDay[],
): DailyAverage[] {
  const schedules = profiles
    .filter((profile) => profile.closurePlan === null)
    .flatMap((profile) => profile.priceSchedules.filter((schedule) => schedule.fuel === fuel));
  return days.flatMap(({ date, lastInstant }) => {
    const pricesMilli: number[] = [];
    for (const schedule of schedules) {
      const { priceMilli, updatedAt } = computePriceUpdate(schedule, lastInstant);
      if (priceMilli !== null && !isStale(updatedAt, lastInstant)) pricesMilli.push(priceMilli);
    }
    return computeAverage(fuel, date, pricesMilli);
  });
}

export function generateNationalAverages(
  profiles: readonly StationProfile[],
  now: number,
): DailyAverage[] {
  const days = listFinishedDays(HISTORY_RETENTION_DAYS, now);
  return FUEL_CODES.flatMap((fuel) => generateFuelAverages(profiles, fuel, days));
}
