import { useEffect } from 'react';

import type { Runtime } from '../runtime/runtime';
import { useRuntime } from '../runtime/RuntimeProvider';

/** Calls `task` when the network comes or goes. `task` must be stable and must not reject. */
export function useConnectivityEffect(task: (runtime: Runtime) => unknown): void {
  const runtime = useRuntime();
  useEffect(() => runtime.services.connectivity.onChange(() => task(runtime)), [runtime, task]);
}
