import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { buildWeeklyHours } from '../../../dev/fixtures/stations';
import { BrandMonogram } from '../../src/components/prices/BrandMonogram';
import { advanceTime, pressByRole, relaunchApp, renderApp } from '../support/renderApp';
import {
  buildStations,
  createCompareServices,
  launchCompare,
  listBrands,
  OUT_OF_STOCK,
  STALE,
} from './compareSupport';

// Every station row renders one monogram, which makes it a render counter.
jest.mock('../../src/components/prices/BrandMonogram', () => ({
  BrandMonogram: jest.fn(() => null),
}));

const THREE_STATIONS = [
  ['Avia', 1, 1.8],
  ['Esso', 3, 1.75],
  ['Shell', 5, 1.7],
];

describe('ranking', () => {
  test('stations are ranked by price, with their gap to the cheapest', async () => {
    await launchCompare(THREE_STATIONS);
    expect(listBrands()).toEqual(['Shell', 'Esso', 'Avia']);
    expect(screen.getByText('+0.050')).toBeOnTheScreen();
  });

  test('sorting by distance keeps the cheapest on top', async () => {
    await launchCompare(THREE_STATIONS);
    await pressByRole('radio', 'Distance');
    expect(listBrands()).toEqual(['Shell', 'Avia', 'Esso']);
  });

  test('a screen reader hears a row as name, price and distance', async () => {
    await launchCompare(THREE_STATIONS);
    expect(screen.getByLabelText(/^Esso, 1.750 euros per litre, 3.0\skm/)).toBeOnTheScreen();
  });

  test('the radius is remembered', async () => {
    const services = await launchCompare([['Avia', 15, 1.8]]);
    await pressByRole('radio', '20 km');
    await relaunchApp('/compare', services);
    expect(listBrands()).toEqual(['Avia']);
  });

  test('ineligible stations follow in labelled sections', async () => {
    await launchCompare([
      ['Avia', 1, 1.4, { is24h: false, hours: buildWeeklyHours('07:00-12:00') }],
      ['Esso', 2, OUT_OF_STOCK],
      ['Eni', 3, STALE],
      ['Shell', 4, 1.9],
    ]);
    expect(listBrands()).toEqual(['Shell', 'Eni', 'Esso', 'Avia']);
    for (const name of ['Prices that may be outdated', 'Out of stock', 'Closed now']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  test('a temporary closure shows its date, and a permanent one is hidden', async () => {
    await launchCompare([
      ['Avia', 1, 1.8],
      ['Esso', 2, 1.5, { closure: { kind: 'temporary', start: '2026-10-01', end: '2026-11-03' } }],
      ['Eni', 3, 1.5, { closure: { kind: 'permanent', start: '2026-10-01', end: null } }],
    ]);
    expect(listBrands()).toEqual(['Avia', 'Esso']);
    expect(screen.getByText(/Closed until 3 Nov/)).toBeOnTheScreen();
  });

  test('a row opens its station', async () => {
    await launchCompare(THREE_STATIONS);
    await pressByRole('button', /^Esso/);
    expect(screen).toHavePathname('/station/35000002');
  });

  test('pull-to-refresh shows the new prices', async () => {
    const services = await launchCompare(THREE_STATIONS);
    services.relay.publishStations(
      buildStations([
        ['Avia', 1, 1.6],
        ['Esso', 3, 1.75],
      ]),
    );
    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(listBrands()).toEqual(['Avia', 'Esso']);
  });
});

describe('saving', () => {
  test('is net of the detour', async () => {
    await launchCompare(THREE_STATIONS);
    expect(screen.getByText('Save about €4.12')).toBeOnTheScreen();
  });

  test('uses the fill volume and consumption of Settings', async () => {
    await launchCompare(THREE_STATIONS, { fillVolumeLitres: 20, consumptionPer100Km: 10 });
    expect(screen.getByText(/Save about €0.64 on 20\sL/)).toBeOnTheScreen();
  });

  test('a costly detour is stated, and does not change the ranking', async () => {
    await launchCompare([
      ['Avia', 1, 1.705],
      ['Shell', 9, 1.7],
    ]);
    expect(screen.getByText('The detour costs more than it saves.')).toBeOnTheScreen();
    expect(listBrands()).toEqual(['Shell', 'Avia']);
  });
});

describe('shortage', () => {
  const ONE_OUT_OF_FOUR = [...THREE_STATIONS, ['Eni', 2, OUT_OF_STOCK]];

  test('the list leads with the number of stations in stock', async () => {
    await launchCompare(ONE_OUT_OF_FOUR);
    expect(screen.getByText('3 of 4 stations have diesel')).toBeOnTheScreen();
  });

  test('a row says when its shortage started', async () => {
    await launchCompare(ONE_OUT_OF_FOUR);
    expect(screen.getByText('Sold out since yesterday, 14:20')).toBeOnTheScreen();
  });

  test('one tap sets a restock alert', async () => {
    const { relay } = await launchCompare(ONE_OUT_OF_FOUR);
    await pressByRole('button', /, Diesel$/);
    await advanceTime(5000);
    expect([...relay.subscriptions.values()]).toMatchObject([
      { rules: [{ stationId: '35000004', fuels: ['diesel'], onRestock: true }] },
    ]);
  });

  test('starring a station marks its row and re-renders no other', async () => {
    await launchCompare(ONE_OUT_OF_FOUR);
    BrandMonogram.mockClear();
    await pressByRole('button', /, Diesel$/);
    expect(screen.getByLabelText(/^Eni.*Favorite$/)).toBeOnTheScreen();
    expect(BrandMonogram.mock.calls.map(([props]) => props.brand)).toEqual(['Eni']);
  });
});

describe('SP95 and E10', () => {
  const PETROL_STATIONS = [
    ['Avia', 1, null, { prices: { sp95: 1.85 } }],
    ['Esso', 2, null, { prices: { e10: 1.8 } }],
  ];

  test('they are compared apart by default', async () => {
    await launchCompare(PETROL_STATIONS, { fuel: 'sp95' });
    expect(listBrands()).toEqual(['Avia']);
  });

  test('once combined from the hint, each price names its fuel', async () => {
    await launchCompare(PETROL_STATIONS, { fuel: 'sp95' });
    await pressByRole('button', 'Compare SP95 and E10 together');
    expect(screen.getByText(/^E10 · 2\sh ago/)).toBeOnTheScreen();
    expect(screen.getByText('SP95 · +0.050')).toBeOnTheScreen();
  });

  test('the filter sheet separates them again', async () => {
    await launchCompare(PETROL_STATIONS, { fuel: 'e10', combinesSp95AndE10: true });
    await pressByRole('button', 'Filters');
    await advanceTime(1000);
    await pressByRole('switch', /SP95 and E10/);
    await pressByRole('button', /^Show 1 station/);
    await advanceTime(1000);
    expect(listBrands()).toEqual(['Esso']);
  });
});

describe('without a ranking', () => {
  test('an empty radius offers the smallest radius that has a station', async () => {
    await launchCompare([['Avia', 30, 1.8]]);
    expect(screen.getByText('No station sells this fuel within 10 km')).toBeOnTheScreen();
    await pressByRole('button', 'Widen to 50 km');
    expect(screen.getByText('Cheapest')).toBeOnTheScreen();
  });

  test('at 50 km, it names the nearest station at any distance', async () => {
    await launchCompare(
      [
        ['Avia', 300, 1.6],
        ['Esso', 120, 1.9],
      ],
      { radiusKm: 50 },
    );
    expect(listBrands()).toEqual(['Esso']);
    expect(screen.queryByRole('button', { name: /^Widen/ })).toBeNull();
  });

  test('with only stale prices, none is cheapest and the nearest eligible station leads', async () => {
    await launchCompare([
      ['Avia', 1, STALE],
      ['Esso', 14, 1.9],
    ]);
    expect(screen.queryByText('Cheapest')).toBeNull();
    expect(listBrands()).toEqual(['Esso', 'Avia']);
  });

  test('without location, it asks for a place', async () => {
    const services = createCompareServices(THREE_STATIONS);
    services.location.permission.state = 'blocked';
    await renderApp('/compare', services);
    await pressByRole('button', 'Pick on the map');
    expect(screen).toHavePathname('/pick-center');
  });

  test('a skeleton shows during the first download', async () => {
    const services = createCompareServices(THREE_STATIONS);
    services.relay.delay = new Promise(() => undefined);
    await renderApp('/compare', services);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('a failed first download hides the radius', async () => {
    const services = createCompareServices(THREE_STATIONS);
    services.connectivity.setConnected(false);
    await renderApp('/compare', services);
    expect(screen.queryByRole('radio', { name: '20 km' })).toBeNull();
  });

  test('a failed first download can be retried', async () => {
    const services = createCompareServices(THREE_STATIONS);
    services.relay.error = new Error('Service Unavailable');
    await renderApp('/compare', services);
    services.relay.error = null;
    await pressByRole('button', 'Try again');
    expect(listBrands()).toHaveLength(3);
  });
});

test('offline, the cached prices show under a banner', async () => {
  const services = await launchCompare(THREE_STATIONS);
  services.connectivity.setConnected(false);
  await relaunchApp('/compare', services);
  expect(screen.getByText('Offline — prices from 14:20')).toBeOnTheScreen();
  expect(listBrands()).toHaveLength(3);
});
