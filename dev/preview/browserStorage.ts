import { createFakeStorage, type FakeStorage } from '../fakeStorage';

const KEY_PREFIX = 'app/';

/** The storage fake, kept across reloads in `localStorage`. */
export function createBrowserStorage(): FakeStorage {
  const entries = Object.entries<string>(localStorage)
    .filter(([key]) => key.startsWith(KEY_PREFIX))
    .map(([key, value]) => [key.slice(KEY_PREFIX.length), value] as const);

  return createFakeStorage(new Map(entries), (key, value) => {
    if (value === null) localStorage.removeItem(KEY_PREFIX + key);
    else localStorage.setItem(KEY_PREFIX + key, value);
  });
}
