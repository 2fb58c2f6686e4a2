import { buffer } from 'node:stream/consumers';

import { getParisOffsetMs, type FuelCode } from '@centilitre/domain';
import { ZipFile } from 'yazl';

/** An instant, or Paris wall-clock text that is written unchanged. */
type FeedTimestamp = number | string;

export interface FeedPrice {
  fuel: FuelCode;
  /** Euros per litre, or text that is written unchanged. */
  price: number | string;
  updatedAt: FeedTimestamp;
}

export interface FeedShortage {
  fuel: FuelCode;
  type: 'temporaire' | 'definitive' | '';
  since: FeedTimestamp;
}

interface FeedClosure {
  type: 'T' | 'D';
  start: FeedTimestamp;
  end?: FeedTimestamp;
}

export interface FeedDay {
  isClosed?: boolean;
  /** Each range is written `HH.MM-HH.MM`. */
  ranges?: string[];
}

export interface FeedHours {
  hasAutomatedPump: boolean;
  /** From Monday. */
  days: FeedDay[];
}

export interface FeedStation {
  id: string;
  /** Degrees; null is written as an empty attribute. */
  lat: number | null;
  lon: number | null;
  postcode: string;
  address: string;
  city: string;
  isMotorway?: boolean;
  hours?: FeedHours;
  services?: string[];
  prices?: FeedPrice[];
  shortages?: FeedShortage[];
  /** Written in the daily and annual variants only. */
  closures?: FeedClosure[];
}

/**
 * `daily` and `annual` files carry closures and write timestamps with a `T`. An `annual` file
 * lists one price per update, and an empty element for a station without prices or closures.
 */
type FeedVariant = 'instant' | 'daily' | 'annual';

export const FEED_FUELS: Record<FuelCode, { id: number; name: string }> = {
  diesel: { id: 1, name: 'Gazole' },
  sp95: { id: 2, name: 'SP95' },
  e85: { id: 3, name: 'E85' },
  lpg: { id: 4, name: 'GPLc' },
  e10: { id: 5, name: 'E10' },
  sp98: { id: 6, name: 'SP98' },
};

const DAY_NAMES = ['Lundi', 'Mardi', 'Mercredi', 'Jeudi', 'Vendredi', 'Samedi', 'Dimanche'];
const FEED_COORDINATE_SCALE = 100_000;
const MARKUP_OR_NON_LATIN1_PATTERN = /[&<>"\u{100}-\u{10ffff}]/gu;

function escapeXml(text: string): string {
  return text.replace(MARKUP_OR_NON_LATIN1_PATTERN, (symbol) => `&#${symbol.codePointAt(0)};`);
}

export function formatFeedTimestamp(
  timestamp: FeedTimestamp,
  variant: FeedVariant = 'instant',
): string {
  if (typeof timestamp === 'string') return timestamp;
  const text = new Date(timestamp + getParisOffsetMs(timestamp)).toISOString().slice(0, 19);
  return variant === 'instant' ? text.replace('T', ' ') : text;
}

function formatCoordinate(degrees: number | null): string {
  return degrees === null ? '' : String(Number((degrees * FEED_COORDINATE_SCALE).toFixed(5)));
}

function formatFuelAttributes(fuel: FuelCode): string {
  return `nom="${FEED_FUELS[fuel].name}" id="${FEED_FUELS[fuel].id}"`;
}

export function buildPriceElement(feedPrice: FeedPrice, variant?: FeedVariant): string {
  const { fuel, price, updatedAt } = feedPrice;
  const priceText = typeof price === 'string' ? price : price.toFixed(3);
  const timestampText = formatFeedTimestamp(updatedAt, variant);
  return `<prix ${formatFuelAttributes(fuel)} maj="${timestampText}" valeur="${priceText}"/>`;
}

export function buildShortageElement(shortage: FeedShortage, variant?: FeedVariant): string {
  const { fuel, type, since } = shortage;
  const timestampText = formatFeedTimestamp(since, variant);
  return `<rupture ${formatFuelAttributes(fuel)} debut="${timestampText}" fin="" type="${type}"/>`;
}

function buildClosureElement({ type, start, end = '' }: FeedClosure, variant: FeedVariant): string {
  const startText = formatFeedTimestamp(start, variant);
  return `<fermeture type="${type}" debut="${startText}" fin="${formatFeedTimestamp(end, variant)}"/>`;
}

function buildParentLines(name: string, attributes: string, childLines: string[]): string[] {
  if (childLines.length === 0) return [`<${name}${attributes}/>`];
  return [`<${name}${attributes}>`, ...childLines.map((line) => `  ${line}`), `</${name}>`];
}

function buildDayLines({ isClosed, ranges = [] }: FeedDay, dayIndex: number): string[] {
  const rangeLines = ranges.map(
    (range) => `<horaire ouverture="${range.slice(0, 5)}" fermeture="${range.slice(6)}"/>`,
  );
  const attributes = ` id="${dayIndex + 1}" nom="${DAY_NAMES[dayIndex]}" ferme="${isClosed ? '1' : ''}"`;
  return buildParentLines('jour', attributes, rangeLines);
}

function buildHoursLines({ hasAutomatedPump, days }: FeedHours): string[] {
  const attributes = ` automate-24-24="${hasAutomatedPump ? '1' : ''}"`;
  return buildParentLines('horaires', attributes, days.flatMap(buildDayLines));
}

function buildStationXml(station: FeedStation, variant: FeedVariant): string {
  const { services = [], prices = [], shortages = [] } = station;
  const closures = variant === 'instant' ? [] : (station.closures ?? []);
  const serviceLines = services.map((service) => `<service>${escapeXml(service)}</service>`);
  const childLines = [
    `<adresse>${escapeXml(station.address)}</adresse>`,
    `<ville>${escapeXml(station.city)}</ville>`,
    ...(station.hours ? buildHoursLines(station.hours) : []),
    ...buildParentLines('services', '', serviceLines),
    ...prices.map((price) => buildPriceElement(price, variant)),
    ...shortages.map((shortage) => buildShortageElement(shortage, variant)),
    ...closures.map((closure) => buildClosureElement(closure, variant)),
  ];
  if (variant === 'annual' && prices.length === 0) childLines.push('<prix/>');
  if (variant === 'annual' && closures.length === 0) childLines.push('<fermeture/>');

  const attributes =
    ` id="${escapeXml(station.id)}" latitude="${formatCoordinate(station.lat)}"` +
    ` longitude="${formatCoordinate(station.lon)}" cp="${escapeXml(station.postcode)}"` +
    ` pop="${station.isMotorway ? 'A' : 'R'}"`;
  return `  ${buildParentLines('pdv', attributes, childLines).join('\n  ')}\n`;
}

export function buildFeedXml(
  stations: readonly FeedStation[],
  variant: FeedVariant = 'instant',
): string {
  const stationsXml = stations.map((station) => buildStationXml(station, variant)).join('');
  return `<?xml version="1.0" encoding="ISO-8859-1" standalone="yes"?>\n<pdv_liste>\n${stationsXml}</pdv_liste>\n`;
}

/** Encodes `xml` as ISO-8859-1, in a ZIP with one member. */
export function zipFeedXml(xml: string): Promise<Buffer> {
  const zipFile = new ZipFile();
  zipFile.addBuffer(Buffer.from(xml, 'latin1'), 'PrixCarburants.xml', { compressionLevel: 3 });
  zipFile.end();
  return buffer(zipFile.outputStream);
}

export function buildFeedZip(
  stations: readonly FeedStation[],
  variant?: FeedVariant,
): Promise<Buffer> {
  return zipFeedXml(buildFeedXml(stations, variant));
}
