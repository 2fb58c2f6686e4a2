import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildStation } from '../../dev/fixtures/stations';
import { createFakeServices } from './support/fakeServices';
import { advanceTime, pressByRole, relaunchApp, renderApp } from './support/renderApp';

function launchFreshInstall(promptAnswer = 'granted') {
  const services = createFakeServices({ preferences: { onboarded: false } });
  Object.assign(services.location.permission, { state: 'askable', promptAnswer });
  Object.assign(services.push.permission, { state: 'askable', promptAnswer });
  return renderApp('/', services);
}

async function skipRemainingSteps() {
  await pressByRole('button', 'Continue');
  await pressByRole('button', 'Not now');
  await pressByRole('button', 'Not now');
}

test('accepting both requests grants them and leads to the Map', async () => {
  const { location, push } = await launchFreshInstall();
  await pressByRole('button', 'Continue');
  await pressByRole('button', 'Use my location');
  await pressByRole('button', 'Allow notifications');
  expect([location.permission.state, push.permission.state]).toEqual(['granted', 'granted']);
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('the alert settings know of a permission granted during onboarding', async () => {
  await launchFreshInstall();
  await pressByRole('button', 'Continue');
  await pressByRole('button', 'Not now');
  await pressByRole('button', 'Allow notifications');
  act(() => router.navigate(`/alerts/${buildStation().id}`));
  await advanceTime();
  expect(screen.getByText('Fuels to watch')).toBeOnTheScreen();
  expect(screen.queryByText('Allow notifications')).toBeNull();
});

test('skipping both requests shows no system prompt', async () => {
  const { location, push } = await launchFreshInstall();
  await skipRemainingSteps();
  expect([location.permission.state, push.permission.state]).toEqual(['askable', 'askable']);
});

test('refusing location explains how the app works without it', async () => {
  await launchFreshInstall('blocked');
  await pressByRole('button', 'Continue');
  await pressByRole('button', 'Use my location');
  expect(screen.getByText('Everything works without your location.')).toBeOnTheScreen();
});

test('refusing notifications still leads to the Map', async () => {
  await launchFreshInstall('blocked');
  await pressByRole('button', 'Continue');
  await pressByRole('button', 'Not now');
  await pressByRole('button', 'Allow notifications');
  await pressByRole('button', 'Continue');
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('the next launch opens the Map on the chosen fuel', async () => {
  const services = await launchFreshInstall();
  await pressByRole('radio', 'E85');
  await skipRemainingSteps();
  await relaunchApp('/', services);
  expect(screen.getByRole('radio', { name: 'E85' })).toBeChecked();
});
