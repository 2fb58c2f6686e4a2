import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand';

import type { Runtime, RuntimeFactory } from './runtime';
import { STORE_KEY_PREFIX } from './storedDocuments';

export type StoreDefinition<State> = RuntimeFactory<StoreApi<State>>;

export function defineStore<State>(initialState: State): StoreDefinition<State> {
  return () => createStore(() => initialState);
}

/** Counts failed writes, each of which the user is told about. */
export const writeFailureStore = defineStore({ failureCount: 0 });

export function reportWriteFailure(runtime: Runtime): void {
  runtime.get(writeFailureStore).setState((state) => ({ failureCount: state.failureCount + 1 }));
}

export interface PersistedStore<State> extends StoreApi<State> {
  /** Writes the current state, for callers that must know that it is stored. Rejects on failure. */
  save: () => Promise<void>;
}

export interface PersistedStoreDefinition<State> extends RuntimeFactory<PersistedStore<State>> {
  storageKey: string;
}

type StoredSchema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

const DOCUMENT_FORMAT = 1;

function parseStoredState(text: string | undefined): object {
  try {
    const { state } = JSON.parse(text ?? '{}') as { state?: unknown };
    return z.record(z.unknown()).parse(state);
  } catch {
    // Absent or unreadable: every field takes its default.
    return {};
  }
}

/**
 * Defines a store that is written to storage at each change. Every field of `schema` needs a
 * `.catch(default)`: it gives the initial value, and confines corruption to that field.
 */
export function definePersistedStore<State>(
  name: string,
  schema: StoredSchema<State>,
): PersistedStoreDefinition<State> {
  const storageKey = STORE_KEY_PREFIX + name;

  function createPersistedStore(runtime: Runtime): PersistedStore<State> {
    const storedState = parseStoredState(runtime.storedDocuments.get(storageKey));
    const store = createStore(() => schema.parse(storedState));
    const save = (): Promise<void> =>
      runtime.storage.setItem(
        storageKey,
        JSON.stringify({ format: DOCUMENT_FORMAT, state: store.getState() }),
      );
    store.subscribe(() => void save().catch(() => reportWriteFailure(runtime)));
    return { ...store, save };
  }

  return Object.assign(createPersistedStore, { storageKey });
}

/** The schema of a stored list that drops its corrupt items and keeps the others. */
export function defineStoredList<Item>(itemSchema: StoredSchema<Item>): StoredSchema<Item[]> {
  return z
    .array(z.unknown())
    .transform((items) =>
      items.flatMap((item) => {
        const result = itemSchema.safeParse(item);
        return result.success ? [result.data] : [];
      }),
    )
    .catch([]);
}
