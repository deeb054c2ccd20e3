import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import type { Server } from '../core/server';
import { TASK_DEADLINE_SECONDS } from '../core/sizes';
import { recordingPrefix } from '../storage/object-store';
import { findUnusedKeys } from './unused-keys';

const CONTENT_TYPES: Record<string, string> = {
  '.mp4': 'video/mp4',
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.vtt': 'text/vtt; charset=utf-8',
};

/** One run's files. Each object gets a new key, so two runs of a task never write the same one. */
export interface Workspace {
  newPath(extension: string): string;
  /** Puts a file in the store and gives its key. */
  store(path: string): Promise<string>;
  /** A URL at which ffmpeg can read just the ranges of an object that it needs. */
  urlOf(key: string): Promise<string>;
}

/**
 * Runs work that makes files for a recording. However it ends, its temporary files are deleted,
 * and so is each object that it stored and that no document came to name.
 */
export async function withWorkspace<Result>(
  { db, objects }: Server,
  recordingId: string,
  work: (workspace: Workspace) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'showfinch-'));
  const writes = new Map<string, Promise<void>>();

  async function store(path: string): Promise<string> {
    const key = recordingPrefix(recordingId) + randomUUID() + extname(path);
    writes.set(key, objects.putFile(key, path, contentTypeOf(path)));
    await writes.get(key);
    return key;
  }

  try {
    return await work({
      newPath: (extension) => join(folder, `${randomUUID()}.${extension}`),
      store,
      urlOf: (key) => objects.signGet(key, TASK_DEADLINE_SECONDS),
    });
  } finally {
    await Promise.allSettled(writes.values());
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    if (writes.size > 0) {
      await objects.remove(await findUnusedKeys(db, recordingId, [...writes.keys()]));
    }
  }
}

function contentTypeOf(path: string): string {
  return CONTENT_TYPES[extname(path)] ?? 'application/octet-stream';
}
