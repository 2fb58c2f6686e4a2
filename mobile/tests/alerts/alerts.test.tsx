import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildStoredFavorite } from '../../../dev/fixtures/favorites';
import { buildStation, FIXTURE_NOW } from '../../../dev/fixtures/stations';
import {
  createPhone,
  LECLERC,
  listSubscriptions,
  readStoredFavorites,
} from '../favorites/favoriteFixtures';
import { advanceTime, pressByRole, relaunchApp, renderApp } from '../support/renderApp';

function launchAlerts(options = {}) {
  return renderApp(`/alerts/${LECLERC.id}`, createPhone(options));
}

function listUploadedRules(services) {
  return listSubscriptions(services).flatMap((subscription) => subscription.rules);
}

async function saveThreshold(text) {
  await pressByRole('button', /Price threshold/);
  fireEvent.changeText(screen.getByLabelText('Alert me at this price or below'), text);
  await pressByRole('button', 'Save');
}

describe('rules', () => {
  test('choosing a fuel stars the station', async () => {
    const services = await launchAlerts({ favorites: [] });
    await pressByRole('checkbox', 'E10');
    expect(readStoredFavorites(services)).toMatchObject([{ stationId: LECLERC.id }]);
  });

  test('only the fuels that the station sells are offered', async () => {
    await launchAlerts();
    expect(screen.getAllByRole('checkbox').map((chip) => chip.props.accessibilityLabel)).toEqual([
      'Diesel',
      'E10',
    ]);
  });

  test('each fuel is uploaded as its own rule', async () => {
    const services = await launchAlerts();
    await saveThreshold('1.65');
    await pressByRole('checkbox', 'E10');
    const stationId = LECLERC.id;
    expect(listUploadedRules(services)).toEqual([
      { stationId, fuels: ['diesel'], onDrop: true, onRestock: false, threshold: 1.65 },
      { stationId, fuels: ['e10'], onDrop: true, onRestock: true, threshold: null },
    ]);
  });

  test('the screen says when an alert will be sent', async () => {
    await launchAlerts();
    await saveThreshold('1.65');
    const text = /when Diesel drops by at least €0\.005 and costs €1\.650 or less/;
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    ['diesel', 'Baisse du Gazole'],
    ['e10', 'Baisse de l’E10'],
  ])('the French summary of a rule on %s is "%s"', async (fuel, expectedSummary) => {
    const favorites = [buildStoredFavorite(LECLERC, { rules: [{ fuel }] })];
    await renderApp('/favorites', createPhone({ favorites, preferences: { language: 'fr' } }));
    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });

  test('French elides "le" before E10', async () => {
    await launchAlerts({ preferences: { language: 'fr' } });
    await pressByRole('checkbox', 'E10');
    expect(screen.getByText(/quand l’E10 baisse/)).toBeOnTheScreen();
  });

  test('a 101st watched station is refused with the reason', async () => {
    const favorites = Array.from({ length: 100 }, (_, index) =>
      buildStoredFavorite(buildStation({ id: String(index + 1) }), { rules: [{}] }),
    );
    await launchAlerts({ favorites });
    await pressByRole('checkbox', 'Diesel');
    expect(screen.getByText(/You already watch 100 stations/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Diesel' })).not.toBeChecked();
  });

  test('one tap on a shortage watches its end only', async () => {
    const station = buildStation({
      prices: { diesel: 1.7, sp95: { outOfStock: true, outOfStockSince: FIXTURE_NOW } },
    });
    const phone = createPhone({ favorites: [], stations: [station], permission: 'askable' });
    await renderApp(`/station/${station.id}`, phone);
    await pressByRole('button', 'Alert me when it’s back, SP95');
    expect(listUploadedRules(phone)).toMatchObject([
      { fuels: ['sp95'], onDrop: false, onRestock: true },
    ]);
    expect(screen.getByRole('button', { name: 'Alert on, SP95' })).toBeOnTheScreen();
  });

  test('an unknown station is explained', async () => {
    await renderApp('/alerts/1', createPhone());
    expect(screen.getByText('Station not found')).toBeOnTheScreen();
  });
});

describe('threshold', () => {
  test.each([
    [' 1,649 € ', 1.649],
    ['', null],
  ])('%j is uploaded as %j', async (text, threshold) => {
    const favorites = [buildStoredFavorite(LECLERC, { rules: [{ threshold: 1.5 }] })];
    const services = await launchAlerts({ favorites });
    await saveThreshold(text);
    expect(listUploadedRules(services)).toMatchObject([{ threshold }]);
  });

  test.each([
    ['1649', 'Enter a price between €0.50 and €5.00.'],
    ['1,6,4', 'Enter a price, such as 1.699.'],
  ])('%j is refused and stays in the field', async (text, expectedError) => {
    const services = await launchAlerts();
    await saveThreshold(text);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
    expect(listUploadedRules(services)).toMatchObject([{ threshold: null }]);
  });

  test('a threshold that the price already meets is pointed out', async () => {
    const favorites = [buildStoredFavorite(LECLERC, { rules: [{ threshold: 1.689 }] })];
    await launchAlerts({ favorites });
    expect(screen.getByText(/already at or below this threshold/)).toBeOnTheScreen();
  });
});

describe('banner', () => {
  test('a denied permission links to the system settings', async () => {
    const { links } = await launchAlerts({ permission: 'blocked' });
    await pressByRole('button', 'Open settings');
    expect(links.settingsOpenCount).toBe(1);
  });

  test('allowing notifications uploads the rules', async () => {
    const services = await launchAlerts({ permission: 'askable' });
    await pressByRole('button', 'Allow');
    expect(listUploadedRules(services)).toHaveLength(1);
  });

  test('turning the global switch back on uploads the rules', async () => {
    const services = await launchAlerts({ preferences: { alertsEnabled: false } });
    await pressByRole('button', 'Turn on');
    expect(listUploadedRules(services)).toHaveLength(1);
  });

  test('an offline edit shows as pending', async () => {
    const { connectivity } = await launchAlerts();
    act(() => connectivity.setConnected(false));
    await pressByRole('checkbox', 'E10');
    expect(screen.getByText('Alerts waiting to be sent')).toBeOnTheScreen();
  });

  test('confirmed rules do not show as pending when the token is unavailable', async () => {
    const services = await launchAlerts();
    services.push.getToken = () => Promise.reject(new Error('E_REGISTRATION_FAILED'));
    await relaunchApp(`/alerts/${LECLERC.id}`, services);
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });
});

describe('push', () => {
  const payload = { type: 'price_drop', stationId: LECLERC.id, fuel: 'e10', eventId: 'event-1' };

  async function emitMessage({ push }, isTapped) {
    act(() => push.emitMessage({ payload, isTapped }));
    await advanceTime();
  }

  test('a foreground push refreshes the prices in place', async () => {
    const services = await renderApp('/favorites', createPhone());
    services.relay.publishStations([buildStation({ prices: { diesel: 1.599 } })]);
    await emitMessage(services, false);
    expect(screen.getByText('1.599')).toBeOnTheScreen();
    expect(screen).toHavePathname('/favorites');
  });

  test('a tap after the foreground delivery opens the station on that fuel', async () => {
    const services = await renderApp('/favorites', createPhone());
    await emitMessage(services, false);
    await emitMessage(services, true);
    expect(screen).toHavePathnameWithParams(`/station/${LECLERC.id}?fuel=e10`);
  });

  test('a tap closes the sheet that was open', async () => {
    const services = await renderApp('/settings', createPhone());
    await pressByRole('button', /Theme/);
    await emitMessage(services, true);
    expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
  });

  test('a tap that launches the app opens the station above the tabs', async () => {
    const services = createPhone();
    services.push.emitMessage({ payload, isTapped: true });
    await renderApp('/', services);
    expect(screen).toHavePathname(`/station/${LECLERC.id}`);
    await pressByRole('button', 'Back');
    expect(screen).toHavePathname('/');
  });

  test('a tap that the system repeats at the next launch is ignored', async () => {
    const services = await renderApp('/favorites', createPhone());
    await emitMessage(services, true);
    await relaunchApp('/favorites', services);
    await emitMessage(services, true);
    expect(screen).toHavePathname('/favorites');
  });
});
