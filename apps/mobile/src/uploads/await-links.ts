import type { UploadQueue } from './upload-queue';

/** The links of these takes, in their order, without any that an outage or a failure delays. */
export function awaitLinks(queue: UploadQueue, ids: string[]): Promise<string[]> {
  return new Promise((resolve) => {
    const stopWatching = queue.watch(look);
    look();

    function look(): void {
      const queued = queue.takes();
      const takes = ids.flatMap((id) => queued.find((take) => take.id === id) ?? []);
      if (takes.some((take) => !take.shareUrl && !take.isWaiting)) return;
      stopWatching();
      resolve(takes.flatMap((take) => take.shareUrl ?? []));
    }
  });
}
