import type { StorageService } from '../services/storage';

/** Storage whose writes complete in the order of the calls, and stop once it is closed. */
export interface OrderedStorage extends StorageService {
  /** Ignores later writes, and resolves when the pending ones have settled. */
  close: () => Promise<void>;
}

export function createOrderedStorage(storage: StorageService): OrderedStorage {
  let lastWrite: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    if (isClosed) return Promise.resolve();
    const result = lastWrite.then(write);
    lastWrite = Promise.allSettled([result]);
    return result;
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => enqueueWrite(() => storage.setItem(key, value)),
    multiRemove: (keys) => enqueueWrite(() => storage.multiRemove(keys)),
    async close() {
      isClosed = true;
      await lastWrite;
    },
  };
}
