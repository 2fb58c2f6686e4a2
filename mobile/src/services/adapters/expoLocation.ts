import { MINUTE_MS, type Coordinates } from '@centilitre/domain';
import * as Location from 'expo-location';

import type { LocationService } from '../location';
import { toPermissionState } from '../permission';

const RECENT_POSITION_MAX_AGE_MS = 5 * MINUTE_MS;

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const expoLocation: LocationService = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Location.requestForegroundPermissionsAsync()),
  isEnabled: () => Location.hasServicesEnabledAsync(),
  async getRecentPosition() {
    const position = await Location.getLastKnownPositionAsync({
      maxAge: RECENT_POSITION_MAX_AGE_MS,
    });
    return position && toCoordinates(position);
  },
  async getCurrentPosition() {
    const position = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Android would otherwise show its accuracy dialog at every return to the foreground.
      mayShowUserSettingsDialog: false,
    });
    return toCoordinates(position);
  },
};
