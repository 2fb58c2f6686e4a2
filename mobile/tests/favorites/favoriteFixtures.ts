import { buildStoredFavorite } from '../../../dev/fixtures/favorites';
import { buildStation, offsetNorth } from '../../../dev/fixtures/stations';
import { createFakeServices, writeStoredState } from '../support/fakeServices';

export const LECLERC = buildStation({
  id: '35000001',
  brand: 'E.Leclerc',
  prices: { diesel: { price: 1.689, previousDayPrice: 1.709 }, e10: 1.742 },
});
export const SUPER_U = buildStation({ id: '35000002', brand: 'Super U', ...offsetNorth(3) });

/** A phone with notifications granted, whose one favorite watches diesel drops by default. */
export function createPhone({
  favorites = [buildStoredFavorite(LECLERC, { rules: [{}] })],
  stations = [LECLERC, SUPER_U],
  permission = 'granted',
  preferences = {},
} = {}) {
  const services = createFakeServices({ stations, preferences });
  services.push.permission.state = permission;
  writeStoredState(services, 'favorites', { favorites });
  return services;
}

export function readStoredFavorites(services) {
  return JSON.parse(services.storage.values.get('store/favorites')).state.favorites;
}

export function listSubscriptions(services) {
  return [...services.relay.subscriptions.values()];
}
