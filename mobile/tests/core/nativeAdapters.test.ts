import * as Location from 'expo-location';
import * as Network from 'expo-network';
import { Linking, Share } from 'react-native';

import { expoConnectivity } from '../../src/services/adapters/expoConnectivity';
import { expoLocation } from '../../src/services/adapters/expoLocation';
import { nativeLinks } from '../../src/services/adapters/nativeLinks';

jest.mock('expo-location');
jest.mock('expo-network');

describe('location', () => {
  test.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'askable'],
    [{ status: 'denied', canAskAgain: true }, 'askable'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('the response %j is %s', async (response, expectedState) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await expoLocation.getPermission()).toBe(expectedState);
  });

  test('a position keeps its coordinates only', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 48, longitude: -1, speed: 3 },
    });
    expect(await expoLocation.getCurrentPosition()).toEqual({ lat: 48, lon: -1 });
  });

  test('no recent position is null', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    expect(await expoLocation.getRecentPosition()).toBeNull();
  });
});

describe('connectivity', () => {
  test('an unknown state counts as connected', async () => {
    Network.getNetworkStateAsync.mockResolvedValue({});
    expect(await expoConnectivity.isConnected()).toBe(true);
  });

  test('a disconnection reaches the listener', () => {
    const listener = jest.fn();
    expoConnectivity.onChange(listener);
    Network.addNetworkStateListener.mock.calls[0][0]({ isConnected: false });
    expect(listener).toHaveBeenCalledWith(false);
  });
});

describe('links', () => {
  test('a URL is opened unchanged', async () => {
    await nativeLinks.openUrl('waze://?ll=48.1,-1.6');
    expect(Linking.openURL).toHaveBeenCalledWith('waze://?ll=48.1,-1.6');
  });

  test('text goes to the system share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await nativeLinks.shareText('Gazole');
    expect(share).toHaveBeenCalledWith({ message: 'Gazole' });
  });
});
