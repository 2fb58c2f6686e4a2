import path from 'node:path';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ServicesContext } from '../../src/services/ServicesContext';
import { createFakeServices } from './fakeServices';

const ROUTE_DIRECTORY = path.join(__dirname, '../../app');

/** Runs timers and the promises that they release. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app at `url`. */
export async function renderApp(url = '/', services = createFakeServices()) {
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  renderRouter(ROUTE_DIRECTORY, { initialUrl: url, wrapper });
  await advanceTime();
  return services;
}

/** Closes the app, and launches it again on the same phone. */
export function relaunchApp(url, services) {
  screen.unmount();
  return renderApp(url, services);
}

export async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

const appStateListeners = new Set();
AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export async function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime();
}
