import { MIN_DROP_MILLI, toEuros } from '@centilitre/domain';
import type { TFunction } from 'i18next';

import { isRuleActive, type FuelRule } from '../../utils/alertRules';
import type { Formatter } from '../../utils/formatter';

/** `1,700 €` */
export function formatEuros(euros: number, t: TFunction, formatter: Formatter): string {
  return t('common.amount', { amount: formatter.formatPrice(euros) });
}

/** One line for a favorite's card. */
export function summarizeRules(rules: FuelRule[], t: TFunction, formatter: Formatter): string {
  const activeRules = rules.filter(isRuleActive);
  const [rule] = activeRules;
  if (!rule) return t('alerts.summary.none');

  const fuels = activeRules.map(({ fuel }) => formatter.formatFuel(fuel)).join(', ');
  if (activeRules.length > 1) return t('alerts.summary.severalFuels', { fuels });
  if (!rule.onDrop) return t('alerts.summary.restock', { fuels });

  const summary = t(`alerts.summary.${rule.onRestock ? 'dropAndRestock' : 'drop'}`, { fuels });
  if (rule.threshold === null) return summary;
  const price = formatEuros(rule.threshold, t, formatter);
  return t('alerts.summary.withThreshold', { summary, price });
}

/** Says in plain words when `rule` sends an alert. */
export function explainRule(rule: FuelRule, t: TFunction, formatter: Formatter): string {
  const fuel = formatter.formatFuel(rule.fuel);
  if (!rule.onDrop) return t(`alerts.explanation.${rule.onRestock ? 'restock' : 'none'}`, { fuel });

  const amount = formatEuros(toEuros(MIN_DROP_MILLI), t, formatter);
  const dropText =
    rule.threshold === null
      ? t('alerts.explanation.drop', { fuel, amount })
      : t('alerts.explanation.dropToThreshold', {
          fuel,
          amount,
          price: formatEuros(rule.threshold, t, formatter),
        });
  return rule.onRestock ? `${dropText} ${t('alerts.explanation.alsoRestock')}` : dropText;
}
