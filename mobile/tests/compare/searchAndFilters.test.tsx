import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, KeyboardAvoidingView, View } from 'react-native';

import { writeStoredState } from '../support/fakeServices';
import { advanceTime, pressByRole, relaunchApp, renderApp } from '../support/renderApp';
import {
  createCompareServices,
  launchCompare,
  listBrands,
  OUT_OF_STOCK,
  STALE,
} from './compareSupport';

const SHEET_ANIMATION_MS = 1000;

const STATIONS = [
  ['Avia', 1, 1.7, { is24h: false }],
  ['Esso', 2, 1.8, { isMotorway: true }],
  ['Shell', 3, 1.9, { services: ['Toilettes publiques'] }],
  ['Eni', 0, 1.6, { city: 'Touques', postcode: '14800', lat: 49.34, lon: 0.1 }],
];

async function pressAndSettle(role, name) {
  await pressByRole(role, name);
  await advanceTime(SHEET_ANIMATION_MS);
}

describe('search', () => {
  async function searchFor(query) {
    await pressByRole('button', 'Search');
    fireEvent.changeText(screen.getByRole('searchbox'), query);
    await advanceTime();
  }

  async function chooseDeauville() {
    await searchFor('deauville');
    await pressByRole('button', /^Deauville/);
  }

  test("a town becomes Compare's centre", async () => {
    await launchCompare(STATIONS);
    await chooseDeauville();
    expect(screen.getByRole('button', { name: 'Centre: Deauville' })).toBeOnTheScreen();
    expect(listBrands()).toEqual(['Eni']);
  });

  test('one tap returns to around me', async () => {
    await launchCompare(STATIONS);
    await chooseDeauville();
    await pressByRole('button', 'Back to around me');
    expect(listBrands()).toEqual(['Avia', 'Esso', 'Shell']);
  });

  test("the Map's field shows the chosen town until it is cleared", async () => {
    await renderApp('/', createCompareServices(STATIONS));
    await chooseDeauville();
    expect(screen.getByRole('button', { name: /other than Deauville/ })).toBeOnTheScreen();
    await pressByRole('button', 'Back to around me');
    expect(screen.getByText('Town, postcode, brand')).toBeOnTheScreen();
  });

  test('the centre selector leads to Search', async () => {
    await launchCompare(STATIONS);
    await pressAndSettle('button', 'Centre: Around me');
    await pressAndSettle('button', 'Search for a town');
    expect(screen).toHavePathname('/search');
  });

  test('a station opens its details', async () => {
    await launchCompare(STATIONS);
    await searchFor('eni touques');
    await pressByRole('button', /^Eni/);
    expect(screen).toHavePathname('/station/35000004');
  });

  test.each([
    ['a current price', 1.7, /1\.700Diesel$/],
    ['a stale price', STALE, /Price may be outdated1\.500Diesel$/],
    ['a shortage', OUT_OF_STOCK, /Out of stockDiesel$/],
  ])('a station shows %s of the selected fuel', async (_state, diesel, expectedText) => {
    await launchCompare([['Avia', 1, diesel]]);
    await searchFor('avia');
    expect(screen.getByRole('button', { name: /^Avia/ })).toHaveTextContent(expectedText);
  });

  test('a station that does not sell the selected fuel is found without a price', async () => {
    await launchCompare(STATIONS, { fuel: 'lpg' });
    await searchFor('avia');
    expect(screen.getByRole('button', { name: /^Avia/ })).toHaveTextContent(/Rue de Nantes$/);
  });

  test('the results end above the keyboard', async () => {
    await renderApp('/search', createCompareServices(STATIONS));
    const container = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
    const layoutEvent = { nativeEvent: { layout: { y: 100, height: 700 } }, persist: jest.fn() };
    await act(() => container.props.onLayout(layoutEvent));
    const keyboardEvent = { endCoordinates: { screenY: 500, height: 300 } };
    // iOS emits both events, and Android only the second.
    act(() => DeviceEventEmitter.emit('keyboardWillShow', keyboardEvent));
    act(() => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
    await advanceTime();
    expect(container.props.style).toContainEqual({ paddingBottom: 300 });
  });

  test('namesakes show their department', async () => {
    await launchCompare(STATIONS);
    await searchFor('valence');
    const [larger, smaller] = screen.getAllByRole('button', { name: 'Valence' });
    expect(larger).toHaveTextContent(/Drôme/);
    expect(smaller).toHaveTextContent(/Tarn-et-Garonne/);
  });

  test('a query without result says so', async () => {
    await launchCompare(STATIONS);
    await searchFor('zzzz');
    expect(screen.getByText('No result for “zzzz”')).toBeOnTheScreen();
  });

  test('towns are found before any download', async () => {
    const services = createCompareServices(STATIONS);
    services.connectivity.setConnected(false);
    await renderApp('/compare', services);
    await searchFor('deauville');
    expect(screen.getByText('Calvados (14)')).toBeOnTheScreen();
  });

  test('a recent search is kept once, across launches', async () => {
    const services = await launchCompare(STATIONS);
    await chooseDeauville();
    await chooseDeauville();
    await relaunchApp('/search', services);
    expect(screen.getAllByText('Deauville')).toHaveLength(1);
  });

  test('clearing recent searches can be undone', async () => {
    const services = await launchCompare(STATIONS);
    await chooseDeauville();
    await relaunchApp('/search', services);
    await pressByRole('button', 'Clear recent searches');
    expect(screen.queryByText('Deauville')).toBeNull();
    await pressByRole('button', 'Undo');
    expect(screen.getByText('Deauville')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  async function applyFilter(role, name) {
    await pressAndSettle('button', 'Filters');
    await pressByRole(role, name);
    await pressAndSettle('button', /^Show \d/);
  }

  function launchWithFilters(filters) {
    const services = createCompareServices(STATIONS);
    writeStoredState(services, 'filters', filters);
    return renderApp('/compare', services);
  }

  test.each([
    ['checkbox', 'Shell', ['Shell']],
    ['switch', '24/7 pump', ['Esso', 'Shell']],
    ['radio', 'Motorway', ['Esso']],
    ['radio', 'Off motorway', ['Avia', 'Shell']],
    ['checkbox', /toilets/i, ['Shell']],
  ])('the %s %s narrows the list', async (role, name, expectedBrands) => {
    await launchCompare(STATIONS);
    await applyFilter(role, name);
    expect(listBrands()).toEqual(expectedBrands);
  });

  test('a filter set on the Map applies to Compare', async () => {
    await renderApp('/', createCompareServices(STATIONS));
    await applyFilter('checkbox', 'Shell');
    await pressByRole('tab', 'Compare');
    expect(listBrands()).toEqual(['Shell']);
  });

  test('a chip removes its own filter only', async () => {
    await launchWithFilters({ brands: ['Shell'], requires24h: true });
    await pressByRole('button', 'Remove the filter Shell');
    expect(listBrands()).toEqual(['Esso', 'Shell']);
  });

  test('one tap clears all filters', async () => {
    await launchWithFilters({ brands: ['Shell'], requires24h: true });
    await pressByRole('button', 'Clear all');
    expect(listBrands()).toHaveLength(3);
  });

  test('an empty result names the filters as its cause', async () => {
    await launchWithFilters({ brands: ['Eni'] });
    expect(screen.getByText('Your filters hide 3 stations.')).toBeOnTheScreen();
    await pressByRole('button', 'Clear filters');
    expect(listBrands()).toHaveLength(3);
  });
});
