import { MAX_PARTS_PER_SIGNING, type RequestOf, type ResponseOf } from '@showfinch/contracts';
import type { NativePart, Spec } from '../../specs/NativeCourier';
import type { Courier, Shipment } from '../ports/background-transfer';

type PartRange = Omit<NativePart, 'url'>;

function rangesOf({ completion }: Shipment): PartRange[] {
  let end = 0;
  return completion.parts.map(({ number, bytes }) => {
    end += bytes;
    return { number, bytes, offset: end - bytes };
  });
}

export function createCourier(native: Spec, functionsUrl: string): Courier {
  /** The parts that each shipment still owes. Cancelling a shipment empties its set. */
  const owed = new Map<string, Set<number>>();

  async function signParts(request: RequestOf<'signParts'>): Promise<string[]> {
    const response = await fetch(`${functionsUrl}/signParts`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: request }),
    });
    if (!response.ok) throw new Error(`signParts answered ${response.status}`);
    const { result } = (await response.json()) as { result: ResponseOf<'signParts'> };
    return result.urls;
  }

  async function withUrls(uploadId: string, ranges: PartRange[]): Promise<NativePart[]> {
    const urls: string[] = [];
    for (let start = 0; start < ranges.length; start += MAX_PARTS_PER_SIGNING) {
      const batch = ranges.slice(start, start + MAX_PARTS_PER_SIGNING);
      const parts = batch.map(({ number, bytes }) => ({ number, bytes }));
      urls.push(...(await signParts({ uploadId, parts })));
    }
    return ranges.map((range, index) => ({ ...range, url: urls[index] as string }));
  }

  async function handOver(shipment: Shipment, unsent: Set<number>): Promise<void> {
    const { recordingId, filePath, completion } = shipment;
    const ranges = rangesOf(shipment).filter((range) => unsent.has(range.number));
    const parts = await withUrls(completion.uploadId, ranges);
    if (unsent.size === 0) return;
    const body = JSON.stringify({ data: completion });
    await native.send(recordingId, filePath, parts, `${functionsUrl}/completeUpload`, body);
  }

  async function follow(recordingId: string, onSent: (partNumber: number) => void): Promise<void> {
    let wake = (): void => {};
    const subscription = native.onChange((changedId) => {
      if (changedId === recordingId) wake();
    });
    try {
      for (;;) {
        // Made before the look, so that a change during the look is not missed.
        const change = new Promise<void>((resolve) => (wake = resolve));
        const { sentParts, isUnderway } = await native.track(recordingId);
        sentParts.forEach(onSent);
        if (!isUnderway) return;
        await change;
      }
    } finally {
      subscription.remove();
    }
  }

  return {
    async carry(shipment, onPartSent) {
      const { recordingId } = shipment;
      const unsent = new Set(shipment.unsentParts);
      const noteSent = (partNumber: number): void => {
        if (unsent.delete(partNumber)) onPartSent(partNumber);
      };
      owed.set(recordingId, unsent);
      try {
        // An earlier run of the app may have handed this shipment over already.
        await follow(recordingId, noteSent);
        await handOver(shipment, unsent);
        await follow(recordingId, noteSent);
      } catch (error) {
        console.warn('The queue has to send this upload itself', error);
      }
      owed.delete(recordingId);
      await native.drop(recordingId);
    },
    async cancel(recordingId) {
      owed.get(recordingId)?.clear();
      await native.drop(recordingId);
    },
  };
}
