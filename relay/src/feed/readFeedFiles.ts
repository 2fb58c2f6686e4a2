import { toParisDate } from '@centilitre/domain';

import { applyBestCitySpellings } from './citySpellings';
import { parseClosures, parsePrices, parseStationId, type ClosureEntry } from './feedEntries';
import { listReportedPrices, parseFuelReports, type FuelReports } from './fuelReports';
import { parseFeed, type StationElement } from './parseFeed';
import { parseStationSite, type StationSite } from './stationSite';

/** A national file is about 14 MB. */
const MAX_XML_BYTES = 100_000_000;

export interface LiveStation {
  site: StationSite;
  reports: FuelReports;
}

export interface LiveFile {
  stationsById: Map<string, LiveStation>;
  /** The skipped stations whose id is valid. The file lists them, so they are not delisted. */
  skippedStationIds: Set<string>;
  skippedStationCount: number;
  /** The newest price time that is not in the future. */
  newestPriceAt: number | null;
}

export interface ClosedStation {
  /** Null when the file gives no valid coordinates. */
  site: StationSite | null;
  closure: ClosureEntry;
}

/** Calls `onStation` with a null `site` for invalid coordinates, and settles town spellings last. */
async function readStations(
  zipBytes: Buffer,
  onStation: (element: StationElement, site: StationSite | null) => void,
): Promise<void> {
  const sites: StationSite[] = [];
  await parseFeed(zipBytes, { maxXmlBytes: MAX_XML_BYTES }, (element) => {
    const site = parseStationSite(element);
    if (site) sites.push(site);
    onStation(element, site);
  });
  if (sites.length === 0) throw new Error('file has no valid station');
  applyBestCitySpellings(sites);
}

export async function readLiveFile(zipBytes: Buffer, now: number): Promise<LiveFile> {
  const file: LiveFile = {
    stationsById: new Map(),
    skippedStationIds: new Set(),
    skippedStationCount: 0,
    newestPriceAt: null,
  };
  await readStations(zipBytes, (element, site) => {
    const id = parseStationId(element);
    if (id === null || site === null || file.stationsById.has(id)) {
      file.skippedStationCount++;
      if (id !== null) file.skippedStationIds.add(id);
      return;
    }
    const reports = parseFuelReports(element, now);
    file.stationsById.set(id, { site, reports });
    for (const { updatedAt } of listReportedPrices(reports)) {
      if (updatedAt <= now) file.newestPriceAt = Math.max(updatedAt, file.newestPriceAt ?? 0);
    }
  });
  return file;
}

/** Prefers a permanent closure that has started, then the one that starts first. */
function selectClosure(element: StationElement, now: number): ClosureEntry | undefined {
  const prices = parsePrices(element);
  const closures = parseClosures(element)
    .filter(({ endAt }) => endAt === null || toParisDate(endAt) >= toParisDate(now))
    .filter(({ startAt }) => prices.every(({ updatedAt }) => updatedAt <= startAt))
    .sort((first, second) => first.startAt - second.startAt);
  return (
    closures.find(({ kind, startAt }) => kind === 'permanent' && startAt <= now) ?? closures[0]
  );
}

/** Returns, by id, the stations of a daily file that have a current or future closure. */
export async function readDailyFile(
  zipBytes: Buffer,
  now: number,
): Promise<Map<string, ClosedStation>> {
  const closedStations = new Map<string, ClosedStation>();
  await readStations(zipBytes, (element, site) => {
    const id = parseStationId(element);
    const closure = selectClosure(element, now);
    if (id !== null && closure) closedStations.set(id, { site, closure });
  });
  return closedStations;
}
