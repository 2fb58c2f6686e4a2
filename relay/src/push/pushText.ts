import { formatPrice, FUEL_NAMES, toEuros, type Locale } from '@centilitre/domain';

import type { PriceEvent } from '../alerts/priceEvent';

interface Phrases {
  price_drop: (fuelName: string, price: string) => string;
  restock: (fuelName: string, price: string) => string;
  decrease: (amount: string, previousPrice: string) => string;
  increase: (amount: string, previousPrice: string) => string;
  samePrice: string;
  formatAmount: (digits: string) => string;
}

const PHRASES: Record<Locale, Phrases> = {
  fr: {
    price_drop: (fuelName, price) => `${fuelName} en baisse à ${price}/L`,
    restock: (fuelName, price) => `${fuelName} de retour à ${price}/L`,
    decrease: (amount, previousPrice) =>
      `${amount} de moins par litre (avant\u00a0: ${previousPrice})`,
    increase: (amount, previousPrice) =>
      `${amount} de plus par litre (avant\u00a0: ${previousPrice})`,
    samePrice: 'Même prix qu’avant la rupture',
    formatAmount: (digits) => `${digits}\u00a0€`,
  },
  en: {
    price_drop: (fuelName, price) => `${fuelName} down to ${price}/L`,
    restock: (fuelName, price) => `${fuelName} back in stock at ${price}/L`,
    decrease: (amount, previousPrice) => `${amount} less per litre (was ${previousPrice})`,
    increase: (amount, previousPrice) => `${amount} more per litre (was ${previousPrice})`,
    samePrice: 'Same price as before the shortage',
    formatAmount: (digits) => `€${digits}`,
  },
};

function formatMoney(milliEuros: number, locale: Locale): string {
  return PHRASES[locale].formatAmount(formatPrice(toEuros(milliEuros), locale));
}

function describeChange(priceMilli: number, previousPriceMilli: number, locale: Locale): string {
  const phrases = PHRASES[locale];
  if (priceMilli === previousPriceMilli) return phrases.samePrice;
  const describe = priceMilli < previousPriceMilli ? phrases.decrease : phrases.increase;
  return describe(
    formatMoney(Math.abs(priceMilli - previousPriceMilli), locale),
    formatMoney(previousPriceMilli, locale),
  );
}

export function formatPushText(event: PriceEvent, locale: Locale): { title: string; body: string } {
  const { type, fuel, priceMilli, previousPriceMilli, stationTitle, city } = event;
  // A station without a brand, name or address has its city as its title.
  const station = city === '' || city === stationTitle ? stationTitle : `${stationTitle}, ${city}`;
  return {
    title: PHRASES[locale][type](FUEL_NAMES[locale][fuel], formatMoney(priceMilli, locale)),
    body:
      previousPriceMilli === null
        ? station
        : `${station}\n${describeChange(priceMilli, previousPriceMilli, locale)}`,
  };
}
