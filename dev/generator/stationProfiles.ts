import type { Coordinates } from '@centilitre/domain';

import type { FeedStation } from '../feed/feedFile';
import { drawAddress, drawSpelling } from './addresses';
import { drawAmenities } from './amenities';
import { drawBrand, type Brand } from './brands';
import { drawFuelRange, type FuelRange } from './fuelRange';
import { createRandom, createWeightedSampler, type Random } from './random';
import { drawPosition, loadFranceOutline, loadTowns, type Town } from './towns';

export interface StationLabel {
  brand: string | null;
  name: string | null;
}

export interface ClosurePlan {
  type: 'T' | 'D';
  /** Days from the first day of the current month, so that the closure is always active. */
  startDayOffset: number;
  endDayOffset: number | null;
}

/** The properties of a generated station that do not depend on the time. */
export interface StationProfile extends FuelRange {
  details: FeedStation & Coordinates & StationLabel;
  closurePlan: ClosurePlan | null;
  /** Its diesel price is a typing error. */
  hasOutlier: boolean;
}

export interface ProfileOptions {
  seed?: number;
  stationCount?: number;
}

const MOTORWAY_PROBABILITY = 0.058;
const MAX_MOTORWAY_TOWN_RADIUS_KM = 1.8;
const CLOSURE_PROBABILITY = 0.012;
const SHARED_POSITION_PROBABILITY = 0.005;
const FRACTIONAL_COORDINATE_PROBABILITY = 0.22;

function drawLabel({ spellings }: Brand, town: Town, random: Random): StationLabel {
  if (spellings.length === 0) return { brand: null, name: null };
  const brand = random.getItem(spellings);
  return { brand, name: random.getBoolean(0.3) ? `${brand} ${town.name}` : brand };
}

function drawClosurePlan(random: Random): ClosurePlan | null {
  if (!random.getBoolean(CLOSURE_PROBABILITY)) return null;
  if (random.getBoolean(0.3)) {
    return {
      type: 'T',
      startDayOffset: random.getInteger(-20, -2),
      endDayOffset: random.getInteger(35, 80),
    };
  }
  return {
    type: random.getBoolean(0.3) ? 'D' : 'T',
    startDayOffset: random.getInteger(-900, -10),
    endDayOffset: null,
  };
}

function drawPrecision({ lat, lon }: Coordinates, random: Random): Coordinates {
  const decimalCount = random.getBoolean(FRACTIONAL_COORDINATE_PROBABILITY) ? 9 : 5;
  return { lat: Number(lat.toFixed(decimalCount)), lon: Number(lon.toFixed(decimalCount)) };
}

function isRegularDieselStation({ priceSchedules, closurePlan }: StationProfile): boolean {
  return closurePlan === null && priceSchedules.some(({ fuel }) => fuel === 'diesel');
}

export function generateStationProfiles(options: ProfileOptions = {}): StationProfile[] {
  const { seed = 1, stationCount = 10_000 } = options;
  const random = createRandom(seed);
  const drawTown = createWeightedSampler(loadTowns());
  const outline = loadFranceOutline();
  const stationCountsByPostcode = new Map<string, number>();
  const lastPositionsByTown = new Map<Town, Coordinates>();

  /** An official id is the postcode and a sequence number, without a leading zero. */
  function allocateId(postcode: string): string {
    const sequenceNumber = (stationCountsByPostcode.get(postcode) ?? 0) + 1;
    stationCountsByPostcode.set(postcode, sequenceNumber);
    return String(Number(postcode) * 1000 + sequenceNumber);
  }

  function allocatePosition(town: Town): Coordinates {
    const lastPosition = lastPositionsByTown.get(town);
    if (lastPosition && random.getBoolean(SHARED_POSITION_PROBABILITY)) return lastPosition;
    const position = drawPrecision(drawPosition(town, outline, random), random);
    lastPositionsByTown.set(town, position);
    return position;
  }

  function drawProfile(): StationProfile {
    const town = drawTown(random);
    const postcode = random.getItem(town.postcodes);
    const isMotorway =
      !town.isInCorsica &&
      town.radiusKm < MAX_MOTORWAY_TOWN_RADIUS_KM &&
      random.getBoolean(MOTORWAY_PROBABILITY);
    const brand = drawBrand(town, isMotorway, random);
    return {
      details: {
        id: allocateId(postcode),
        ...allocatePosition(town),
        postcode,
        address: drawSpelling(drawAddress(town.name, isMotorway, random), random),
        city: drawSpelling(town.name, random),
        isMotorway,
        ...drawAmenities(isMotorway, random),
        ...drawLabel(brand, town, random),
      },
      ...drawFuelRange(brand.markup, town.isInCorsica, random),
      closurePlan: drawClosurePlan(random),
      hasOutlier: false,
    };
  }

  const profiles = Array.from({ length: stationCount }, drawProfile);
  const outlierProfile = profiles.find(isRegularDieselStation);
  if (outlierProfile) outlierProfile.hasOutlier = true;
  return profiles;
}
