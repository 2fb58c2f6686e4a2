import { screen } from 'expo-router/testing-library';

import { PALETTES } from '../src/theme/tokens';
import { createFakeServices } from './support/fakeServices';
import { enableNativeStyles } from './support/nativeStyles';
import { pressByRole, renderApp } from './support/renderApp';

enableNativeStyles();

const STATION_URL = '/station/35000001';

test.each(['light', 'dark'])('a class takes its colour from the %s theme', async (theme) => {
  await renderApp(STATION_URL, createFakeServices({ preferences: { theme } }));
  expect(screen.getByRole('button', { name: /^Directions/ })).toHaveStyle({
    backgroundColor: PALETTES[theme].accent,
  });
});

test('the theme reaches the content of a sheet', async () => {
  await renderApp(STATION_URL, createFakeServices({ preferences: { theme: 'dark' } }));
  await pressByRole('button', /^Report/);
  expect(screen.getByRole('button', { name: 'Close' })).toHaveStyle({
    backgroundColor: PALETTES.dark.surfaceMuted,
  });
});

test('text merges its class with its style', async () => {
  await renderApp('/compare');
  expect(screen.getByRole('heading', { name: 'Compare' })).toHaveStyle({
    fontFamily: 'Inter_700Bold',
    fontSize: 30,
    color: PALETTES.light.textPrimary,
  });
});

test.each(['/', '/compare', '/favorites', '/statistics', '/settings', '/search', STATION_URL])(
  'no class is left unresolved on %s',
  async (url) => {
    await renderApp(url);
    const hostElements = screen.root.findAll((element) => typeof element.type === 'string');
    const classNames = hostElements.flatMap((element) => element.props.className || []);
    expect(classNames.filter((className) => !className.startsWith('lucide'))).toEqual([]);
  },
);
