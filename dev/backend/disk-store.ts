import {
  keyAsUrlPath,
  type ObjectStore,
  type StoredObject,
} from '@showfinch/functions/src/storage/object-store';
import { randomUUID } from 'node:crypto';
import { mkdirSync, statSync } from 'node:fs';
import { copyFile, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { originOf } from '../addresses';
import type { Backend } from './backend';
import { signedQuery, type Grant } from './url-signature';

const SHELVES = ['content', 'types', 'incoming'] as const;

/** One bucket of an object store on disk. The dev server answers its signed URLs. */
export class DiskStore implements ObjectStore {
  constructor(
    private readonly backend: Backend,
    private readonly bucket: string,
  ) {
    for (const shelf of SHELVES) mkdirSync(this.pathOf(shelf), { recursive: true });
  }

  async signPut(key: string, bytes: number, lifetimeSeconds: number): Promise<string> {
    return this.sign(key, { method: 'PUT', bytes }, lifetimeSeconds);
  }

  async signGet(key: string, lifetimeSeconds: number): Promise<string> {
    return this.sign(key, { method: 'GET' }, lifetimeSeconds);
  }

  async read(key: string): Promise<Readable> {
    const file = await open(this.pathOf('content', key));
    return file.createReadStream({ highWaterMark: 2 ** 20 });
  }

  putFile(key: string, path: string, contentType: string): Promise<void> {
    return this.put(key, contentType, (draft) => copyFile(path, draft));
  }

  putStream(key: string, body: Readable, contentType: string): Promise<void> {
    return this.put(key, contentType, (draft) => writeFile(draft, body));
  }

  async copy(fromKey: string, toKey: string): Promise<void> {
    const { path, contentType } = await this.locate(fromKey);
    await this.putFile(toKey, path, contentType);
  }

  async list(prefix: string): Promise<StoredObject[]> {
    const keys = (await readdir(this.pathOf('content'))).map(decodeURIComponent);
    return keys
      .filter((key) => key.startsWith(prefix))
      .sort()
      .flatMap((key) => {
        const file = statSync(this.pathOf('content', key), { throwIfNoEntry: false });
        return file ? [{ key, bytes: file.size, modifiedAt: file.mtime }] : [];
      });
  }

  async remove(keys: readonly string[]): Promise<void> {
    const paths = keys.flatMap((key) => [this.pathOf('content', key), this.pathOf('types', key)]);
    await Promise.all(paths.map((path) => rm(path, { force: true })));
  }

  async locate(key: string): Promise<{ path: string; contentType: string }> {
    const contentType = await readFile(this.pathOf('types', key), 'utf8');
    return { path: this.pathOf('content', key), contentType };
  }

  private async put(
    key: string,
    contentType: string,
    write: (draft: string) => Promise<void>,
  ): Promise<void> {
    await this.replace(this.pathOf('types', key), (draft) => writeFile(draft, contentType));
    await this.replace(this.pathOf('content', key), write);
  }

  /** A reader sees the old file or the new one, and never a part of either. */
  private async replace(path: string, write: (draft: string) => Promise<void>): Promise<void> {
    const draft = this.pathOf('incoming', randomUUID());
    try {
      await write(draft);
      await rename(draft, path);
    } finally {
      await rm(draft, { force: true });
    }
  }

  private pathOf(shelf: (typeof SHELVES)[number], key = ''): string {
    return join(this.backend.folder, 'objects', this.bucket, shelf, encodeURIComponent(key));
  }

  private sign(key: string, access: Omit<Grant, 'path'>, lifetimeSeconds: number): string {
    const path = `/objects/${this.bucket}/${keyAsUrlPath(key)}`;
    const query = signedQuery({ ...access, path }, lifetimeSeconds);
    return `${originOf(this.backend, 'devServer')}${path}?${query}`;
  }
}
