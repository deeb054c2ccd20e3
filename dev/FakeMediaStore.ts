import type { NewUpload, PartDigest, Turn, UploadTicket } from '@showfinch/contracts';
import type {
  MediaStore,
  PartFile,
  RemoteRecordings,
  RemoteState,
} from '@showfinch/mobile/src/ports/media-store';
import type { Unsubscribe } from '@showfinch/mobile/src/ports/unsubscribe';
import { AppError } from '@showfinch/mobile/src/utils/app-error';
import type { Bytes, FakeFiles } from './stand-ins/capture/files';

interface Call {
  name: 'createUpload' | 'putPart' | 'complete' | 'report' | 'remove';
  recordingId: string;
  partNumber?: number;
}

/** `refused`: nothing happens. `replyLost`: it happens, yet fails. `garbled`: a part arrives wrong. */
export type Fault = 'refused' | 'replyLost' | 'garbled';

interface FakeRecording extends RemoteState {
  upload: NewUpload;
  parts: Map<number, { bytes: Bytes; sha256: string }>;
  list: PartDigest[];
  turns: Turn[];
}

/** The server's side of an upload, in memory. An upload's id is its recording's. */
export class FakeMediaStore implements MediaStore, RemoteRecordings {
  /** Decides how a call fails, if it does. It may take its time, to hold the call in flight. */
  faultOf: (call: Call) => Fault | null | Promise<Fault | null> = () => null;
  readonly calls: Call[] = [];
  readonly recordings = new Map<string, FakeRecording>();
  private readonly deletedIds = new Set<string>();
  private readonly watchers = new Set<{ id: string; listener(state: RemoteState | null): void }>();

  constructor(private readonly files: FakeFiles) {}

  createUpload(upload: NewUpload): Promise<UploadTicket> {
    const id = upload.recordingId;
    return this.answer({ name: 'createUpload', recordingId: id }, () => {
      if (!this.recordings.has(id)) this.recordings.set(id, newRecording(upload));
      return { uploadId: id, shareSlug: id, shareUrl: `https://share.example.test/s/${id}` };
    });
  }

  async putPart(id: string, partNumber: number, { path }: PartFile): Promise<void> {
    const part = { bytes: this.files.read(path), sha256: await this.files.sha256(path) };
    return this.answer({ name: 'putPart', recordingId: id, partNumber }, (fault) => {
      const garbled = { bytes: part.bytes.subarray(1), sha256: 'garbled' };
      this.get(id).parts.set(partNumber, fault === 'garbled' ? garbled : part);
    });
  }

  complete(id: string, list: PartDigest[], turns: Turn[]): Promise<number[]> {
    return this.answer({ name: 'complete', recordingId: id }, () => {
      const { parts, masterReady, partial } = this.get(id);
      if (masterReady && !partial) return [];
      const missing = list.map(({ number }) => number).filter((number) => !parts.has(number));
      this.update(id, { list, turns, status: missing.length > 0 ? 'uploading' : 'processing' });
      return missing;
    });
  }

  async urlFor(shareSlug: string): Promise<string | null> {
    return this.get(shareSlug).status === 'ready' ? `memory:${shareSlug}` : null;
  }

  report(id: string, status: 'uploading' | 'failed'): Promise<void> {
    return this.answer({ name: 'report', recordingId: id }, () => {
      if (!['processing', 'ready'].includes(this.get(id).status)) this.update(id, { status });
    });
  }

  remove(id: string): Promise<void> {
    return this.answer({ name: 'remove', recordingId: id }, () => {
      this.deletedIds.add(id);
      this.recordings.delete(id);
      this.tell(id);
    });
  }

  watch(id: string, listener: (state: RemoteState | null) => void): Unsubscribe {
    const watcher = { id, listener };
    this.watchers.add(watcher);
    this.tell(id);
    return () => this.watchers.delete(watcher);
  }

  get(id: string): FakeRecording {
    const recording = this.recordings.get(id);
    if (!recording) throw new AppError('notFound');
    return recording;
  }

  update(id: string, change: Partial<FakeRecording>): void {
    Object.assign(this.get(id), change);
    this.tell(id);
  }

  /** Does the server's task: it makes the master, or drops the wrong parts and asks again. */
  process(id: string): void {
    const { status, list, parts } = this.get(id);
    if (status !== 'processing') return;
    const wrong = list.filter(({ number, sha256 }) => parts.get(number)?.sha256 !== sha256);
    wrong.forEach(({ number }) => parts.delete(number));
    if (wrong.length > 0) this.update(id, { status: 'uploading' });
    else this.update(id, { status: 'ready', masterReady: true, partial: false });
  }

  /** The listed parts, joined. */
  fileOf(id: string): Buffer {
    const { list, parts } = this.get(id);
    return Buffer.concat(list.map(({ number }) => parts.get(number)?.bytes ?? new Uint8Array()));
  }

  /** The number of each part that was put, in order and with repeats. */
  putsOf(id: string): number[] {
    return this.calls.flatMap((call) => (call.recordingId === id ? (call.partNumber ?? []) : []));
  }

  private async answer<Result>(call: Call, act: (fault: Fault | null) => Result): Promise<Result> {
    this.calls.push(call);
    const fault = await this.faultOf(call);
    if (fault === 'refused') throw new AppError('storeUnavailable');
    const isDeleted = this.deletedIds.has(call.recordingId) && call.name !== 'remove';
    if (isDeleted) throw new AppError('recordingDeleted');
    const result = act(fault);
    if (fault === 'replyLost') throw new AppError('offline');
    return result;
  }

  private tell(id: string): void {
    queueMicrotask(() => {
      for (const watcher of this.watchers) {
        if (watcher.id === id) watcher.listener(this.recordings.get(id) ?? null);
      }
    });
  }
}

function newRecording(upload: NewUpload): FakeRecording {
  const status = upload.kind.startsWith('import') ? 'uploading' : 'recording';
  const state = { status, masterReady: false, partial: false } as const;
  return { ...state, upload, parts: new Map(), list: [], turns: [] };
}
