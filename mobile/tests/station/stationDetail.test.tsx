import { DAY_MS, HOUR_MS } from '@centilitre/domain';
import { act, screen } from 'expo-router/testing-library';

import {
  buildStation,
  buildWeeklyHours,
  FIXTURE_NOW,
  offsetNorth,
} from '../../../dev/fixtures/stations';
import { SERVICE_CATALOG } from '../../src/components/station/serviceCatalog';
import { createFakeServices, writeStoredState } from '../support/fakeServices';
import { advanceTime, pressByRole, relaunchApp, renderApp } from '../support/renderApp';

const STATION_PATH = '/station/35000001';
const STALE_PRICE = { price: 1.5, updatedAt: FIXTURE_NOW - 8 * DAY_MS };

function openStation(fixture = {}, otherFixtures = [], path = STATION_PATH) {
  const otherStations = otherFixtures.map((otherFixture, stationIndex) =>
    buildStation({ id: String(35000002 + stationIndex), ...otherFixture }),
  );
  const stations = [buildStation(fixture), ...otherStations];
  return renderApp(path, createFakeServices({ stations }));
}

function buildShortage(ageMs) {
  return { outOfStock: true, outOfStockSince: FIXTURE_NOW - ageMs };
}

function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

function expectFuelRow(name) {
  expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
}

describe('header', () => {
  test('shows the brand, the address and the distance', async () => {
    await openStation({ brand: 'Avia', ...offsetNorth(2.4) });
    expect(screen.getByRole('heading', { name: 'Avia' })).toBeOnTheScreen();
    expectText('Rue de Nantes, 35000 Rennes');
    expectText('2.4 km away');
  });

  test('a store format replaces the brand, and is not repeated', async () => {
    await openStation({ brand: 'Carrefour', name: 'Carrefour Market' });
    expect(screen.getByText(/^Carrefour/)).toHaveTextContent('Carrefour Market');
  });

  test('shows a name that adds to the brand', async () => {
    await openStation({ brand: 'Avia', name: 'Garage Roy' });
    expectText('Garage Roy');
  });

  test('names a chosen centre as the origin of the distance', async () => {
    const services = createFakeServices();
    writeStoredState(services, 'center', { chosenCenter: { ...offsetNorth(8), label: 'Betton' } });
    await renderApp(STATION_PATH, services);
    expectText('8.0 km from the chosen place (Betton)');
  });

  test('marks a motorway station', async () => {
    await openStation({ isMotorway: true });
    expectText('Motorway');
  });

  test.each([
    ['07:00-21:00', 'Open · Closes at 21:00'],
    ['15:00-19:00', 'Closed · Opens at 15:00'],
    ['07:00-12:00', 'Closed · Opens tomorrow at 07:00'],
  ])('at 14:20, hours of %s read "%s"', async (range, expectedText) => {
    await openStation({ is24h: false, hours: buildWeeklyHours(range) });
    expectText(expectedText);
  });
});

describe('prices', () => {
  test('the gap uses only current, in-stock prices of listed stations', async () => {
    await openStation({ prices: { diesel: 1.7 } }, [
      { prices: { diesel: 1.8 } },
      { prices: { diesel: STALE_PRICE } },
      { prices: { diesel: { price: 0.745, isOutlier: true } } },
      { prices: { diesel: { price: 1.5, ...buildShortage(HOUR_MS) } } },
      { prices: { diesel: 1.5 }, delistedAt: FIXTURE_NOW - HOUR_MS },
      { prices: { diesel: 1.5 }, closure: { kind: 'temporary', start: '2026-10-14', end: null } },
    ]);
    expectFuelRow(/^Diesel, 1\.700 euros per litre, 2\sh ago, €0\.050 below average$/);
  });

  test.each([
    ['stale', STALE_PRICE, /^Diesel, 1\.500 euros per litre, 8\sdays ago · may be outdated$/],
    ['outlier', { price: 0.745, isOutlier: true }, /2\sh ago · to be checked$/],
    ['out-of-stock', buildShortage(20 * HOUR_MS), 'Diesel, Out of stock, since yesterday, 18:20'],
    ['long unavailable', buildShortage(40 * DAY_MS), 'Diesel, Unavailable, since 4 Sep'],
  ])('a %s fuel is labelled and has no gap', async (_status, diesel, expectedName) => {
    await openStation({ prices: { diesel } }, [{}]);
    expectFuelRow(expectedName);
  });

  test('only a fuel that is out of stock offers a restock alert', async () => {
    await openStation({ prices: { diesel: 1.7, sp98: buildShortage(HOUR_MS) } });
    expect(screen.getByRole('button', { name: /, SP98$/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /, Diesel$/ })).toBeNull();
  });

  test('a station without prices says so', async () => {
    await openStation({ prices: {} });
    expectText('No price published');
  });

  test('an open screen shows the price of a newer snapshot', async () => {
    const { relay, connectivity } = await openStation();
    relay.publishStations([buildStation({ prices: { diesel: 1.699 } })]);
    act(() => connectivity.setConnected(true));
    await advanceTime();
    expectFuelRow(/^Diesel, 1\.699/);
  });

  test.each([
    ['e85', /^E85/],
    ['lpg', /^Diesel/],
    ['kerosene', /^Diesel/],
  ])('a link with fuel=%s selects %s', async (fuel, expectedName) => {
    await openStation({ prices: { diesel: 1.7, e85: 0.8 } }, [], `${STATION_PATH}?fuel=${fuel}`);
    expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
  });
});

describe('closures', () => {
  test.each([
    [
      'temporary',
      '2026-10-10',
      '2026-10-25',
      'Temporary closure',
      'From 10 October 2026 to 25 October 2026 inclusive.',
    ],
    [
      'temporary',
      '2026-10-10',
      null,
      'Temporary closure',
      'Since 10 October 2026, with no reopening date announced.',
    ],
    ['temporary', '2026-10-20', null, 'Temporary closure ahead', 'From 20 October 2026.'],
    ['permanent', '2026-10-10', null, 'Permanent closure', 'Since 10 October 2026.'],
  ])(
    'a %s closure from %s to %s shows its kind and dates',
    async (kind, start, end, title, dates) => {
      await openStation({ closure: { kind, start, end } });
      expectText(title);
      expectText(dates);
    },
  );

  test('a closure that has ended is not shown', async () => {
    await openStation({ closure: { kind: 'temporary', start: '2026-10-01', end: '2026-10-13' } });
    expect(screen.queryByText(/closure/)).toBeNull();
  });

  test('the price of a closed station is only its last known one', async () => {
    await openStation({ closure: { kind: 'permanent', start: '2026-10-14', end: null } }, [{}]);
    expectFuelRow(/last known price$/);
  });

  test('a delisted station leads to the one that replaced it', async () => {
    await openStation({ delistedAt: FIXTURE_NOW - DAY_MS }, [
      { brand: 'Avia', ...offsetNorth(0.1) },
    ]);
    await pressByRole('button', 'See Avia, on the same site');
    expect(screen).toHavePathname('/station/35000002');
  });
});

describe('opening hours', () => {
  test.each([
    [['08:00-12:00', '14:00-19:00'], 'Wednesday, today, 08:00 – 12:00, 14:00 – 19:00'],
    [['06:00-02:00'], 'Wednesday, today, 06:00 – 02:00 (+1 d)'],
    [['06:00-24:00'], 'Wednesday, today, 06:00 – midnight'],
    [['00:00-24:00'], 'Wednesday, today, 24 hours'],
  ])('%j reads "%s"', async (ranges, expectedLabel) => {
    await openStation({ is24h: false, hours: buildWeeklyHours(...ranges) });
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('a closed day differs from a day without hours', async () => {
    const hours = buildWeeklyHours('08:00-19:00');
    hours[5] = { day: 6, closed: false, ranges: [] };
    hours[6] = { day: 7, closed: true, ranges: [] };
    await openStation({ is24h: false, hours });
    expect(screen.getByLabelText('Saturday, Not given')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunday, Closed')).toBeOnTheScreen();
  });

  test('with a 24-hour pump, the hours describe the shop', async () => {
    await openStation({ is24h: true, hours: buildWeeklyHours('08:00-12:00') });
    expectText('Fuel 24/7');
    expectText('Shop and counter');
  });

  test('unknown hours are explained', async () => {
    await openStation({ is24h: false, hours: [] });
    expectText('This station has not published them.');
  });
});

describe('services', () => {
  test('each of the 27 official services has its own icon', () => {
    expect(new Set([...SERVICE_CATALOG.values()].map((entry) => entry.icon)).size).toBe(27);
  });

  test('a known service is translated, and an unknown one shows as published', async () => {
    await openStation({ services: ['Station de gonflage', 'Hydrogène'] });
    expectText('Air pump');
    expectText('Hydrogène');
  });

  test('a station without services says so', async () => {
    await openStation({ services: [] });
    expectText('No services declared');
  });
});

describe('sharing and links', () => {
  test('the shared text has the address, the price and the link', async () => {
    const { links } = await openStation({ brand: 'Avia' });
    await pressByRole('button', 'Share');
    expect(links.sharedTexts).toEqual([
      'Avia, Rue de Nantes, 35000\u00a0Rennes\nDiesel at €1.789/L\ncentilitre://station/35000001',
    ]);
  });

  test('a stale price is not shared', async () => {
    const { links } = await openStation({ prices: { diesel: STALE_PRICE } });
    await pressByRole('button', 'Share');
    expect(links.sharedTexts).toEqual([
      'Rue de Nantes, 35000\u00a0Rennes\ncentilitre://station/35000001',
    ]);
  });

  test('an unknown id leads back to the Map', async () => {
    await openStation({}, [], '/station/unknown');
    expectText('Station not found');
    await pressByRole('button', 'See the map');
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('offline, an unknown id is blamed on the saved prices', async () => {
    const services = await openStation();
    services.connectivity.setConnected(false);
    await relaunchApp('/station/99', services);
    expectText(/not in the prices saved on this phone/);
  });

  test('a link opened before the first download shows a skeleton, then the station', async () => {
    const services = createFakeServices();
    let releaseRequest;
    services.relay.delay = new Promise((resolve) => (releaseRequest = resolve));
    await renderApp(STATION_PATH, services);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    releaseRequest();
    await advanceTime();
    expectFuelRow(/^Diesel/);
  });

  test('a link opened offline without a snapshot offers a retry', async () => {
    const services = createFakeServices();
    services.connectivity.setConnected(false);
    await renderApp(STATION_PATH, services);
    expectText('No connection');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
