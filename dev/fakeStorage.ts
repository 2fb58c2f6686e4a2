import type { StorageService } from '@centilitre/mobile/src/services/storage';

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;
const ANDROID_DATABASE_LIMIT_BYTES = 6 * 1024 * 1024;

export interface FakeStorage extends StorageService {
  values: Map<string, string>;
  /** Lower it to simulate a full phone. */
  capacityBytes: number;
  /** When this many more writes have succeeded, later ones never settle, as in a killed process. */
  remainingWriteCount: number;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/**
 * AsyncStorage with Android's default limits: a write that takes the total above 6 MB fails, and a
 * value above 2 MB is written but cannot be read. `onChange` receives null for a removed key.
 */
export function createFakeStorage(
  values = new Map<string, string>(),
  onChange?: (key: string, value: string | null) => void,
): FakeStorage {
  async function waitForWriteSlot(): Promise<void> {
    if (fake.remainingWriteCount-- <= 0) await new Promise(() => undefined);
  }

  const fake: FakeStorage = {
    values,
    capacityBytes: ANDROID_DATABASE_LIMIT_BYTES,
    remainingWriteCount: Infinity,
    getAllKeys: async () => [...values.keys()],
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value !== null && countBytes(value) > ANDROID_VALUE_LIMIT_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
      }
      return value;
    },
    async setItem(key, value) {
      await waitForWriteSlot();
      const nextValues = [...new Map(values).set(key, value).values()];
      const totalBytes = nextValues.reduce((sum, text) => sum + countBytes(text), 0);
      if (totalBytes > fake.capacityBytes) throw new Error('database or disk is full (code 13)');
      onChange?.(key, value);
      values.set(key, value);
    },
    async multiRemove(keys) {
      await waitForWriteSlot();
      for (const key of keys) {
        onChange?.(key, null);
        values.delete(key);
      }
    },
  };
  return fake;
}
