import type { FuelCode } from '@centilitre/domain';

import { defineStore } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';
import { updatePreferences, usePreference } from './preferencesStore';

/** The fuel shown on the Map and in Compare. Each launch starts from the preferred fuel. */
const selectedFuelStore = defineStore<{ fuel: FuelCode | null }>({ fuel: null });

export function useSelectedFuel(): FuelCode {
  const preferredFuel = usePreference('fuel');
  return useStoreState(selectedFuelStore, (state) => state.fuel) ?? preferredFuel;
}

export function selectFuel(runtime: Runtime, fuel: FuelCode): void {
  runtime.get(selectedFuelStore).setState({ fuel });
}

export function setPreferredFuel(runtime: Runtime, fuel: FuelCode): void {
  updatePreferences(runtime, { fuel });
  selectFuel(runtime, fuel);
}
