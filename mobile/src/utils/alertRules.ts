import {
  FUEL_CODES,
  fuelCodeSchema,
  getPriceStatus,
  isPriceInRange,
  parsePriceInput,
  priceSchema,
  toEuros,
  toMilliEuros,
  type AlertRule,
  type FuelCode,
  type FuelPrice,
} from '@centilitre/domain';
import { z } from 'zod/v3';

export const fuelRuleSchema = z.object({
  fuel: fuelCodeSchema,
  onDrop: z.boolean(),
  onRestock: z.boolean(),
  /** Euros per litre. Kept while `onDrop` is off, so that turning it on again restores it. */
  threshold: priceSchema.nullable(),
});

/** The alert settings of one fuel at one favorite. */
export type FuelRule = z.infer<typeof fuelRuleSchema>;

export function isRuleActive(rule: FuelRule): boolean {
  return rule.onDrop || rule.onRestock;
}

export function removeRule(rules: FuelRule[], fuel: FuelCode): FuelRule[] {
  return rules.filter((rule) => rule.fuel !== fuel);
}

/** Applies `changes` to the rule of `fuel`, creating it if needed. The result is in pump order. */
export function updateRule(
  rules: FuelRule[],
  fuel: FuelCode,
  changes: Partial<Omit<FuelRule, 'fuel'>>,
): FuelRule[] {
  const currentRule = rules.find((rule) => rule.fuel === fuel);
  const rule = { fuel, onDrop: false, onRestock: false, threshold: null, ...currentRule };
  return [...removeRule(rules, fuel), { ...rule, ...changes }].sort(
    (first, second) => FUEL_CODES.indexOf(first.fuel) - FUEL_CODES.indexOf(second.fuel),
  );
}

/** Returns the rules to upload, sorted so that reordering the favorites changes nothing. */
export function listAlertRules(favorites: { stationId: string; rules: FuelRule[] }[]): AlertRule[] {
  return [...favorites]
    .sort((first, second) => Number(first.stationId) - Number(second.stationId))
    .flatMap(({ stationId, rules }) =>
      rules.filter(isRuleActive).map(({ fuel, onDrop, onRestock, threshold }) => ({
        stationId,
        fuels: [fuel],
        onDrop,
        onRestock,
        threshold: onDrop ? threshold : null,
      })),
    );
}

type ThresholdInput =
  { threshold: number | null; error: null } | { threshold: null; error: 'format' | 'range' };

/** Blank text means no threshold. */
export function parseThreshold(text: string): ThresholdInput {
  if (text.trim() === '') return { threshold: null, error: null };
  const euros = parsePriceInput(text);
  if (euros === null) return { threshold: null, error: 'format' };
  if (!isPriceInRange(euros)) return { threshold: null, error: 'range' };
  return { threshold: toEuros(toMilliEuros(euros)), error: null };
}

/** Returns the price that the pump charges, unless it is missing, stale or an outlier. */
export function getCurrentPrice(fuelPrice: FuelPrice | undefined, now: number): number | null {
  return fuelPrice && getPriceStatus(fuelPrice, now) === 'current' ? fuelPrice.price : null;
}

export function isThresholdMet(threshold: number | null, price: number | null): boolean {
  return threshold !== null && price !== null && toMilliEuros(price) <= toMilliEuros(threshold);
}
