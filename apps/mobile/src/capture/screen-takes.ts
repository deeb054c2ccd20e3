import type { ScreenTake } from '../ports/screen-recorder';
import type { Unsubscribe } from '../ports/unsubscribe';
import type { UploadQueue } from '../uploads/upload-queue';
import type { StopReason, Writer } from './live-take';
import type { RecorderPorts } from './recorder-ports';

interface ScreenTakeEvents {
  /** The queue has not seen this take: it has just begun, perhaps from Control Center. */
  onNew(take: ScreenTake): void;
  onLive(take: ScreenTake, writer: Writer): void;
  onEnded(id: string, reason: StopReason | null): void;
}

/** Keeps one account's queue in step with the screen recorder, which may outlive the app. */
export function followScreenTakes(
  { screenRecorder, files }: RecorderPorts,
  queue: UploadQueue,
  events: ScreenTakeEvents,
): Unsubscribe {
  const endings = new Map<string, ScreenTake['ending']>();
  const awaitingUpload = new Set<string>();

  function follow(take: ScreenTake): void {
    const { recordingId: id, ending } = take;
    if (queue.belongsToAnotherAccount(id) || endings.get(id) === ending) return;
    if (!endings.has(id) && !queue.has(id)) events.onNew(take);
    endings.set(id, ending);
    if (ending === null) begin(take);
    else void finish(take, ending === 'stopped' ? null : ending);
  }

  function begin(take: ScreenTake): void {
    const stop = (): void => screenRecorder.stop();
    if (screenRecorder.sendsOwnParts) {
      awaitingUpload.add(take.recordingId);
      handOverUploads();
      events.onLive(take, { stop });
    } else {
      events.onLive(take, { stop, writtenBytes: () => files.size(take.filePath) });
    }
  }

  async function finish(take: ScreenTake, reason: StopReason | null): Promise<void> {
    const id = take.recordingId;
    awaitingUpload.delete(id);
    queue.setTurns(id, take.turns);
    queue.finish(id, take.sentParts);
    events.onEnded(id, reason);
    if (await queue.saved()) await screenRecorder.forget(id);
  }

  function handOverUploads(): void {
    for (const id of awaitingUpload) {
      const uploadId = queue.uploadIdOf(id);
      if (!uploadId) continue;
      awaitingUpload.delete(id);
      void screenRecorder.sendTo(id, uploadId);
    }
  }

  /** A take that the recorder no longer lists died with the app. */
  function recoverUnlisted(): void {
    for (const { id, kind, status } of queue.takes()) {
      if (kind !== 'screen' || status !== 'recording' || endings.has(id)) continue;
      queue.finish(id);
      events.onEnded(id, 'recovered');
    }
  }

  const stopWatchingQueue = queue.watch(handOverUploads);
  const stopWatchingRecorder = screenRecorder.watch((takes) => {
    takes.forEach(follow);
    recoverUnlisted();
  });
  return () => {
    stopWatchingQueue();
    stopWatchingRecorder();
  };
}
