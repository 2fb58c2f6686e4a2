import { z } from 'zod/v3';

import { FUEL_CODES } from '../model';
import { isPriceInRange, MAX_PRICE, MIN_PRICE } from '../rules/prices';

export const stationIdSchema = z.string().regex(/^\d{1,10}$/, 'must be 1 to 10 digits');

export const fuelCodeSchema = z.enum(FUEL_CODES);

export const installIdSchema = z.string().uuid();

/** Euros per litre. */
export const priceSchema = z.number().refine(isPriceInRange, (price) => ({
  message: `must be between ${MIN_PRICE} and ${MAX_PRICE}, received ${price}`,
}));

export interface ApiErrorBody {
  code: string;
  message: string;
}
