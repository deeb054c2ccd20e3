import type { AppStorage } from '../ports/key-value-store';

export type CacheKey = readonly (string | number | null)[];

const PREFIX = 'cache/';

/** The last lists that the server sent, so that the Library draws before any reply. */
export interface OfflineCache {
  read<Value>(key: CacheKey): Promise<Value | undefined>;
  write(key: CacheKey, value: unknown): Promise<void>;
  remove(matches: (key: CacheKey) => boolean): Promise<void>;
}

/** The lists come again from the server, so storage that is full or failing is no error here. */
export function createOfflineCache(storage: AppStorage): OfflineCache {
  async function read<Value>(key: CacheKey): Promise<Value | undefined> {
    const text = await storage.getItem(nameOf(key));
    return text === null ? undefined : (JSON.parse(text) as Value);
  }

  return {
    read: <Value>(key: CacheKey) => read<Value>(key).catch(() => undefined),
    write: (key, value) =>
      storage.setItem(nameOf(key), JSON.stringify(value)).catch(() => undefined),
    async remove(matches) {
      const names = await storage.getAllKeys();
      const doomed = names.filter(
        (name) => name.startsWith(PREFIX) && matches(JSON.parse(name.slice(PREFIX.length))),
      );
      await storage.removeMany(doomed);
    },
  };
}

function nameOf(key: CacheKey): string {
  return PREFIX + JSON.stringify(key);
}
