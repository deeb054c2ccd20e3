import type { PartDigest } from '@showfinch/contracts';
import type { ByteRange } from '../ports/files';

/** Bounds a transfer's memory and scratch file, and gives iOS the few large tasks that it likes. */
export const LARGEST_PART_BYTES = 16 * 2 ** 20;

/** A range of a take's file. Its bytes are copied out only while it is hashed or sent. */
export interface UploadPart extends ByteRange {
  number: number;
  state: 'pending' | 'sent' | 'failed';
  attempts: number;
  /** Empty until the part is first read. */
  sha256: string;
  /** The hash is of the finished file. Until then the writer may still patch these bytes. */
  isFinal: boolean;
}

/** Cuts a growing file into parts, and knows which is next without looking through them all. */
export class PartList {
  sentBytes = 0;
  private readonly parts: UploadPart[] = [];
  private readonly unsent = new Set<UploadPart>();
  private readonly unchecked = new Set<UploadPart>();

  constructor(
    saved: UploadPart[],
    private readonly save: (part: UploadPart) => void,
  ) {
    saved.forEach((part) => this.append(part));
  }

  get totalBytes(): number {
    const last = this.parts.at(-1);
    return last ? last.offset + last.bytes : 0;
  }

  nextUnsent(): UploadPart | undefined {
    return this.unsent.values().next().value;
  }

  nextUnchecked(): UploadPart | undefined {
    return this.unchecked.values().next().value;
  }

  unsentNumbers(): number[] {
    return [...this.unsent].map((part) => part.number);
  }

  numbered(numbers: number[]): UploadPart[] {
    return numbers.flatMap((number) => this.parts[number - 1] ?? []);
  }

  digests(): PartDigest[] {
    return this.parts.map(({ number, bytes, sha256 }) => ({ number, bytes, sha256 }));
  }

  /** Queues the bytes that the file has gained since the last cut. */
  cutUpTo(fileBytes: number): void {
    while (this.totalBytes < fileBytes) {
      this.add({ bytes: Math.min(fileBytes - this.totalBytes, LARGEST_PART_BYTES) });
    }
  }

  /** Makes the list end where the finished file does, which a writer may have shortened. */
  cutToEnd(fileBytes: number): void {
    const firstPastEnd = this.parts.findIndex((part) => part.offset + part.bytes > fileBytes);
    if (firstPastEnd >= 0) this.parts.splice(firstPastEnd).forEach((part) => this.forget(part));
    this.cutUpTo(fileBytes);
  }

  /** Takes over the first parts from a recorder that has sent them by itself. */
  adopt(sent: PartDigest[]): void {
    for (const { bytes, sha256 } of sent.slice(this.parts.length)) {
      this.add({ bytes, sha256, state: 'sent', isFinal: true });
    }
  }

  update(part: UploadPart, change: Partial<UploadPart>): void {
    if (part.state === 'sent') this.sentBytes -= part.bytes;
    this.track(Object.assign(part, change));
    this.save(part);
  }

  private add(fields: Partial<UploadPart> & { bytes: number }): void {
    const part: UploadPart = {
      number: this.parts.length + 1,
      offset: this.totalBytes,
      state: 'pending',
      attempts: 0,
      sha256: '',
      isFinal: false,
      ...fields,
    };
    this.append(part);
    this.save(part);
  }

  private append(part: UploadPart): void {
    this.parts.push(part);
    this.track(part);
  }

  private track(part: UploadPart): void {
    if (part.state === 'sent') {
      this.sentBytes += part.bytes;
      this.unsent.delete(part);
    } else {
      this.unsent.add(part);
    }
    if (part.isFinal) this.unchecked.delete(part);
    else this.unchecked.add(part);
  }

  private forget(part: UploadPart): void {
    if (part.state === 'sent') this.sentBytes -= part.bytes;
    this.unsent.delete(part);
    this.unchecked.delete(part);
  }
}
