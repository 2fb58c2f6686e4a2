import { createWeightedSampler, type Random } from './random';
import type { Town } from './towns';

export interface Brand {
  /** Spellings found in OpenStreetMap; none for a station without a label. */
  spellings: string[];
  /** The difference from the national base price, as a fraction of it. */
  markup: number;
  weight: number;
}

const drawRoadBrand = createWeightedSampler<Brand>([
  { spellings: ['Intermarché'], markup: -0.008, weight: 1700 },
  { spellings: ['TotalEnergies', 'Total'], markup: 0.026, weight: 1750 },
  { spellings: ['Carrefour'], markup: -0.006, weight: 1000 },
  { spellings: ['Super U', 'Système U', 'Station U'], markup: -0.012, weight: 900 },
  { spellings: ['E.Leclerc', 'E. Leclerc'], markup: -0.018, weight: 750 },
  { spellings: ['Avia'], markup: 0.034, weight: 550 },
  { spellings: ['Esso'], markup: 0.022, weight: 400 },
  { spellings: ['Total Access'], markup: -0.005, weight: 380 },
  { spellings: ['Carrefour Market', 'Carrefour Contact'], markup: 0.004, weight: 400 },
  { spellings: ['Auchan'], markup: -0.004, weight: 260 },
  { spellings: ['Esso Express'], markup: 0, weight: 230 },
  { spellings: ['Eni'], markup: 0.036, weight: 130 },
  { spellings: ['Netto'], markup: -0.01, weight: 100 },
  { spellings: ['Elan'], markup: 0.045, weight: 100 },
  { spellings: ['Dyneff'], markup: 0.03, weight: 80 },
  { spellings: [], markup: 0.04, weight: 120 },
]);

const drawMotorwayBrand = createWeightedSampler<Brand>([
  { spellings: ['TotalEnergies'], markup: 0.06, weight: 40 },
  { spellings: ['Avia'], markup: 0.072, weight: 20 },
  { spellings: ['Shell'], markup: 0.078, weight: 16 },
  { spellings: ['Esso'], markup: 0.068, weight: 14 },
  { spellings: ['Eni'], markup: 0.07, weight: 10 },
]);

const drawCorsicanBrand = createWeightedSampler<Brand>([
  { spellings: ['Vito'], markup: 0.058, weight: 45 },
  { spellings: ['TotalEnergies'], markup: 0.052, weight: 38 },
  { spellings: ['Esso'], markup: 0.056, weight: 17 },
]);

export function drawBrand(town: Town, isMotorway: boolean, random: Random): Brand {
  if (town.isInCorsica) return drawCorsicanBrand(random);
  return isMotorway ? drawMotorwayBrand(random) : drawRoadBrand(random);
}
