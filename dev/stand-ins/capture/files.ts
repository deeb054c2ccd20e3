import type { ByteRange, Files } from '@showfinch/mobile/src/ports/files';

export type Bytes = Uint8Array<ArrayBuffer>;
export type Sha256 = (bytes: Bytes) => string | Promise<string>;

async function webSha256(bytes: Bytes): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** A disk in memory. A file's bytes are replaced and never changed, so copies can share them. */
export class FakeFiles implements Files {
  capacityBytes = 64 * 2 ** 30;
  /** The most that the disk has ever held. */
  peakBytes = 0;
  private readonly contents = new Map<string, Bytes>();

  constructor(private readonly hash: Sha256 = webSha256) {}

  get paths(): string[] {
    return [...this.contents.keys()];
  }

  get usedBytes(): number {
    return [...this.contents.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  }

  get freeBytes(): number {
    return this.capacityBytes - this.usedBytes;
  }

  has(path: string): boolean {
    return this.contents.has(this.locate(path));
  }

  read(path: string): Bytes {
    const bytes = this.contents.get(this.locate(path));
    if (!bytes) throw new Error(`No such file: ${path}`);
    return bytes;
  }

  write(path: string, bytes: Bytes): void {
    const growth = bytes.length - (this.contents.get(this.locate(path))?.length ?? 0);
    if (growth > this.freeBytes) throw new Error('No space left on the device');
    this.contents.set(this.locate(path), bytes);
    this.peakBytes = Math.max(this.peakBytes, this.usedBytes);
  }

  locate(path: string): string {
    return path.startsWith('/') ? path : `/takes/${path}`;
  }

  async size(path: string): Promise<number> {
    return this.has(path) ? this.read(path).length : 0;
  }

  async sha256(path: string): Promise<string> {
    return this.hash(this.read(path));
  }

  async copyRange(from: string, to: string, { offset, bytes }: ByteRange): Promise<void> {
    const range = this.read(from).subarray(offset, offset + bytes);
    if (range.length !== bytes) throw new Error(`${from} ends before that range does`);
    this.write(to, range);
  }

  async move(from: string, to: string): Promise<void> {
    const bytes = this.read(from);
    await this.remove(from);
    this.write(to, bytes);
  }

  async remove(path: string): Promise<void> {
    this.contents.delete(this.locate(path));
  }

  async put(path: string, url: string): Promise<void> {
    const response = await fetch(url, { method: 'PUT', body: this.read(path) });
    if (!response.ok) throw new Error(`The store answered ${response.status}`);
  }
}
