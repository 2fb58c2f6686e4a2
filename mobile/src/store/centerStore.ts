import { FRANCE_BOUNDS, isInBounds, type Coordinates } from '@centilitre/domain';
import { z } from 'zod/v3';

import { definePersistedStore } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';
import { usePosition } from './locationStore';

const CENTER_DECIMAL_COUNT = 3;

const chosenCenterSchema = z.object({ lat: z.number(), lon: z.number(), label: z.string() });

/** A point picked on the map, or a searched town. */
export type ChosenCenter = z.infer<typeof chosenCenterSchema>;

const centerStore = definePersistedStore(
  'center',
  z.object({ chosenCenter: chosenCenterSchema.nullable().catch(null) }),
);

export function useChosenCenter(): ChosenCenter | null {
  return useStoreState(centerStore, (state) => state.chosenCenter);
}

/** The origin of every distance: the chosen centre, or else the position if it is in France. */
export function useCenter(): Coordinates | null {
  const position = usePosition();
  return useChosenCenter() ?? (position && isInBounds(position, FRANCE_BOUNDS) ? position : null);
}

/** Rounds to about 100 m, which is enough for a radius of 5 km or more. */
export function chooseCenter(runtime: Runtime, { lat, lon, label }: ChosenCenter): void {
  const roundDegrees = (degrees: number): number => Number(degrees.toFixed(CENTER_DECIMAL_COUNT));
  const chosenCenter = { lat: roundDegrees(lat), lon: roundDegrees(lon), label };
  runtime.get(centerStore).setState({ chosenCenter });
}

export function clearChosenCenter(runtime: Runtime): void {
  runtime.get(centerStore).setState({ chosenCenter: null });
}
