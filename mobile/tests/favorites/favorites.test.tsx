import { DAY_MS } from '@centilitre/domain';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { buildStoredFavorite } from '../../../dev/fixtures/favorites';
import { buildStation, FIXTURE_NOW, offsetNorth } from '../../../dev/fixtures/stations';
import { advanceTime, pressByRole, relaunchApp, renderApp } from '../support/renderApp';
import {
  createPhone,
  LECLERC,
  listSubscriptions,
  readStoredFavorites,
  SUPER_U,
} from './favoriteFixtures';

const WORK = buildStoredFavorite(LECLERC, { label: 'Work', rules: [{ threshold: 1.65 }] });
const HOME = buildStoredFavorite(SUPER_U, { label: 'Home' });

function launchFavorites(options = {}) {
  return renderApp('/favorites', createPhone({ favorites: [WORK, HOME], ...options }));
}

async function performAction(name, actionName) {
  const event = { nativeEvent: { actionName } };
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', event);
  await advanceTime(1000);
}

describe('starring', () => {
  const launchStation = (options = {}) =>
    renderApp(`/station/${LECLERC.id}`, createPhone({ favorites: [], ...options }));

  test('an install starts with the empty state', async () => {
    await launchFavorites({ favorites: [] });
    expect(screen.getByText('Star a station to follow it here')).toBeOnTheScreen();
  });

  test('a starred station is listed after a restart', async () => {
    const services = await launchStation();
    await pressByRole('button', 'Add to favorites');
    await relaunchApp('/favorites', services);
    expect(screen.getByRole('button', { name: /^E\.Leclerc, 1\.689 euros/ })).toBeOnTheScreen();
  });

  test('one more tap asks for the permission and watches the preferred fuel', async () => {
    const services = await launchStation({ permission: 'askable', preferences: { fuel: 'e10' } });
    await pressByRole('button', 'Add to favorites');
    await pressByRole('button', 'Alert me');
    expect(listSubscriptions(services)).toMatchObject([
      { rules: [{ stationId: LECLERC.id, fuels: ['e10'], onDrop: true, onRestock: true }] },
    ]);
  });

  test('that tap opens the alert settings when the preferred fuel is not sold', async () => {
    await launchStation({ preferences: { fuel: 'lpg' } });
    await pressByRole('button', 'Add to favorites');
    await pressByRole('button', 'Alert me');
    expect(screen).toHavePathname(`/alerts/${LECLERC.id}`);
  });
});

describe('price', () => {
  test('the change since yesterday follows the price', async () => {
    await launchFavorites();
    const name = /^Work, 1\.689 euros per litre, down 0\.020 euros since yesterday/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('a snapshot from an earlier day shows the age instead of a change', async () => {
    const services = await launchFavorites();
    services.connectivity.isConnected = async () => false;
    screen.unmount();
    jest.setSystemTime(FIXTURE_NOW + DAY_MS);
    await renderApp('/favorites', services);
    const name = /^Work, 1\.689 euros per litre, 1\sday ago/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    expect(screen.queryByText(/since yesterday/)).toBeNull();
  });

  test.each([
    ['Not sold', { prices: { e10: 1.742 } }],
    ['Out of stock', { prices: { diesel: { outOfStock: true, outOfStockSince: FIXTURE_NOW } } }],
    [
      'Unavailable since 30 Aug',
      { prices: { diesel: { outOfStock: true, outOfStockSince: FIXTURE_NOW - 45 * DAY_MS } } },
    ],
    ['Price may be outdated', { prices: { diesel: { updatedAt: FIXTURE_NOW - 8 * DAY_MS } } }],
    ['Price to be checked', { prices: { diesel: { isOutlier: true } } }],
    ['Permanently closed', { closure: { kind: 'permanent', start: '2026-10-01', end: null } }],
  ])('a favorite can read "%s"', async (expectedText, fixture) => {
    await launchFavorites({ stations: [buildStation(fixture), SUPER_U] });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('pulling down fetches new prices', async () => {
    const { relay } = await launchFavorites();
    relay.publishStations([buildStation({ prices: { diesel: 1.599 } }), SUPER_U]);
    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(screen.getByText('1.599')).toBeOnTheScreen();
  });

  test('favorites keep their names when the first download fails', async () => {
    const services = createPhone({ favorites: [HOME] });
    services.connectivity.setConnected(false);
    await renderApp('/favorites', services);
    expect(screen.getByText('Super U · Rennes')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('undo restores the position, label and rules', async () => {
    const services = await launchFavorites();
    await performAction(/^Work/, 'remove');
    expect(readStoredFavorites(services)).toEqual([HOME]);
    await pressByRole('button', 'Undo');
    expect(readStoredFavorites(services)).toEqual([WORK, HOME]);
  });

  test('a screen reader can move a favorite', async () => {
    const services = await launchFavorites();
    await performAction(/^Work/, 'moveDown');
    expect(readStoredFavorites(services)).toEqual([HOME, WORK]);
  });

  test('the edit sheet removes a favorite without a gesture', async () => {
    const services = await launchFavorites();
    await pressByRole('button', 'Edit Home');
    await pressByRole('button', 'Remove from favorites');
    expect(readStoredFavorites(services)).toEqual([WORK]);
  });

  test.each([
    [' Chez Mémé 🏡 ', 'Chez Mémé 🏡'],
    ['  ', null],
  ])('the label %j is saved as %j', async (text, expectedLabel) => {
    const services = await launchFavorites();
    await performAction(/^Home/, 'rename');
    fireEvent.changeText(screen.getByLabelText('Label (optional)'), text);
    await pressByRole('button', 'Save');
    expect(readStoredFavorites(services)[1].label).toBe(expectedLabel);
  });

  test('closing the sheet keeps the typed label for the next time', async () => {
    await launchFavorites();
    await pressByRole('button', 'Edit Home');
    fireEvent.changeText(screen.getByLabelText('Label (optional)'), 'Cottage');
    await pressByRole('button', 'Close');
    await advanceTime(2000);
    await pressByRole('button', 'Edit Home');
    expect(screen.getByLabelText('Label (optional)')).toHaveDisplayValue('Cottage');
  });

  test('a corrupt favorite does not take the others with it', async () => {
    await launchFavorites({ favorites: [{ stationId: 7 }, HOME] });
    expect(screen.getByRole('button', { name: /^Home/ })).toBeOnTheScreen();
  });
});

describe('delisted station', () => {
  const delistedStation = { ...LECLERC, delistedAt: FIXTURE_NOW - DAY_MS };
  const buildNeighbor = (distanceKm) =>
    buildStation({ id: '35000009', brand: 'Avia', ...offsetNorth(distanceKm) });

  test('the replacement takes over the position, label and rules', async () => {
    const stations = [delistedStation, SUPER_U, buildNeighbor(0.19)];
    const services = await launchFavorites({ stations });
    await pressByRole('button', 'Follow Avia');
    expect(readStoredFavorites(services)).toMatchObject([
      { stationId: '35000009', label: 'Work', rules: WORK.rules },
      HOME,
    ]);
  });

  test('a station beyond 200 m is not offered', async () => {
    await launchFavorites({ stations: [delistedStation, SUPER_U, buildNeighbor(0.21)] });
    expect(screen.getByText('This station no longer publishes prices')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Follow Avia' })).toBeNull();
  });

  test('the name and the offer outlast the station in the snapshot', async () => {
    await launchFavorites({ stations: [SUPER_U, buildNeighbor(0.05)] });
    expect(screen.getByText('E.Leclerc · Rennes')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Follow Avia' })).toBeOnTheScreen();
  });
});
