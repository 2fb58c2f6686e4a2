import { DAY_MS, HOUR_MS, isInBounds, MINUTE_MS, NO_FILTERS } from '@centilitre/domain';
import { act, screen } from 'expo-router/testing-library';

import { FIXTURE_NOW, offsetNorth, RENNES } from '../../../dev/fixtures/stations';
import { getRadiusBounds } from '../../src/map/viewport';
import { createFakeServices, writeStoredState } from '../support/fakeServices';
import { advanceTime, pressByRole, relaunchApp, renderApp } from '../support/renderApp';
import {
  buildNearbyStation,
  listFeatures,
  panMap,
  pressCluster,
  pressPin,
  readPins,
} from './mapDriver';

const LYON = { lat: 45.76, lon: 4.84 };
const MADRID = { lat: 40.42, lon: -3.7 };
const STATIONS = [
  buildNearbyStation('1', 1, { diesel: 1.7, e85: 0.9 }),
  buildNearbyStation('2', 3, { diesel: 1.8, e85: 0.8 }),
  buildNearbyStation('3', 5, { diesel: 1.9 }),
  buildNearbyStation('4', 60, { diesel: 1.6 }),
];

function launchMap(options = {}, configure = (_services) => {}, url = '/') {
  const services = createFakeServices({ stations: STATIONS, ...options });
  configure(services);
  return renderApp(url, services);
}

function expectCard(rankLabel, stationId) {
  expect(screen.getByText(rankLabel)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: new RegExp(`^Street ${stationId},`) }),
  ).toBeOnTheScreen();
}

function expectCameraNear(map, point) {
  expect(isInBounds(map.props.initialCamera, getRadiusBounds(point, 20))).toBe(true);
}

describe('pins', () => {
  test('take their colour from the thirds of the prices in view', async () => {
    const { map } = await launchMap();
    expect(readPins(map)).toMatchObject({
      1: '1.700 pill-low',
      2: '1.800 pill-middle',
      3: '1.900 pill-high',
    });
  });

  test('are recoloured and hidden when the fuel changes', async () => {
    const { map } = await launchMap();
    await pressByRole('radio', 'E85');
    expect(readPins(map)).toEqual({ 1: '0.900 pill-middle', 2: '0.800 pill-low' });
  });

  test('are recoloured after a pan', async () => {
    const { map } = await launchMap();
    await panMap(map, offsetNorth(5), 14);
    expect(readPins(map)[3]).toBe('1.900 pill-low');
  });

  test('are grey for a stale price, a shortage and a closure', async () => {
    const closure = { kind: 'permanent', start: '2026-01-01', end: null };
    const { map } = await launchMap({
      stations: [
        buildNearbyStation('1', 1, { diesel: { price: 1.5, updatedAt: FIXTURE_NOW - 8 * DAY_MS } }),
        buildNearbyStation('2', 2, { diesel: { outOfStock: true, outOfStockSince: FIXTURE_NOW } }),
        buildNearbyStation('3', 3, {}, { closure }),
      ],
    });
    expect(readPins(map)).toEqual({
      1: '1.500 pill-inactive',
      2: 'Out of stock wide-pill-inactive',
      3: 'Closed pill-inactive',
    });
  });

  test('name their fuel when SP95 and E10 are combined', async () => {
    const { map } = await launchMap({
      stations: [
        buildNearbyStation('1', 1, { sp95: 1.9 }),
        buildNearbyStation('2', 2, { e10: 1.8 }),
      ],
      preferences: { fuel: 'sp95', combinesSp95AndE10: true },
    });
    expect(readPins(map)).toEqual({
      1: 'SP95 1.900 wide-pill-middle',
      2: 'E10 1.800 wide-pill-low',
    });
  });

  test('get a star when their station becomes a favorite', async () => {
    const { map } = await launchMap();
    await pressByRole('button', 'Add to favorites');
    expect(listFeatures(map, 'favorites').map(({ properties }) => properties.id)).toEqual(['1']);
  });

  test.each([
    ['a pan', (map) => panMap(map, offsetNorth(60))],
    ['a selection', (map) => pressPin(map, '2')],
    ['starring', () => pressByRole('button', 'Add to favorites')],
    ['a clock tick', () => advanceTime(MINUTE_MS)],
  ])('are not sent again after %s', async (_name, performAction) => {
    const { map } = await launchMap();
    const { pins, dots } = map.uploadCounts;
    await performAction(map);
    expect(map.uploadCounts).toMatchObject({ pins, dots });
  });
});

describe('card', () => {
  test('shows the cheapest station in the radius while the centre is in view', async () => {
    const { map } = await launchMap();
    await panMap(map, RENNES, 6);
    expectCard('Cheapest within 10 km', 1);
  });

  test('shows the cheapest station in view once the centre is not', async () => {
    const { map } = await launchMap();
    await panMap(map, offsetNorth(60));
    expectCard('Cheapest in view', 4);
  });

  test('shows a pressed pin with its rank', async () => {
    const { map } = await launchMap();
    await pressPin(map, '3');
    expectCard('Among the priciest', 3);
  });

  test('returns to the cheapest station after a press on the background', async () => {
    const { map } = await launchMap();
    await pressPin(map, '3');
    act(() => map.props.onBackgroundPress());
    expectCard('Cheapest within 10 km', 1);
  });

  test('opens Station Detail', async () => {
    await launchMap();
    await pressByRole('button', /^Street 1,/);
    expect(screen).toHavePathname('/station/1');
  });

  test('drops its buttons when collapsed', async () => {
    await launchMap();
    await pressByRole('button', 'Collapse the card');
    expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
  });

  test('leads from an empty view to the nearest station', async () => {
    const { map } = await launchMap();
    await panMap(map, offsetNorth(90));
    await pressByRole('button', 'Show the nearest');
    expectCard('Cheapest in view', 4);
  });

  test('names the filters as the cause of an empty view, and clears them', async () => {
    await launchMap({}, (services) =>
      writeStoredState(services, 'filters', { ...NO_FILTERS, roadType: 'motorway' }),
    );
    expect(screen.getByText('Your filters hide 3 stations here')).toBeOnTheScreen();
    await pressByRole('button', 'Clear filters');
    expectCard('Cheapest within 10 km', 1);
  });
});

describe('clusters', () => {
  test('a press zooms past the level at which the cluster splits', async () => {
    const { map } = await launchMap();
    await pressCluster(map, 12);
    expect(map.props.initialCamera.zoom).toBe(13);
  });

  test('stations on one spot are listed and selectable', async () => {
    const stations = [
      buildNearbyStation('1', 1, { diesel: 1.7 }),
      buildNearbyStation('2', 1, { diesel: 1.8 }),
    ];
    const { map } = await launchMap({ stations });
    await pressCluster(map, 17);
    await pressByRole('button', /Street 2/);
    expectCard('Average price', 2);
  });
});

describe('data', () => {
  test('the first download shows a skeleton', async () => {
    await launchMap({}, ({ relay }) => (relay.delay = new Promise(() => {})));
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a failed first download can be retried', async () => {
    const { connectivity } = await launchMap({}, ({ connectivity }) =>
      connectivity.setConnected(false),
    );
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    connectivity.isConnected = async () => true;
    await pressByRole('button', 'Try again');
    expectCard('Cheapest within 10 km', 1);
  });

  test('a press on the data age refreshes the prices', async () => {
    const { map, relay } = await launchMap();
    relay.publishStations([buildNearbyStation('1', 1, { diesel: 1.65 })]);
    await pressByRole('button', 'Prices from 14:20');
    expect(readPins(map)).toEqual({ 1: '1.650 pill-low' });
  });

  test('a frozen feed is announced', async () => {
    await launchMap({}, ({ relay }) => relay.publishStations(STATIONS, FIXTURE_NOW - 7 * HOUR_MS));
    expect(screen.getByText('Official feed frozen — prices from 07:20')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('the hint asks for the permission, and the map then moves to the position', async () => {
    const { map } = await launchMap({}, ({ location }) => (location.permission.state = 'askable'));
    expect(map.props.initialCamera.zoom).toBeLessThan(5);
    await pressByRole('button', /Enable location/);
    expectCameraNear(map, RENNES);
  });

  test.each([
    [/Allow location/, (location) => (location.permission.state = 'blocked')],
    [/switched off/, (location) => (location.isSwitchedOn = false)],
  ])('the hint %s opens the system settings', async (name, breakLocation) => {
    const { links } = await launchMap({}, ({ location }) => breakLocation(location));
    await pressByRole('button', name);
    expect(links.settingsOpenCount).toBe(1);
  });

  test('a position that never arrives is reported', async () => {
    await launchMap({}, ({ location }) => (location.position = null));
    await advanceTime(15_000);
    expect(screen.getByRole('button', { name: /cannot be found/ })).toBeOnTheScreen();
  });

  test('a position outside France leads to the centre picker', async () => {
    await launchMap({}, ({ location }) => (location.position = MADRID));
    await pressByRole('button', /outside mainland France/);
    expect(screen).toHavePathname('/pick-center');
  });

  test('a new position does not move a map that the user has panned', async () => {
    const { map, location } = await launchMap();
    await panMap(map, LYON);
    location.position = offsetNorth(2);
    await advanceTime(2 * MINUTE_MS);
    expectCameraNear(map, LYON);
  });

  test('"Locate me" replaces a chosen centre', async () => {
    const { map } = await launchMap({}, (services) =>
      writeStoredState(services, 'center', { chosenCenter: { ...LYON, label: 'Lyon' } }),
    );
    expectCameraNear(map, LYON);
    await pressByRole('button', 'Locate me');
    expectCameraNear(map, RENNES);
  });
});

describe('centre picker', () => {
  test('the picked point becomes the centre of the Map', async () => {
    const { map } = await launchMap({}, undefined, '/pick-center');
    await panMap(map, LYON);
    await pressByRole('button', 'Compare around here');
    expect(screen.getByText('Lyon')).toBeOnTheScreen();
    expectCameraNear(map, LYON);
  });

  test('picking the position itself does not store it', async () => {
    const { map, location, storage } = await launchMap({}, undefined, '/pick-center');
    await panMap(map, location.position);
    await pressByRole('button', 'Compare around here');
    expect(JSON.parse(storage.values.get('store/center')).state.chosenCenter).toBeNull();
  });

  test('a point far from France cannot be picked', async () => {
    const { map } = await launchMap({}, undefined, '/pick-center');
    await panMap(map, MADRID);
    expect(screen.getByRole('button', { name: 'Compare around here' })).toBeDisabled();
  });
});

describe('Mapbox', () => {
  const setToken = ({ config }) => (config.mapboxToken = 'pk.test');

  test('its logo and three links show when a token is set', async () => {
    const { links } = await launchMap({}, setToken);
    for (const name of ['© Mapbox', '© OpenStreetMap', 'Improve this map']) {
      await pressByRole('link', name);
    }
    expect(screen.getByLabelText('Mapbox')).toBeOnTheScreen();
    expect(links.openedUrls).toEqual([
      'https://www.mapbox.com/about/maps/',
      'https://www.openstreetmap.org/copyright',
      'https://www.mapbox.com/map-feedback/',
    ]);
  });

  test.each([
    [29, 0],
    [30, 1],
  ])('a launch after %i days clears the tile cache %i times', async (dayCount, expectedCount) => {
    const services = await launchMap({}, setToken);
    services.map.clearCacheCount = 0;
    jest.setSystemTime(FIXTURE_NOW + dayCount * DAY_MS + MINUTE_MS);
    await relaunchApp('/', services);
    expect(services.map.clearCacheCount).toBe(expectedCount);
  });
});
