import type { Readable } from 'node:stream';

export interface StoredObject {
  key: string;
  bytes: number;
  modifiedAt: Date;
}

/**
 * Where media lives. Clients reach it only through signed URLs. While its server is down, a method
 * that needs the server refuses with `storeUnavailable`.
 */
export interface ObjectStore {
  /** A URL that takes one PUT of exactly `bytes` bytes, with no further header. */
  signPut(key: string, bytes: number, lifetimeSeconds: number): Promise<string>;
  /** A URL that serves the object whole or in ranges. */
  signGet(key: string, lifetimeSeconds: number): Promise<string>;
  read(key: string): Promise<Readable>;
  putFile(key: string, path: string, contentType: string): Promise<void>;
  copy(fromKey: string, toKey: string): Promise<void>;
  /** Every object under a prefix, in key order. */
  list(prefix: string): Promise<StoredObject[]>;
  /** A key that holds nothing is passed over. */
  remove(keys: readonly string[]): Promise<void>;
}

/** Every object of a recording is under this prefix, so deleting it leaves nothing behind. */
export function recordingPrefix(recordingId: string): string {
  return `recordings/${recordingId}/`;
}

export function keyAsUrlPath(key: string): string {
  return key.split('/').map(encodeURIComponent).join('/');
}

export async function removeUnder(objects: ObjectStore, prefix: string): Promise<void> {
  const found = await objects.list(prefix);
  await objects.remove(found.map(({ key }) => key));
}
