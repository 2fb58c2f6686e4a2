import { createStore, type StoreApi } from 'zustand';

import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';

function createClockStore(): StoreApi<{ now: number }> {
  return createStore(() => ({ now: Date.now() }));
}

/** The time that screens render with. It advances once a minute and on return to the foreground. */
export function useNow(): number {
  return useStoreState(createClockStore, (state) => state.now);
}

export function advanceClock(runtime: Runtime): void {
  runtime.get(createClockStore).setState({ now: Date.now() });
}
