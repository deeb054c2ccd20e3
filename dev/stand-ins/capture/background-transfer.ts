import type {
  BackgroundTransfer,
  Courier,
  Shipment,
  TransferProgress,
} from '@showfinch/mobile/src/ports/background-transfer';
import type { ByteRange, Files } from '@showfinch/mobile/src/ports/files';
import type { MediaStore } from '@showfinch/mobile/src/ports/media-store';

/** All that native code may ask of the server. It has an upload's secret, and no sign-in. */
export type NativeStore = Pick<MediaStore, 'putPart' | 'complete'>;

interface PartOfFile extends ByteRange {
  uploadId: string;
  filePath: string;
  number: number;
}

/** Sends one part as native code would, and gives its hash. */
export async function sendRange(
  files: Files,
  store: NativeStore,
  part: PartOfFile,
): Promise<string> {
  const { uploadId, filePath, number, bytes } = part;
  const path = `${filePath}.${number}`;
  await files.copyRange(filePath, path, part);
  try {
    await store.putPart(uploadId, number, { path, bytes, onProgress: () => undefined });
    return await files.sha256(path);
  } finally {
    await files.remove(path);
  }
}

export class FakeBackgroundTransfer implements BackgroundTransfer {
  /** What the notification shows. The app keeps running off screen while it is not null. */
  progress: TransferProgress | null = null;
  /** Set it before a launch to have an iPhone. */
  courier: Courier | null = null;

  report(progress: TransferProgress | null): void {
    this.progress = progress;
  }
}

interface Delivery {
  sent: number[];
  onPartSent(number: number): void;
  finished: Promise<void>;
}

/** iOS's background session: it goes on after the app that handed a shipment over is gone. */
export class FakeCourier implements Courier {
  private readonly deliveries = new Map<string, Delivery>();

  constructor(
    private readonly files: Files,
    private readonly store: NativeStore,
  ) {}

  holds(recordingId: string): boolean {
    return this.deliveries.has(recordingId);
  }

  async carry(shipment: Shipment, onPartSent: (number: number) => void): Promise<void> {
    const earlier = this.deliveries.get(shipment.recordingId);
    const sent = earlier?.sent ?? [];
    const finished =
      earlier?.finished ?? this.deliver(shipment).catch(() => this.cancel(shipment.recordingId));
    this.deliveries.set(shipment.recordingId, { sent, onPartSent, finished });
    sent.forEach((number) => onPartSent(number));
    await finished;
  }

  async cancel(recordingId: string): Promise<void> {
    this.deliveries.delete(recordingId);
  }

  private async deliver({
    recordingId,
    filePath,
    completion,
    unsentParts,
  }: Shipment): Promise<void> {
    const { uploadId, parts, turns = [] } = completion;
    let offset = 0;
    for (const { number, bytes } of parts) {
      if (unsentParts.includes(number)) {
        await sendRange(this.files, this.store, { uploadId, filePath, number, offset, bytes });
        const delivery = this.deliveries.get(recordingId);
        if (!delivery) return;
        delivery.sent.push(number);
        delivery.onPartSent(number);
      }
      offset += bytes;
    }
    await this.store.complete(uploadId, parts, turns);
  }
}
