import type { StorageService } from '../services/storage';

export const STORE_KEY_PREFIX = 'store/';

/** The failure may be transient, so only the user decides to discard these values. */
export class UnreadableStoreError extends Error {
  override name = 'UnreadableStoreError';
  readonly storageKeys: string[];

  constructor(storageKeys: string[]) {
    super(`storage failed to read ${storageKeys.join(', ')}`);
    this.storageKeys = storageKeys;
  }
}

/** Returns the text of every persisted store, by storage key. */
export async function readStoredDocuments(storage: StorageService): Promise<Map<string, string>> {
  const storeKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(STORE_KEY_PREFIX));
  const documents = new Map<string, string>();
  await Promise.allSettled(
    storeKeys.map(async (key) => documents.set(key, (await storage.getItem(key)) ?? '')),
  );
  const unreadableKeys = storeKeys.filter((key) => !documents.has(key));
  if (unreadableKeys.length > 0) throw new UnreadableStoreError(unreadableKeys);
  return documents;
}
