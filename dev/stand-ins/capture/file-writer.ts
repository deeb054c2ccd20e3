import { Stopwatch } from '@showfinch/mobile/src/capture/stopwatch';
import type { Clock } from '@showfinch/mobile/src/ports/clock';
import type { Bytes, FakeFiles } from './files';
import { closedFile, flushedBytes, unpatched, type Footage } from './footage';

export interface Shot {
  kind: 'camera' | 'screen';
  withSound: boolean;
}

/** What the stand-in recorders share. */
export interface Studio {
  files: FakeFiles;
  clock: Clock;
  footageOf(shot: Shot): Promise<Footage>;
}

interface Job {
  path: string;
  footage: Footage;
  /** A camera does, when it closes the file. A screen recorder only appends. */
  patchesHeader: boolean;
}

/** Writes footage into a file a little at a time. */
export class FileWriter {
  readonly stopwatch: Stopwatch;

  constructor(
    private readonly studio: Studio,
    private readonly job: Job,
    onSecond: (hasRoom: boolean) => void | Promise<void>,
  ) {
    studio.files.write(job.path, new Uint8Array());
    const draft = job.patchesHeader ? unpatched(job.footage) : job.footage.bytes;
    this.stopwatch = new Stopwatch(studio.clock, async () =>
      onSecond(this.write(draft.subarray(0, flushedBytes(job.footage, this.stopwatch.elapsedMs)))),
    );
    this.stopwatch.run();
  }

  get writtenBytes(): number {
    return this.studio.files.has(this.job.path) ? this.studio.files.read(this.job.path).length : 0;
  }

  close(): void {
    this.stopwatch.halt();
    this.write(closedFile(this.job.footage, this.stopwatch.elapsedMs));
  }

  /** Gives false if the disk has no room. A file that was deleted meanwhile stays deleted. */
  private write(bytes: Bytes): boolean {
    const { files } = this.studio;
    if (bytes.length - this.writtenBytes > files.freeBytes) return false;
    if (files.has(this.job.path)) files.write(this.job.path, bytes);
    return true;
  }
}
