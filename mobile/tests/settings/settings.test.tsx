import { act, fireEvent, screen } from 'expo-router/testing-library';

import { parseVehicleSetting } from '../../src/utils/vehicleSettings';
import { createFakeServices, writeStoredState } from '../support/fakeServices';
import { advanceTime, pressByRole, relaunchApp, renderApp } from '../support/renderApp';

function readPreferences(services) {
  return JSON.parse(services.storage.values.get('store/preferences')).state;
}

describe('preferences', () => {
  test('the preferred fuel is the one that the next launch shows', async () => {
    const services = await renderApp('/settings');
    await pressByRole('button', /Preferred fuel/);
    await pressByRole('radio', 'E85');
    await relaunchApp('/', services);
    expect(screen.getByRole('radio', { name: 'E85' })).toBeChecked();
  });

  test('choosing French translates the screen at once', async () => {
    await renderApp('/settings');
    await pressByRole('button', /Language/);
    await pressByRole('radio', 'Français');
    expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  });

  test('choosing a theme closes the sheet and shows the choice', async () => {
    await renderApp('/settings');
    await pressByRole('button', /Theme/);
    await pressByRole('radio', 'Dark');
    expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
    expect(screen.getByRole('button', { name: /Theme/ })).toHaveTextContent(/Dark/);
  });

  test('a sheet opens again after it was closed', async () => {
    await renderApp('/settings');
    await pressByRole('button', /Theme/);
    await pressByRole('button', 'Close');
    await pressByRole('button', /Theme/);
    expect(screen.getByRole('radio', { name: 'Automatic' })).toBeChecked();
  });

  test('an open sheet hides the screen from screen readers', async () => {
    await renderApp('/settings');
    await pressByRole('button', /Theme/);
    expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
  });

  test.each([
    ['Alerts', 'alertsEnabled', false],
    ['SP95 and E10 together', 'combinesSp95AndE10', true],
  ])('the switch "%s" sets %s to %s', async (label, key, expectedValue) => {
    const services = await renderApp('/settings');
    await pressByRole('switch', new RegExp(label));
    expect(readPreferences(services)[key]).toBe(expectedValue);
  });
});

describe('vehicle', () => {
  async function saveConsumption(text) {
    await pressByRole('button', /Consumption/);
    fireEvent.changeText(screen.getByLabelText('Your vehicle’s average'), text);
    await pressByRole('button', 'Save');
  }

  test('a consumption typed with a comma is saved and shown', async () => {
    await renderApp('/settings');
    await saveConsumption('7,2');
    expect(screen.getByRole('button', { name: /Consumption/ })).toHaveTextContent(/7\.2 L\/100/);
  });

  test('a consumption out of range is refused with its range', async () => {
    await renderApp('/settings');
    await saveConsumption('65');
    expect(screen.getByRole('alert')).toHaveTextContent(/between 1 and 40/);
    await pressByRole('button', 'Close');
    expect(screen.getByRole('button', { name: /Consumption/ })).toHaveTextContent(/6\.5/);
  });

  test('unsaved text is still there when the sheet opens again', async () => {
    await renderApp('/settings');
    await pressByRole('button', /Consumption/);
    fireEvent.changeText(screen.getByLabelText('Your vehicle’s average'), '7,2');
    await pressByRole('button', 'Close');
    await pressByRole('button', /Consumption/);
    expect(screen.getByDisplayValue('7,2')).toBeOnTheScreen();
  });

  test.each([
    ['42,5', 42.5],
    ['42.5', 42.5],
    [' 50 L ', 50],
    ['1', 1],
    ['200', 200],
    ['0', null],
    ['200,1', null],
    ['', null],
    ['-5', null],
    ['4 5', null],
    ['1e2', null],
  ])('the fill volume "%s" is parsed as %s', (text, expectedValue) => {
    expect(parseVehicleSetting('fillVolumeLitres', text)).toBe(expectedValue);
  });
});

describe('information', () => {
  test('the version is shown', async () => {
    await renderApp('/settings');
    expect(screen.getByText('Centilitre 1.0.0')).toBeOnTheScreen();
  });

  test('the privacy summary says that coordinates stay on the phone', async () => {
    await renderApp('/settings');
    await pressByRole('button', /Privacy/);
    expect(screen.getByText('Your GPS coordinates never leave this phone')).toBeOnTheScreen();
  });

  test('a credit opens its licence page', async () => {
    const { links } = await renderApp('/settings');
    await pressByRole('button', /Sources and licences/);
    await pressByRole('button', /OpenStreetMap/);
    expect(links.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
  });
});

describe('deletion', () => {
  async function deleteDataOffline() {
    const services = createFakeServices();
    writeStoredState(services, 'install', { installId: '0b0e7a52-6f3c-4a57-9d0e-2f6c1f0a8b11' });
    await renderApp('/settings', services);
    services.connectivity.setConnected(false);
    await pressByRole('button', /Delete my data/);
    await pressByRole('button', 'Delete everything');
    return services;
  }

  test('cancelling the confirmation deletes nothing', async () => {
    const services = await renderApp('/settings');
    await pressByRole('button', /Delete my data/);
    await pressByRole('button', 'Cancel');
    expect(readPreferences(services).onboarded).toBe(true);
  });

  test('onboarding tells that a deletion is pending', async () => {
    await deleteDataOffline();
    expect(screen.getByText('Fill up for less. No account, no ads.')).toBeOnTheScreen();
    expect(screen.getByText('Deletion pending')).toBeOnTheScreen();
  });

  test('Settings tells that a deletion is pending', async () => {
    const services = await deleteDataOffline();
    writeStoredState(services, 'preferences', { onboarded: true });
    await relaunchApp('/settings', services);
    expect(screen.getByText('Deletion pending')).toBeOnTheScreen();
  });

  test('the notice disappears once the relay confirms', async () => {
    const { connectivity } = await deleteDataOffline();
    act(() => connectivity.setConnected(true));
    await advanceTime();
    expect(screen.queryByText('Deletion pending')).toBeNull();
  });
});
