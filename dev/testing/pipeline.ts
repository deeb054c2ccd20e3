import type { NewUpload, OpenedRecording, Range, Recording, Turn } from '@showfinch/contracts';
import { recordings, type Doc } from '@showfinch/functions/src/core/collections';
import { readFile } from 'node:fs/promises';
import { drainTasks, isolatedServer, runTask, type IsolatedServer } from './server';
import {
  apiInProcess,
  complete,
  cutParts,
  sendParts,
  startUpload,
  type Api,
  type Part,
  type StartedUpload,
} from './uploads';
import { aUser } from './users';
import { makeVideo, readCounters } from './video';

const PART_COUNT = 3;

/** One recording on a server of its own, which a test takes through its life a step at a time. */
class TestUpload {
  constructor(
    readonly server: IsolatedServer,
    /** Calls as the owner. */
    readonly api: Api,
    readonly ticket: StartedUpload,
    readonly parts: Part[],
  ) {}

  send(parts = this.parts): Promise<void> {
    return sendParts(this.api, this.ticket.uploadId, parts);
  }

  complete(parts = this.parts, turns?: Turn[]): Promise<number[]> {
    return complete(this.api, this.ticket.uploadId, parts, turns);
  }

  saveEdit(segments: Range[], baseVersion = 1): Promise<{ editId: string }> {
    return this.api('saveEdit', { recordingId: this.ticket.recordingId, baseVersion, segments });
  }

  /** A task that throws stays first in line, unless that was its last attempt. */
  async runNextTask({ isLast = false } = {}): Promise<void> {
    const task = this.server.tasks.queued.shift();
    if (!task) throw new Error('No task is queued');
    await runTask(this.server, task, { isLast }).catch((error: Error) => {
      if (!isLast) this.server.tasks.queued.unshift(task);
      throw error;
    });
  }

  runAllTasks(): Promise<void> {
    return drainTasks(this.server);
  }

  async recording(): Promise<Doc<Recording> | undefined> {
    return (await recordings(this.server.db).doc(this.ticket.recordingId).get()).data();
  }

  open(): Promise<OpenedRecording> {
    return this.api('openRecording', { shareSlug: this.ticket.shareSlug });
  }

  async playedCounters(): Promise<number[]> {
    const { status, playbackUrl } = await this.open();
    if (!playbackUrl) throw new Error(`Nothing plays: the recording is ${status}`);
    return readCounters(playbackUrl);
  }

  /** The keys in the store, other than those of the master, the playback file and the thumbnail. */
  async leftovers(): Promise<string[]> {
    const { sourceKey, playbackKey, thumbnailKey } = (await this.recording()) ?? {};
    const keys = (await this.server.objects.list('')).map(({ key }) => key);
    return keys.filter((key) => ![sourceKey, playbackKey, thumbnailKey].includes(key));
  }
}

type UploadOptions = Partial<NewUpload> & { file?: string | Buffer; turns?: Turn[] };

/** Created, with the file (by default `makeVideo()`) cut into three parts and none of them sent. */
export async function aNewUpload({ file, ...fields }: UploadOptions = {}): Promise<TestUpload> {
  const server = isolatedServer();
  const api = apiInProcess(server, await aUser(server));
  const bytes = typeof file === 'object' ? file : await readFile(file ?? (await makeVideo()));
  const parts = cutParts(bytes, Math.max(1, Math.ceil(bytes.length / PART_COUNT)));
  return new TestUpload(server, api, await startUpload(api, fields), parts);
}

/** Sent and completed, with its first task waiting. */
export async function aCompletedUpload({
  turns,
  ...options
}: UploadOptions = {}): Promise<TestUpload> {
  const upload = await aNewUpload(options);
  await upload.send();
  await upload.complete(upload.parts, turns);
  return upload;
}

/** With all of its tasks run. */
export async function aProcessedUpload(options: UploadOptions = {}): Promise<TestUpload> {
  const upload = await aCompletedUpload(options);
  await upload.runAllTasks();
  return upload;
}
