import type { FeedStation } from '../../feed/feedFile';

export const STATION_ID = '35000001';

/** Builds a station in Rennes that has no price, shortage or hours. */
export function buildFeedStation(overrides: Partial<FeedStation> = {}): FeedStation {
  return {
    id: STATION_ID,
    lat: 48.11,
    lon: -1.68,
    postcode: '35000',
    address: 'Rue de Nantes',
    city: 'Rennes',
    ...overrides,
  };
}
