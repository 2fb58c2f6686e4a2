import { parseParisTimestamp, type FuelCode } from '@centilitre/domain';
import { readArchiveText } from '@centilitre/relay/feed/feedArchive';

import { FEED_FUELS, formatFeedTimestamp } from './feedFile';

// Edits work on the text, so that the rest of a real file reaches the relay byte for byte.

const MAX_XML_BYTES = 100_000_000;
const STATION_PATTERN = /<pdv\s[^>]*?\bid="([^"]*)"[^>]*(?<!\/)>.*?(?=<\/pdv>)/gs;
const TIMESTAMP_PATTERN = /(?<=\s(?:maj|debut|fin)=")[^"]+/g;
const PRICE_TIMESTAMP_PATTERN = /(?<=\smaj=")[^"]+/g;

/** The one `prix` or `rupture` element that replaces those of each fuel. */
export type FuelElements = Map<FuelCode, string>;

export async function unzipFeedXml(zipBytes: Buffer): Promise<string> {
  let xml = '';
  for await (const text of readArchiveText(zipBytes, { maxXmlBytes: MAX_XML_BYTES })) xml += text;
  return xml;
}

/** Returns the text of each `pdv` element, without its end tag, by station id. */
export function indexStationXml(xml: string): Map<string, string> {
  return new Map(Array.from(xml.matchAll(STATION_PATTERN), ([text, id]) => [id!, text]));
}

function createFuelElementPattern(fuel: FuelCode): RegExp {
  return new RegExp(`<(?:prix|rupture)\\s[^>]*\\bid="${FEED_FUELS[fuel].id}"[^>]*/>`, 'g');
}

/** Lists the prices of `fuel` in a file or in one station's text, in euros per litre. */
export function listFuelPrices(xml: string, fuel: FuelCode): number[] {
  return (xml.match(createFuelElementPattern(fuel)) ?? [])
    .map((element) => Number(/\svaleur="([^"]+)"/.exec(element)?.[1]))
    .filter(Number.isFinite);
}

export function replaceFuelElements(
  xml: string,
  elementsByStationId: ReadonlyMap<string, FuelElements>,
): string {
  return xml.replace(STATION_PATTERN, (stationXml, id: string) => {
    let editedXml = stationXml;
    for (const [fuel, element] of elementsByStationId.get(id) ?? []) {
      editedXml = editedXml.replace(createFuelElementPattern(fuel), '') + element;
    }
    return editedXml;
  });
}

/** Moves every timestamp by the same duration, so that the newest price is dated `now`. */
export function shiftTimestamps(xml: string, now: number): string {
  const priceTimes = (xml.match(PRICE_TIMESTAMP_PATTERN) ?? [])
    .map(parseParisTimestamp)
    .filter(Number.isFinite);
  if (priceTimes.length === 0) return xml;

  const shiftMs = now - priceTimes.reduce((newest, time) => Math.max(newest, time));
  return xml.replace(TIMESTAMP_PATTERN, (text) => {
    const instant = parseParisTimestamp(text);
    return Number.isNaN(instant) ? text : formatFeedTimestamp(instant + shiftMs);
  });
}
