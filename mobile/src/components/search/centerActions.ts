import { router } from 'expo-router';

import type { Runtime } from '../../runtime/runtime';
import { clearChosenCenter } from '../../store/centerStore';
import { requestPosition } from '../../store/locationStore';

export function openSearch(): void {
  router.navigate('/search');
}

export function openCenterPicker(): void {
  router.navigate('/pick-center');
}

/** Replaces Search, so that the picker returns to the screen beneath it. */
export function replaceWithCenterPicker(): void {
  router.replace('/pick-center');
}

/** Makes the phone's position the centre, asking for the permission if the system allows. */
export function centerOnPosition(runtime: Runtime): void {
  clearChosenCenter(runtime);
  void requestPosition(runtime);
}
