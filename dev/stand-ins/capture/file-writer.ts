import { Stopwatch } from '@showfinch/mobile/src/capture/stopwatch';
import type { Clock } from '@showfinch/mobile/src/ports/clock';
import type { Bytes, FakeFiles } from './files';
import { closedFile, openFile, type Footage } from './footage';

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

/** Writes footage into a file a little at a time, and patches its header when it closes it. */
export class FileWriter {
  readonly stopwatch: Stopwatch;

  constructor(
    private readonly studio: Studio,
    private readonly path: string,
    private readonly footage: Footage,
    onSecond: (hasRoom: boolean) => void | Promise<void>,
  ) {
    studio.files.write(path, new Uint8Array());
    this.stopwatch = new Stopwatch(studio.clock, async () =>
      onSecond(this.write(openFile(footage, this.stopwatch.elapsedMs))),
    );
    this.stopwatch.run();
  }

  get writtenBytes(): number {
    return this.studio.files.has(this.path) ? this.studio.files.read(this.path).length : 0;
  }

  close(): void {
    this.stopwatch.halt();
    this.write(closedFile(this.footage, this.stopwatch.elapsedMs));
  }

  /** Gives false if the disk has no room. A file that was deleted meanwhile stays deleted. */
  private write(bytes: Bytes): boolean {
    const { files } = this.studio;
    if (bytes.length - this.writtenBytes > files.freeBytes) return false;
    if (files.has(this.path)) files.write(this.path, bytes);
    return true;
  }
}
