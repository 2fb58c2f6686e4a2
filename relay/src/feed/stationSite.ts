import { COORDINATE_SCALE, type StationDetails } from '@centilitre/domain';

import { internText, memoizeByText } from '../memoize';
import { toFrenchCase } from './frenchCase';
import type { StationElement } from './parseFeed';
import { parseWeeklyHours } from './weeklyHours';

const FEED_COORDINATE_SCALE = 100_000;
const AUTOMATED_PUMP_SERVICE = 'Automate CB 24/24';
/** The mainland and Corsica, with a margin. */
const FEED_BOUNDS = { south: 41, north: 51.5, west: -5.5, east: 10 };

/** The details of a station that the feed itself provides. */
export type StationSite = Omit<StationDetails, 'name' | 'brand' | 'closure' | 'delistedAt'>;

const formatAddress = memoizeByText(toFrenchCase);
const parseServiceLabel = memoizeByText((text) => internText(text.trim()));

function parseCoordinate(text: string | undefined): number {
  const degrees = parseFloat(text ?? '') / FEED_COORDINATE_SCALE;
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

/** Returns null when the station has no valid coordinates. `city` is still as published. */
export function parseStationSite(station: StationElement): StationSite | null {
  const lat = parseCoordinate(station.attributes.latitude);
  const lon = parseCoordinate(station.attributes.longitude);
  const { south, north, west, east } = FEED_BOUNDS;
  if (!(lat >= south && lat <= north && lon >= west && lon <= east)) return null;

  const services = [...new Set(station.services.map(parseServiceLabel))].filter(Boolean);
  const postcode = station.attributes.cp?.trim() ?? '';
  return {
    address: formatAddress(station.address),
    city: internText(station.city),
    postcode: postcode && postcode.padStart(5, '0'),
    lat,
    lon,
    isMotorway: station.attributes.pop === 'A',
    is24h: station.hasAutomatedPump || services.includes(AUTOMATED_PUMP_SERVICE),
    hours: parseWeeklyHours(station.days),
    services,
  };
}
