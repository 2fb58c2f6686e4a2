import { screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { buildStation } from '../../../dev/fixtures/stations';
import { createFakeServices } from '../support/fakeServices';
import { advanceTime, pressByRole, relaunchApp, renderApp } from '../support/renderApp';

const STATION = buildStation({ brand: 'Roux & Fils (Bretagne)', lat: 48.12345, lon: -0.006 });
const STATION_PATH = `/station/${STATION.id}`;
const SHEET_ANIMATION_MS = 1000;

const WEB_URL =
  'https://www.google.com/maps/dir/?api=1&destination=48.12345%2C-0.00600&travelmode=driving';
const EXPECTED_URLS = Platform.select({
  ios: {
    Waze: 'waze://?ll=48.12345,-0.00600&navigate=yes',
    'Google Maps': 'comgooglemaps://?daddr=48.12345,-0.00600&directionsmode=driving',
    'Apple Maps': 'maps://?daddr=48.12345,-0.00600&dirflg=d',
  },
  android: {
    Waze: 'waze://?ll=48.12345,-0.00600&navigate=yes',
    'Google Maps': WEB_URL,
    'Another app': 'geo:48.12345,-0.00600?q=48.12345,-0.00600(Roux%20%26%20Fils%20%28Bretagne%29)',
  },
});
const APP_NAMES = Object.keys(EXPECTED_URLS);

async function pressDirections(label = 'Directions') {
  await pressByRole('button', label);
  await advanceTime(SHEET_ANIMATION_MS);
}

async function openChooser(linkChanges = {}) {
  const services = createFakeServices({ stations: [STATION] });
  Object.assign(services.links, linkChanges);
  await renderApp(STATION_PATH, services);
  await pressDirections();
  return services;
}

function listChoices() {
  return within(screen.getByLabelText('Get there with'))
    .getAllByText(/^(Waze|Google Maps|Apple Maps|Another app|Web browser)$/)
    .map((text) => text.props.children);
}

test('the chooser lists the three apps of the platform', async () => {
  await openChooser();
  expect(listChoices()).toEqual(APP_NAMES);
});

test.each(Object.entries(EXPECTED_URLS))('%s opens %s', async (appName, expectedUrl) => {
  const { links } = await openChooser();
  await pressByRole('button', appName);
  expect(links.openedUrls).toEqual([expectedUrl]);
});

test('coordinates keep their decimal point in French', async () => {
  const services = createFakeServices({ stations: [STATION], preferences: { language: 'fr' } });
  await renderApp(STATION_PATH, services);
  await pressDirections('Itinéraire');
  await pressByRole('button', 'Waze');
  expect(services.links.openedUrls).toEqual([EXPECTED_URLS.Waze]);
});

test('an app that is not installed is not listed', async () => {
  await openChooser({ installedSchemes: ['https', 'waze'] });
  expect(listChoices()).toEqual(['Waze']);
});

test('the last choice comes first, also after a relaunch', async () => {
  const services = await openChooser();
  await pressByRole('button', APP_NAMES[2]);
  await relaunchApp(STATION_PATH, services);
  await pressDirections();
  expect(listChoices()).toEqual([APP_NAMES[2], 'Waze', 'Google Maps']);
});

test('without any app, the route opens in the browser', async () => {
  const { links } = await openChooser({ installedSchemes: ['https'] });
  await pressByRole('button', 'Web browser');
  expect(links.openedUrls).toEqual([WEB_URL]);
});

test('a rejected availability check counts as not installed', async () => {
  await openChooser({ canOpenUrl: () => Promise.reject(new Error('scheme is not declared')) });
  expect(listChoices()).toEqual(['Web browser']);
});

test('an app that fails to open is reported, and the browser is offered', async () => {
  await openChooser({ isFailing: true });
  await pressByRole('button', 'Waze');
  expect(screen.getByText('Waze could not be opened')).toBeOnTheScreen();
  expect(listChoices()).toEqual([...APP_NAMES, 'Web browser']);
});
