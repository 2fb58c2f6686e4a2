import { toMilliEuros, type AlertRule } from '@centilitre/domain';

import type { AlertTables } from './tables';

type FuelRule = Omit<AlertTables['alertRule'], 'subscriptionId'>;

/** The result alerts whenever either rule would. */
function mergeRules(first: FuelRule, second: FuelRule): FuelRule {
  const dropRules = [first, second].filter((rule) => rule.onDrop);
  const thresholdMilli = Math.max(...dropRules.map((rule) => rule.thresholdMilli ?? Infinity));
  return {
    ...first,
    onDrop: dropRules.length > 0,
    onRestock: first.onRestock || second.onRestock,
    thresholdMilli: Number.isFinite(thresholdMilli) ? thresholdMilli : null,
  };
}

/** Returns one rule per station and fuel, without those that can never alert. */
export function expandRules(rules: AlertRule[]): FuelRule[] {
  const fuelRules = new Map<string, FuelRule>();
  for (const { stationId, fuels, onDrop, onRestock, threshold } of rules) {
    if (!onDrop && !onRestock) continue;
    const thresholdMilli = threshold ? toMilliEuros(threshold) : null;
    for (const fuel of fuels) {
      const key = `${stationId}:${fuel}`;
      const rule = { stationId, fuel, onDrop, onRestock, thresholdMilli };
      const existingRule = fuelRules.get(key);
      fuelRules.set(key, existingRule ? mergeRules(existingRule, rule) : rule);
    }
  }
  return [...fuelRules.values()];
}
