import type { FuelCode, Locale } from '../model';
import { HOUR_MS } from '../time/durations';

/** Inclusive bounds of a plausible price, in euros per litre. */
export const MIN_PRICE = 0.5;
export const MAX_PRICE = 5;

/** The smallest decrease that triggers an alert, in thousandths of a euro. */
export const MIN_DROP_MILLI = 5;
export const DROP_COOLDOWN_MS = 6 * HOUR_MS;
export const STALE_AGE_MS = 168 * HOUR_MS;

export const FUEL_NAMES: Record<Locale, Record<FuelCode, string>> = {
  fr: { diesel: 'Gazole', sp95: 'SP95', e10: 'E10', sp98: 'SP98', e85: 'E85', lpg: 'GPLc' },
  en: { diesel: 'Diesel', sp95: 'SP95', e10: 'E10', sp98: 'SP98', e85: 'E85', lpg: 'LPG' },
};

/** Prices are compared and subtracted as integers: in floating point, 1.694 - 1.689 < 0.005. */
export function toMilliEuros(euros: number): number {
  return Math.round(euros * 1000);
}

export function toEuros(milliEuros: number): number {
  return milliEuros / 1000;
}

export function isPriceInRange(euros: number): boolean {
  return euros >= MIN_PRICE && euros <= MAX_PRICE;
}

export function isStale(updatedAt: number, now: number): boolean {
  return now - updatedAt >= STALE_AGE_MS;
}

/** Formats without `Intl`, whose output on Hermes depends on the operating system. */
export function formatDecimal(value: number, decimalCount: number, locale: Locale): string {
  const text = value.toFixed(decimalCount);
  return locale === 'fr' ? text.replace('.', ',') : text;
}

export function formatPrice(euros: number, locale: Locale): string {
  return formatDecimal(euros, 3, locale);
}

const PRICE_INPUT_PATTERN = /^€?(\d+[.,€]?\d*|[.,]\d+)(?:€|eur|euros?)?(?:\/l)?$/i;

/** Parses a typed price such as `1,789`, `1.789 €/L` or `1€789`. Returns null for other text. */
export function parsePriceInput(text: string): number | null {
  const digits = PRICE_INPUT_PATTERN.exec(text.replace(/\s/g, ''))?.[1];
  return digits === undefined ? null : Number(digits.replace(/[,€]/, '.'));
}
