import type { Clock } from '@centilitre/relay/clock';

export interface ControllableClock extends Clock {
  /** The clock keeps ticking from `instant`. */
  setNow: (instant: number) => void;
}

export function createControllableClock(initialInstant?: number): ControllableClock {
  let offsetMs = initialInstant === undefined ? 0 : initialInstant - Date.now();
  return {
    now: () => Date.now() + offsetMs,
    setNow(instant) {
      offsetMs = instant - Date.now();
    },
  };
}
