import { FUEL_CODES, type FuelCode } from '@centilitre/domain';

import {
  parseFuel,
  parsePrices,
  parseShortages,
  type PriceEntry,
  type ShortageEntry,
} from './feedEntries';
import type { StationElement } from './parseFeed';

/** What one file says about one fuel of one station. */
export type FuelReport =
  | { status: 'available'; priceMilli: number; updatedAt: number }
  | { status: 'outOfStock' | 'notSold'; since: number | null }
  /** The file has only an unusable price, so the stored state stands. */
  | { status: 'invalid' };

/** A fuel that the file does not mention has no report. */
export type FuelReports = Partial<Record<FuelCode, FuelReport>>;

function getReportTime(report: FuelReport | undefined): number {
  if (report === undefined || report.status === 'invalid') return 0;
  return report.status === 'available' ? report.updatedAt : (report.since ?? 0);
}

function isShortageInEffect(shortage: ShortageEntry, hasPrice: boolean, now: number): boolean {
  if (shortage.endAt !== null && shortage.endAt <= now) return false;
  return !hasPrice || shortage.startAt === null || shortage.startAt <= now;
}

function keepNewest(reports: FuelReports, fuel: FuelCode, report: FuelReport): void {
  if (getReportTime(report) >= getReportTime(reports[fuel])) reports[fuel] = report;
}

/** Keeps the newest of each fuel's price and shortage entries. */
export function parseFuelReports(station: StationElement, now: number): FuelReports {
  const reports: FuelReports = {};
  for (const attributes of station.prices) {
    const fuel = parseFuel(attributes);
    if (fuel) reports[fuel] = { status: 'invalid' };
  }
  for (const { fuel, priceMilli, updatedAt } of parsePrices(station)) {
    keepNewest(reports, fuel, { status: 'available', priceMilli, updatedAt });
  }
  for (const shortage of parseShortages(station)) {
    const { fuel, isTemporary, startAt } = shortage;
    if (isShortageInEffect(shortage, reports[fuel]?.status === 'available', now)) {
      keepNewest(reports, fuel, { status: isTemporary ? 'outOfStock' : 'notSold', since: startAt });
    }
  }
  return reports;
}

export function listReportedPrices(reports: FuelReports): PriceEntry[] {
  const prices: PriceEntry[] = [];
  for (const fuel of FUEL_CODES) {
    const report = reports[fuel];
    if (report?.status === 'available') {
      prices.push({ fuel, priceMilli: report.priceMilli, updatedAt: report.updatedAt });
    }
  }
  return prices;
}
