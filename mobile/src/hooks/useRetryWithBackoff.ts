import { MINUTE_MS, SECOND_MS } from '@centilitre/domain';
import { useEffect } from 'react';

import type { Runtime } from '../runtime/runtime';
import { useRuntime } from '../runtime/RuntimeProvider';

const FIRST_DELAY_MS = 5 * SECOND_MS;
const MAX_DELAY_MS = 10 * MINUTE_MS;

/** Calls `task` after a delay that doubles with `failureCount`. `task` must be stable. */
export function useRetryWithBackoff(
  task: (runtime: Runtime) => unknown,
  failureCount: number,
): void {
  const runtime = useRuntime();
  useEffect(() => {
    if (failureCount === 0) return undefined;
    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
    const timer = setTimeout(() => task(runtime), delayMs);
    return () => clearTimeout(timer);
  }, [runtime, task, failureCount]);
}
