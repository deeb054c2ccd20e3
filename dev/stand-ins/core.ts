import type { Foreground } from '@showfinch/mobile/src/ports/foreground';
import type { AppStorage } from '@showfinch/mobile/src/ports/key-value-store';
import type { Links } from '@showfinch/mobile/src/ports/links';
import type { Network } from '@showfinch/mobile/src/ports/network';
import type { CorePorts } from '@showfinch/mobile/src/ports/ports';
import type { Unsubscribe } from '@showfinch/mobile/src/ports/unsubscribe';

/** Text in a plain object: an empty one in tests, the browser's `localStorage` in the preview. */
export class FakeStorage implements AppStorage {
  constructor(readonly items: Record<string, string> = {}) {}

  async getItem(key: string): Promise<string | null> {
    return this.items[key] ?? null;
  }
  async setItem(key: string, value: string): Promise<void> {
    this.items[key] = value;
  }
  async removeItem(key: string): Promise<void> {
    Reflect.deleteProperty(this.items, key);
  }
  async getAllKeys(): Promise<string[]> {
    return Object.keys(this.items);
  }
  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map((key) => [key, this.items[key] ?? null]));
  }
  async setMany(entries: Record<string, string>): Promise<void> {
    Object.assign(this.items, entries);
  }
  async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) Reflect.deleteProperty(this.items, key);
  }
}

export class FakeNetwork implements Network {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  watch(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}

export class FakeForeground implements Foreground {
  private readonly listeners = new Set<() => void>();

  onEnter(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  enter(): void {
    this.listeners.forEach((listener) => listener());
  }
}

export class FakeLinks implements Links {
  hasOpenedSystemSettings = false;
  private listener: ((url: string) => void) | null = null;
  private launchUrl: string | null = null;

  watch(listener: (url: string) => void): Unsubscribe {
    this.listener = listener;
    if (this.launchUrl) listener(this.launchUrl);
    this.launchUrl = null;
    return () => (this.listener = null);
  }

  async openSystemSettings(): Promise<void> {
    this.hasOpenedSystemSettings = true;
  }

  /** Taps a link. With the app closed, the next launch starts with it. */
  open(url: string): void {
    if (this.listener) this.listener(url);
    else this.launchUrl = url;
  }
}

export interface CoreStandIns extends CorePorts {
  clipboard: CorePorts['clipboard'] & { text: string };
  foreground: FakeForeground;
  keychain: FakeStorage;
  links: FakeLinks;
  network: FakeNetwork;
  storage: FakeStorage;
}

export function createCoreStandIns(items?: Record<string, string>): CoreStandIns {
  return {
    clipboard: {
      text: '',
      copy(text) {
        this.text = text;
      },
    },
    deviceInfo: { appVersion: '0.1.0', freeDiskBytes: async () => 64 * 2 ** 30 },
    foreground: new FakeForeground(),
    keychain: new FakeStorage(items),
    links: new FakeLinks(),
    network: new FakeNetwork(),
    storage: new FakeStorage(items),
  };
}
