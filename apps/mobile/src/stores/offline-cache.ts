import type { AppStorage } from '../ports/key-value-store';

export type CacheKey = readonly (string | number | null)[];

const PREFIX = 'cache/';

/** The last lists that the server sent, so that the Library draws before any reply. */
export interface OfflineCache {
  read<Value>(key: CacheKey): Promise<Value | undefined>;
  write(key: CacheKey, value: unknown): Promise<void>;
  remove(matches: (key: CacheKey) => boolean): Promise<void>;
}

export function createOfflineCache(storage: AppStorage): OfflineCache {
  return {
    async read<Value>(key: CacheKey) {
      const text = await storage.getItem(PREFIX + JSON.stringify(key));
      return text === null ? undefined : (JSON.parse(text) as Value);
    },
    write: (key, value) => storage.setItem(PREFIX + JSON.stringify(key), JSON.stringify(value)),
    async remove(matches) {
      const names = await storage.getAllKeys();
      const doomed = names.filter(
        (name) => name.startsWith(PREFIX) && matches(JSON.parse(name.slice(PREFIX.length))),
      );
      await storage.removeMany(doomed);
    },
  };
}
