import { SECOND_MS, type Coordinates } from '@centilitre/domain';

import { defineStore } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';
import type { PermissionState } from '../services/permission';
import { withTimeout } from '../utils/withTimeout';

const POSITION_TIMEOUT_MS = 12 * SECOND_MS;

/**
 * `askable` and `blocked` are permission states. `disabled`: location is off for the whole phone.
 * `unavailable`: no position arrived in time.
 */
export type LocationStatus =
  'locating' | 'available' | 'askable' | 'blocked' | 'disabled' | 'unavailable';

interface LocationState {
  status: LocationStatus;
  position: Coordinates | null;
}

/** Never persisted: the position exists in memory only. */
const locationStore = defineStore<LocationState>({ status: 'locating', position: null });

export function usePosition(): Coordinates | null {
  return useStoreState(locationStore, (state) => state.position);
}

export function useLocationStatus(): LocationStatus {
  return useStoreState(locationStore, (state) => state.status);
}

async function updatePosition(
  runtime: Runtime,
  readPermission: () => Promise<PermissionState>,
): Promise<LocationState> {
  const { location } = runtime.services;
  const store = runtime.get(locationStore);
  try {
    const permission = await readPermission();
    if (permission !== 'granted') {
      store.setState({ status: permission, position: null });
    } else if (!(await location.isEnabled())) {
      store.setState({ status: 'disabled', position: null });
    } else {
      const recentPosition = await location.getRecentPosition();
      store.setState({ status: 'locating', position: recentPosition ?? store.getState().position });
      // Without a new fix, a recent one is still right; an older one would give wrong distances.
      const position = await withTimeout(location.getCurrentPosition(), POSITION_TIMEOUT_MS).catch(
        () => recentPosition,
      );
      store.setState({ status: position ? 'available' : 'unavailable', position });
    }
  } catch {
    store.setState({ status: 'unavailable', position: null });
  }
  return store.getState();
}

/** Updates the position without ever showing the permission prompt. */
export function refreshPosition(runtime: Runtime): Promise<LocationState> {
  return updatePosition(runtime, runtime.services.location.getPermission);
}

/** Updates the position in answer to a tap, showing the permission prompt if the system allows. */
export function requestPosition(runtime: Runtime): Promise<LocationState> {
  return updatePosition(runtime, runtime.services.location.requestPermission);
}
