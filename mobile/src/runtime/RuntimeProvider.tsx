import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services/ServicesContext';
import type { StoreDefinition } from './defineStore';
import { loadRuntime, type Runtime } from './runtime';

interface RuntimeContextValue {
  runtime: Runtime;
  /** Removes all stored data except `retainedKeys`, then continues with a new runtime. */
  eraseStorage: (retainedKeys: string[]) => Promise<void>;
}

const RuntimeContext = createContext<RuntimeContextValue | null>(null);

function useRuntimeContext(): RuntimeContextValue {
  const value = use(RuntimeContext);
  if (!value) throw new Error('runtime hooks require a RuntimeProvider');
  return value;
}

export function useRuntime(): Runtime {
  return useRuntimeContext().runtime;
}

export function useEraseStorage(): RuntimeContextValue['eraseStorage'] {
  return useRuntimeContext().eraseStorage;
}

/** `selector` must return a stable value: a field of the state, or a primitive. */
export function useStoreState<State, Selection>(
  definition: StoreDefinition<State>,
  selector: (state: State) => Selection,
): Selection {
  return useStore(useRuntime().get(definition), selector);
}

/** Renders nothing until storage is read. A read failure goes to the error boundary. */
export function RuntimeProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    loadRuntime(services).then(setRuntime, setLoadError);
  }, [services]);

  const value = useMemo(() => {
    if (!runtime) return null;
    const eraseStorage = async (retainedKeys: string[]): Promise<void> => {
      // A slow upload must not delay the return to onboarding, so only storage is awaited.
      const requestsSettled = runtime.close();
      await runtime.storage.close();
      try {
        const keys = await services.storage.getAllKeys();
        await services.storage.multiRemove(keys.filter((key) => !retainedKeys.includes(key)));
      } finally {
        await loadRuntime(services, requestsSettled).then(setRuntime, setLoadError);
      }
    };
    return { runtime, eraseStorage };
  }, [runtime, services]);

  if (loadError) throw loadError;
  return value && <RuntimeContext value={value}>{children}</RuntimeContext>;
}
