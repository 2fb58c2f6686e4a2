import { FUEL_CODES, isStale, toParisDate, type FuelCode } from '@centilitre/domain';
import isEqual from 'fast-deep-equal';

import { iterateBatches } from '../batches';
import type { ClosedStation, LiveFile, LiveStation } from '../feed/readFeedFiles';
import type { StationSite } from '../feed/stationSite';
import { applyFuelReport } from './fuelState';
import { updateListing } from './listing';
import { computeReferenceMedian } from './outliers';
import {
  createStationRecord,
  isSameFuelState,
  NOT_SOLD_STATE,
  type StationRecord,
} from './stationRecord';

type RecordsById = ReadonlyMap<string, StationRecord>;
type MediansByFuel = ReadonlyMap<FuelCode, number | null>;

// A record that a file does not change keeps its identity, so that later steps can skip it.

function hasSite({ details }: StationRecord, site: StationSite): boolean {
  const fields = Object.keys(site) as (keyof StationSite)[];
  return fields.every((field) => isEqual(details[field], site[field]));
}

function applySite(
  id: string,
  previous: StationRecord | undefined,
  site: StationSite,
): StationRecord {
  if (!previous) {
    return createStationRecord(id, {
      ...site,
      name: null,
      brand: null,
      closure: null,
      delistedAt: null,
    });
  }
  return hasSite(previous, site)
    ? previous
    : { ...previous, details: { ...previous.details, ...site } };
}

function computeMedian(file: LiveFile, fuel: FuelCode, now: number): number | null {
  const pricesMilli: number[] = [];
  for (const { reports } of file.stationsById.values()) {
    const report = reports[fuel];
    if (report?.status === 'available' && !isStale(report.updatedAt, now)) {
      pricesMilli.push(report.priceMilli);
    }
  }
  return computeReferenceMedian(pricesMilli);
}

function applyLiveStation(
  id: string,
  previous: StationRecord | undefined,
  { site, reports }: LiveStation,
  medians: MediansByFuel,
): StationRecord {
  let record = applySite(id, previous, site);
  for (const fuel of FUEL_CODES) {
    const previousState = record.fuels[fuel] ?? NOT_SOLD_STATE;
    const state = applyFuelReport(previousState, reports[fuel], medians.get(fuel) ?? null);
    if (!isSameFuelState(previousState, state)) {
      record = { ...record, fuels: { ...record.fuels, [fuel]: state } };
    }
  }
  return record.isInFeed ? record : { ...record, isInFeed: true };
}

/** Returns the record of every station, known or new, after a live file. */
export async function applyLiveFile(
  recordsById: RecordsById,
  file: LiveFile,
  now: number,
): Promise<StationRecord[]> {
  const medians = new Map(FUEL_CODES.map((fuel) => [fuel, computeMedian(file, fuel, now)]));
  const today = toParisDate(now);
  const records: StationRecord[] = [];

  for await (const batch of iterateBatches(file.stationsById)) {
    for (const [id, station] of batch) {
      const record = applyLiveStation(id, recordsById.get(id), station, medians);
      records.push(updateListing(record, now, today));
    }
  }
  for (const previous of recordsById.values()) {
    if (file.stationsById.has(previous.id)) continue;
    const hasLeftFeed = previous.isInFeed && !file.skippedStationIds.has(previous.id);
    const record = hasLeftFeed ? { ...previous, isInFeed: false } : previous;
    records.push(updateListing(record, now, today));
  }
  return records;
}

/** Returns the records of the stations that have, or had, a closure. */
export function applyDailyFile(
  recordsById: RecordsById,
  closedStations: ReadonlyMap<string, ClosedStation>,
  now: number,
): StationRecord[] {
  const records: StationRecord[] = [];
  for (const [id, { site, closure }] of closedStations) {
    const previous = recordsById.get(id);
    // The live file is newer than the daily file, so its details stand.
    const record = site && !previous?.isInFeed ? applySite(id, previous, site) : previous;
    const isRelevant = previous !== undefined || closure.startAt <= now;
    if (record && isRelevant) records.push({ ...record, declaredClosure: closure });
  }
  for (const previous of recordsById.values()) {
    if (previous.declaredClosure && !closedStations.has(previous.id)) {
      records.push({ ...previous, declaredClosure: null });
    }
  }
  const today = toParisDate(now);
  return records.map((record) => updateListing(record, now, today));
}
