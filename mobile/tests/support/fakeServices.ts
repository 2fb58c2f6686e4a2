import { createFakeConnectivity } from '../../../dev/fakeConnectivity';
import { createFakeLinks } from '../../../dev/fakeLinks';
import { createFakeLocation } from '../../../dev/fakeLocation';
import { createFakeMap } from '../../../dev/fakeMap';
import { createFakePush } from '../../../dev/fakePush';
import { createFakeRelay } from '../../../dev/fakeRelay';
import { createFakeStorage } from '../../../dev/fakeStorage';
import { buildStation, FIXTURE_NOW, RENNES } from '../../../dev/fixtures/stations';

export function writeStoredState(services, storeName, state) {
  services.storage.values.set(`store/${storeName}`, JSON.stringify({ format: 1, state }));
}

/** An onboarded English phone in Rennes, with location granted. Also sets the fake clock. */
export function createFakeServices({
  stations = [buildStation()],
  preferences = {},
  now = FIXTURE_NOW,
} = {}) {
  jest.useFakeTimers({ now });
  const connectivity = createFakeConnectivity();
  const services = {
    config: { relayUrl: 'http://localhost', mapboxToken: null, version: '1.0.0' },
    connectivity,
    links: createFakeLinks(),
    location: createFakeLocation({ state: 'granted', promptAnswer: 'granted' }, RENNES),
    map: createFakeMap(),
    push: createFakePush(),
    relay: createFakeRelay(connectivity),
    storage: createFakeStorage(),
  };
  services.relay.publishStations(stations);
  writeStoredState(services, 'preferences', { onboarded: true, language: 'en', ...preferences });
  return services;
}
