import { DAY_MS, SECOND_MS, subscriptionRequestSchema } from '@centilitre/domain';
import { act, screen } from 'expo-router/testing-library';

import { FIXTURE_NOW } from '../../../dev/fixtures/stations';
import { RelayError } from '../../src/api/relayError';
import { LATE_UPLOAD_WINDOW_MS } from '../../src/sync/lateUploads';
import { createPhone, LECLERC, listSubscriptions } from '../favorites/favoriteFixtures';
import { writeStoredState } from '../support/fakeServices';
import {
  advanceTime,
  pressByRole,
  relaunchApp,
  renderApp,
  setAppState,
} from '../support/renderApp';

const ALERTS_URL = `/alerts/${LECLERC.id}`;

function listWatchedFuels(services) {
  return listSubscriptions(services).flatMap(({ rules }) => rules.flatMap((rule) => rule.fuels));
}

async function setConnected({ connectivity }, isConnected) {
  act(() => connectivity.setConnected(isConnected));
  await advanceTime();
}

/** Holds back the calls of `method` until the returned function is called. */
function delayCalls(service, method) {
  const original = service[method];
  let resolveDelay;
  const delay = new Promise((resolve) => (resolveDelay = resolve));
  service[method] = (...parameters) => delay.then(() => original(...parameters));
  return async () => {
    resolveDelay();
    await advanceTime();
  };
}

/** Makes the next upload time out. The returned function delivers it to the relay afterwards. */
function timeOutNextUpload({ relay }) {
  const { uploadSubscription } = relay;
  const upload = jest.spyOn(relay, 'uploadSubscription');
  upload.mockRejectedValueOnce(new RelayError('timeout'));
  return () => uploadSubscription(upload.mock.calls[0][0]);
}

function waitForLateUploadWindow() {
  return advanceTime(LATE_UPLOAD_WINDOW_MS + 2 * SECOND_MS);
}

describe('sync', () => {
  test('the upload is a valid request', async () => {
    const [subscription] = listSubscriptions(await renderApp(ALERTS_URL, createPhone()));
    expect(subscriptionRequestSchema.parse(subscription)).toMatchObject({
      pushToken: 'fake-push-token',
      platform: 'android',
      locale: 'en',
    });
  });

  test.each([
    ['no rules', { favorites: [] }],
    ['no permission', { permission: 'blocked' }],
    ['the global switch off', { preferences: { alertsEnabled: false } }],
  ])('with %s, no token is requested and no request is sent', async (_name, options) => {
    const services = createPhone(options);
    const spies = [
      jest.spyOn(services.push, 'getToken'),
      jest.spyOn(services.relay, 'uploadSubscription'),
      jest.spyOn(services.relay, 'deleteSubscription'),
    ];
    await renderApp(ALERTS_URL, services);
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('turning off the last rule deletes the subscription', async () => {
    const services = await renderApp(ALERTS_URL, createPhone());
    await pressByRole('switch', 'Price drop');
    expect(listSubscriptions(services)).toEqual([]);
  });

  test('a permission withdrawn in the background deletes the subscription', async () => {
    const services = await renderApp(ALERTS_URL, createPhone());
    await setAppState('background');
    services.push.permission.state = 'blocked';
    await setAppState('active');
    expect(listSubscriptions(services)).toEqual([]);
  });

  test('an offline edit is uploaded after a restart and a reconnection', async () => {
    const services = await renderApp(ALERTS_URL, createPhone());
    await setConnected(services, false);
    await pressByRole('checkbox', 'E10');
    await relaunchApp('/favorites', services);
    await setConnected(services, true);
    expect(listWatchedFuels(services)).toEqual(['diesel', 'e10']);
  });

  test('a refused upload is retried after a delay that doubles', async () => {
    const services = await renderApp(ALERTS_URL, createPhone());
    services.relay.error = new RelayError('unavailable', 503);
    await pressByRole('checkbox', 'E10');
    await advanceTime(5 * SECOND_MS);
    services.relay.error = null;
    await advanceTime(8 * SECOND_MS);
    expect(listWatchedFuels(services)).toEqual(['diesel']);
    await advanceTime(3 * SECOND_MS);
    expect(listWatchedFuels(services)).toEqual(['diesel', 'e10']);
  });

  test('an edit during an upload follows it', async () => {
    const services = await renderApp(ALERTS_URL, createPhone());
    const releaseUploads = delayCalls(services.relay, 'uploadSubscription');
    await pressByRole('checkbox', 'E10');
    await pressByRole('checkbox', 'Diesel');
    await releaseUploads();
    expect(listWatchedFuels(services)).toEqual(['e10']);
  });

  test('a first upload whose response never arrived is deleted after a restart', async () => {
    const services = createPhone();
    const { uploadSubscription } = services.relay;
    services.relay.uploadSubscription = (request) =>
      uploadSubscription(request).then(() => new Promise(() => undefined));
    await renderApp(ALERTS_URL, services);
    expect(listSubscriptions(services)).toHaveLength(1);
    services.push.permission.state = 'blocked';
    await relaunchApp('/favorites', services);
    expect(listSubscriptions(services)).toEqual([]);
  });

  test('reverting an edit whose response was lost uploads again', async () => {
    const services = await renderApp(ALERTS_URL, createPhone());
    const { uploadSubscription } = services.relay;
    jest.spyOn(services.relay, 'uploadSubscription').mockImplementationOnce(async (request) => {
      await uploadSubscription(request);
      throw new RelayError('timeout');
    });
    await pressByRole('checkbox', 'E10');
    await pressByRole('checkbox', 'E10');
    expect(listWatchedFuels(services)).toEqual(['diesel']);
  });

  test('an upload that the relay applies after a newer one is corrected', async () => {
    const services = await renderApp(ALERTS_URL, createPhone());
    const deliverLateUpload = timeOutNextUpload(services);
    await pressByRole('checkbox', 'E10');
    await pressByRole('checkbox', 'Diesel');
    await deliverLateUpload();
    await waitForLateUploadWindow();
    expect(listWatchedFuels(services)).toEqual(['e10']);
  });

  test('an upload that the relay applies after the last rule was removed is deleted', async () => {
    const services = createPhone();
    const deliverLateUpload = timeOutNextUpload(services);
    await renderApp(ALERTS_URL, services);
    await pressByRole('checkbox', 'Diesel');
    await deliverLateUpload();
    await waitForLateUploadWindow();
    expect(listSubscriptions(services)).toEqual([]);
  });

  test('a token that arrives after the rules were removed is not sent', async () => {
    const services = createPhone();
    const releaseToken = delayCalls(services.push, 'getToken');
    const upload = jest.spyOn(services.relay, 'uploadSubscription');
    await renderApp(ALERTS_URL, services);
    await pressByRole('checkbox', 'Diesel');
    await releaseToken();
    expect(upload).not.toHaveBeenCalled();
  });

  test('nothing is uploaded while the installId cannot be stored', async () => {
    const services = createPhone();
    services.storage.capacityBytes = 0;
    await renderApp(ALERTS_URL, services);
    expect(listSubscriptions(services)).toEqual([]);
  });

  test('a rotated token is uploaded', async () => {
    const services = await renderApp(ALERTS_URL, createPhone());
    act(() => services.push.rotateToken('rotated-token'));
    await advanceTime();
    expect(listSubscriptions(services)).toMatchObject([{ pushToken: 'rotated-token' }]);
  });

  test('a change of language is uploaded', async () => {
    const services = await renderApp(ALERTS_URL, createPhone());
    writeStoredState(services, 'preferences', { onboarded: true, language: 'fr' });
    await relaunchApp('/favorites', services);
    expect(listSubscriptions(services)).toMatchObject([{ locale: 'fr' }]);
  });

  test.each([
    [6, 0],
    [8, 1],
  ])('after %i days, unchanged rules cause %i uploads', async (dayCount, expectedCount) => {
    const services = await renderApp(ALERTS_URL, createPhone());
    const upload = jest.spyOn(services.relay, 'uploadSubscription');
    jest.setSystemTime(FIXTURE_NOW + dayCount * DAY_MS);
    await setAppState('active');
    expect(upload).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('deletion', () => {
  async function deleteMyData() {
    await pressByRole('button', /Delete my data/);
    await pressByRole('button', 'Delete everything');
    await advanceTime(SECOND_MS);
  }

  test('no stored value keeps a favorite, the token or the installId', async () => {
    const services = await renderApp('/settings', createPhone());
    const [{ installId, pushToken }] = listSubscriptions(services);
    await deleteMyData();
    const storedText = [...services.storage.values.values()].join();
    expect(storedText).not.toMatch(new RegExp(`${installId}|${pushToken}|"favorites"`));
  });

  test('the subscription, the push registration and the tile cache are gone', async () => {
    const services = await renderApp('/settings', createPhone());
    await deleteMyData();
    expect(listSubscriptions(services)).toEqual([]);
    expect([services.push.isRegistered, services.map.clearCacheCount]).toEqual([false, 1]);
  });

  test('offline, the app returns to onboarding and the DELETE follows a restart', async () => {
    const services = await renderApp('/settings', createPhone());
    await setConnected(services, false);
    await deleteMyData();
    expect(screen).toHavePathname('/onboarding');
    await relaunchApp('/', services);
    await setConnected(services, true);
    expect(listSubscriptions(services)).toEqual([]);
  });

  test('the DELETE waits for an upload in flight', async () => {
    const services = createPhone();
    const releaseUploads = delayCalls(services.relay, 'uploadSubscription');
    await renderApp('/settings', services);
    await deleteMyData();
    await releaseUploads();
    expect(listSubscriptions(services)).toEqual([]);
  });

  test('an upload that the relay applies after the DELETE is deleted, across a restart', async () => {
    const services = createPhone();
    const deliverLateUpload = timeOutNextUpload(services);
    await renderApp('/settings', services);
    await deleteMyData();
    await relaunchApp('/', services);
    await deliverLateUpload();
    await waitForLateUploadWindow();
    expect(listSubscriptions(services)).toEqual([]);
    expect(screen.queryByText('Deletion pending')).toBeNull();
  });

  test('a token that arrives after the deletion is not uploaded', async () => {
    const services = createPhone();
    const releaseToken = delayCalls(services.push, 'getToken');
    await renderApp('/settings', services);
    await deleteMyData();
    await releaseToken();
    expect(listSubscriptions(services)).toEqual([]);
  });

  test('a failed token revocation is retried', async () => {
    const services = await renderApp('/settings', createPhone());
    jest.spyOn(services.push, 'unregister').mockRejectedValueOnce(new Error('no network'));
    await deleteMyData();
    expect(services.push.isRegistered).toBe(true);
    await advanceTime(5 * SECOND_MS);
    expect(services.push.isRegistered).toBe(false);
  });

  test('rules left by an interrupted erasure are uploaded under a new installId', async () => {
    const services = await renderApp('/settings', createPhone());
    const [{ installId: oldInstallId }] = listSubscriptions(services);
    writeStoredState(services, 'install', { installId: null, deletionQueue: [oldInstallId] });
    await relaunchApp('/favorites', services);
    expect(listSubscriptions(services)).toMatchObject([
      { installId: expect.not.stringMatching(oldInstallId) },
    ]);
  });

  test('a storage failure is shown, and the deletion can be repeated', async () => {
    const services = await renderApp('/settings', createPhone());
    jest.spyOn(services.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));
    await deleteMyData();
    expect(screen.getByText(/Not all your data could be deleted/)).toBeOnTheScreen();
    await deleteMyData();
    expect(listSubscriptions(services)).toEqual([]);
  });

  test('nothing is erased when the installId cannot be queued', async () => {
    const services = await renderApp('/settings', createPhone());
    services.storage.capacityBytes = 0;
    await deleteMyData();
    expect(services.storage.values.has('store/favorites')).toBe(true);
  });

  test('a failure to clear the tile cache is shown', async () => {
    const services = await renderApp('/settings', createPhone());
    services.map.clearCache = () => Promise.reject(new Error('database is locked'));
    await deleteMyData();
    expect(screen.getByText(/cache could not be cleared/)).toBeOnTheScreen();
  });
});
