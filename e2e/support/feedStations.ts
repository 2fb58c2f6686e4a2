import { HOUR_MS } from '@centilitre/domain';

import { FIXTURE_NOW, offsetNorth } from '../../dev/fixtures/stations';

/**
 * Builds a 24-hour feed station `distanceKm` north of the phone. Without a brand, the app titles it
 * by its `address`. A price is euros, or `{ price, updatedAt }`.
 */
export function buildFeedStation({ distanceKm = 1, prices = { diesel: 1.789 }, ...station }) {
  return {
    ...offsetNorth(distanceKm),
    postcode: '35000',
    city: 'Rennes',
    address: 'Rue de Nantes',
    services: ['Automate CB 24/24'],
    prices: Object.entries(prices).map(([fuel, price]) => ({
      fuel,
      updatedAt: FIXTURE_NOW - 2 * HOUR_MS,
      ...(typeof price === 'number' ? { price } : price),
    })),
    ...station,
  };
}
