import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Runtime } from '../runtime/runtime';
import { useRuntime } from '../runtime/RuntimeProvider';

/**
 * Calls `task` at launch, at each return to the foreground, and every `intervalMs` while in the
 * foreground. `task` must be a stable function that does not reject.
 */
export function useForegroundEffect(
  task: (runtime: Runtime) => unknown,
  intervalMs?: number,
): void {
  const runtime = useRuntime();

  useEffect(() => {
    const runInForeground = (): void => {
      if (AppState.currentState !== 'background') task(runtime);
    };
    task(runtime);
    const timer = intervalMs === undefined ? undefined : setInterval(runInForeground, intervalMs);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') task(runtime);
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [runtime, task, intervalMs]);
}
