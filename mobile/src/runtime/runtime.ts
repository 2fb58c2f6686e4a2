import type { Services } from '../services/types';
import { createClosableRelay } from './closableRelay';
import { createOrderedStorage, type OrderedStorage } from './orderedStorage';
import { readStoredDocuments } from './storedDocuments';

/** Creates something that exists once per runtime, such as a store or a request queue. */
export type RuntimeFactory<Instance> = (runtime: Runtime) => Instance;

/**
 * Owns all the app's state, from launch until the user deletes their data. Deletion replaces the
 * runtime, so a request still in flight can only update state that is no longer shown or saved.
 */
export interface Runtime {
  services: Omit<Services, 'storage'>;
  storage: OrderedStorage;
  /** The persisted stores' text at launch, by storage key. */
  storedDocuments: ReadonlyMap<string, string>;
  /** Returns this runtime's instance of `factory`, creating it on first use. */
  get: <Instance>(factory: RuntimeFactory<Instance>) => Instance;
  /** True once the user has deleted their data: this runtime's tasks must stop. */
  isClosed: () => boolean;
  /** Resolves when no upload of a replaced runtime is in flight any more. */
  previousRequestsSettled: Promise<unknown>;
  /** Stops uploads and storage writes. Resolves when the uploads in flight have settled. */
  close: () => Promise<unknown>;
}

/** Reads the persisted stores up front, so that no screen renders before its data. */
export async function loadRuntime(
  { storage, ...services }: Services,
  previousRequestsSettled: Promise<unknown> = Promise.resolve(),
): Promise<Runtime> {
  const storedDocuments = await readStoredDocuments(storage);
  const instances = new Map<RuntimeFactory<unknown>, unknown>();
  const relay = createClosableRelay(services.relay);
  let isClosed = false;

  const runtime: Runtime = {
    services: { ...services, relay },
    storage: createOrderedStorage(storage),
    storedDocuments,
    get<Instance>(factory: RuntimeFactory<Instance>) {
      if (!instances.has(factory)) instances.set(factory, factory(runtime));
      return instances.get(factory) as Instance;
    },
    isClosed: () => isClosed,
    previousRequestsSettled,
    close() {
      isClosed = true;
      return Promise.all([previousRequestsSettled, relay.close(), runtime.storage.close()]);
    },
  };
  return runtime;
}
