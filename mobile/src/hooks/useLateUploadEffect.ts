import { SECOND_MS } from '@centilitre/domain';
import { useEffect } from 'react';

import type { Runtime } from '../runtime/runtime';
import { useRuntime, useStoreState } from '../runtime/RuntimeProvider';
import { installStore } from '../store/installStore';
import { LATE_UPLOAD_WINDOW_MS } from '../sync/lateUploads';

/** Calls `task` once no unconfirmed upload can reach the relay any more. `task` must be stable. */
export function useLateUploadEffect(task: (runtime: Runtime) => unknown): void {
  const runtime = useRuntime();
  const lastStartedAt = useStoreState(installStore, (state) => state.unconfirmedUploadTimes.at(-1));
  useEffect(() => {
    if (lastStartedAt === undefined) return undefined;
    const timer = setTimeout(() => task(runtime), LATE_UPLOAD_WINDOW_MS + SECOND_MS);
    return () => clearTimeout(timer);
  }, [runtime, task, lastStartedAt]);
}
