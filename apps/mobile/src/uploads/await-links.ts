import type { Clock } from '../ports/clock';
import type { QueuedTake } from './take';
import type { UploadQueue } from './upload-queue';

/** A cold function answers within this. A phone that only seems online would wait over a minute. */
const PATIENCE_MS = 10_000;

/** The links of these takes, in their order, without any that an outage or a failure delays. */
export function awaitLinks(queue: UploadQueue, clock: Clock, ids: string[]): Promise<string[]> {
  const takes = (): QueuedTake[] => {
    const queued = queue.takes();
    return ids.flatMap((id) => queued.find((take) => take.id === id) ?? []);
  };

  return new Promise((resolve) => {
    const stops = [queue.watch(look), clock.after(PATIENCE_MS, finish)];
    look();

    function look(): void {
      if (takes().every((take) => take.shareUrl || take.isWaiting)) finish();
    }

    function finish(): void {
      stops.forEach((stop) => stop());
      resolve(takes().flatMap((take) => take.shareUrl ?? []));
    }
  });
}
