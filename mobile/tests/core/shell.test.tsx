import { encodeSnapshotChanges, MINUTE_MS } from '@centilitre/domain';
import { act, screen } from 'expo-router/testing-library';

import { buildStation, FIXTURE_NOW } from '../../../dev/fixtures/stations';
import { RelayError } from '../../src/api/relayError';
import { createFakeServices, writeStoredState } from '../support/fakeServices';
import {
  advanceTime,
  pressByRole,
  relaunchApp,
  renderApp,
  setAppState,
} from '../support/renderApp';

const OFFLINE_BANNER = 'Offline — prices from 14:20';

async function launchWithNewPricePending() {
  const services = await renderApp('/compare');
  services.relay.publishStations([buildStation({ prices: { diesel: 1.555 } })]);
  return services;
}

async function setConnected(services, isConnected) {
  act(() => services.connectivity.setConnected(isConnected));
  await advanceTime();
}

async function spendTimeInBackground(durationMs) {
  await setAppState('background');
  await advanceTime(durationMs);
  await setAppState('active');
}

describe('snapshot sync', () => {
  test('the cached prices show while the relay has not answered', async () => {
    const services = await launchWithNewPricePending();
    services.relay.delay = new Promise(() => undefined);
    await relaunchApp('/compare', services);
    expect(screen.getByText('1.789')).toBeOnTheScreen();
  });

  test('a refusing relay leaves the cached prices under the offline banner', async () => {
    const services = await renderApp('/compare');
    services.relay.error = new RelayError('unavailable', 503);
    await relaunchApp('/compare', services);
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText('1.789')).toBeOnTheScreen();
  });

  test('an open app refetches after 10 minutes', async () => {
    await launchWithNewPricePending();
    await advanceTime(10.5 * MINUTE_MS);
    expect(screen.getByText('1.555')).toBeOnTheScreen();
  });

  test('a return to the foreground within 10 minutes does not refetch', async () => {
    await launchWithNewPricePending();
    await spendTimeInBackground(9 * MINUTE_MS);
    expect(screen.getByText('1.789')).toBeOnTheScreen();
  });

  test('a return to the foreground after 10 minutes refetches', async () => {
    await launchWithNewPricePending();
    await spendTimeInBackground(11 * MINUTE_MS);
    expect(screen.getByText('1.555')).toBeOnTheScreen();
  });

  test('nothing is fetched in the background', async () => {
    const fetchSnapshot = jest.spyOn((await renderApp('/compare')).relay, 'fetchSnapshot');
    await setAppState('background');
    await advanceTime(30 * MINUTE_MS);
    expect(fetchSnapshot).not.toHaveBeenCalled();
    await setAppState('active');
  });

  test('reconnecting refetches and removes the offline banner', async () => {
    const services = await launchWithNewPricePending();
    await setConnected(services, false);
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    await setConnected(services, true);
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
    expect(screen.getByText('1.555')).toBeOnTheScreen();
  });

  test('a launch asks only for the changes since the cached version', async () => {
    const services = await renderApp('/compare');
    const fetchSnapshot = jest.spyOn(services.relay, 'fetchSnapshot');
    await relaunchApp('/compare', services);
    expect(fetchSnapshot.mock.calls).toEqual([['version-1']]);
  });

  test('changes to another version make the app take a full snapshot', async () => {
    const services = await launchWithNewPricePending();
    const foreignChanges = encodeSnapshotChanges(
      { version: 'z', polledAt: FIXTURE_NOW, newestPriceAt: null },
      { baseVersion: 'y', stationChanges: [], removedStationIds: [] },
    );
    jest
      .spyOn(services.relay, 'fetchSnapshot')
      .mockResolvedValueOnce(JSON.stringify(foreignChanges));
    await relaunchApp('/compare', services);
    expect(screen.getByText('1.555')).toBeOnTheScreen();
  });

  test('a captive portal page does not replace the cached prices', async () => {
    const services = await renderApp('/compare');
    jest.spyOn(services.relay, 'fetchSnapshot').mockResolvedValue('<html>Wi-Fi login</html>');
    await relaunchApp('/compare', services);
    expect(screen.getByText('1.789')).toBeOnTheScreen();
  });
});

describe('storage', () => {
  test('a corrupt preference loses only itself', async () => {
    await renderApp(
      '/compare',
      createFakeServices({ preferences: { fuel: 'e85', radiusKm: 'far' } }),
    );
    expect(screen.getByRole('radio', { name: 'E85' })).toBeChecked();
  });

  test('a truncated store leaves the others whole', async () => {
    const services = createFakeServices();
    services.storage.values.set('store/filters', '{"format":1,"sta');
    await renderApp('/compare', services);
    expect(screen.getByText('1.789')).toBeOnTheScreen();
  });

  describe('a store that fails to read', () => {
    beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
    afterEach(() => console.error.mockRestore());

    test('keeps its data when the failure was transient', async () => {
      const services = createFakeServices({ preferences: { fuel: 'e85' } });
      jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
      await renderApp('/compare', services);
      await pressByRole('button', 'Try again');
      expect(screen.getByRole('radio', { name: 'E85' })).toBeChecked();
    });

    test('can be erased without the others', async () => {
      const services = createFakeServices({ preferences: { fuel: 'e85' } });
      services.storage.values.set('store/filters', 'x'.repeat(3_000_000));
      await renderApp('/compare', services);
      await pressByRole('button', 'Erase the unreadable data');
      expect(screen.getByRole('radio', { name: 'E85' })).toBeChecked();
    });
  });

  test('a failed write is shown', async () => {
    const services = createFakeServices();
    services.storage.capacityBytes = 0;
    await renderApp('/compare', services);
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  });
});

describe('shell', () => {
  test('the language preference overrides the phone', async () => {
    const services = createFakeServices();
    writeStoredState(services, 'preferences', { onboarded: true, language: 'fr' });
    await renderApp('/compare', services);
    expect(screen.getByRole('tab', { name: 'Comparer' })).toBeSelected();
  });

  test('an unknown link offers the Map', async () => {
    await renderApp('/unknown');
    await pressByRole('button', 'See the map');
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('a render error shows a screen from which the app recovers', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp('/', services);
    await pressByRole('button', 'Try again');
    consoleError.mockRestore();
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });
});
