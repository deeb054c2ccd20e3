import { createStore, type StoreApi } from 'zustand/vanilla';
import { Recorder } from '../capture/recorder';
import type { Ports } from '../ports/ports';
import type { Unsubscribe } from '../ports/unsubscribe';
import type { Backend } from '../services/backend';
import { createMediaStore, createRemoteRecordings } from '../services/uploads-service';
import type { QueuedTake } from '../uploads/take';
import { transferProgressOf } from '../uploads/transfer-progress';
import { UploadQueue } from '../uploads/upload-queue';
import { contextOf, type SessionStore } from './session-store';

export interface Capture {
  queue: UploadQueue;
  queuedTakes: StoreApi<{ takes: QueuedTake[] }>;
  recorder: Recorder;
}

/** The queue and the recorder, each working for whoever is signed in. */
export function createCapture(
  backend: Backend,
  ports: Ports,
  session: SessionStore,
): Capture & { stop: Unsubscribe } {
  const { files, clock, storage, backgroundTransfer } = ports;
  const queue = new UploadQueue({
    files,
    clock,
    storage,
    courier: backgroundTransfer.courier,
    mediaStore: createMediaStore(backend, files),
    recordings: createRemoteRecordings(backend),
  });
  const queuedTakes = createStore(() => ({ takes: queue.takes() }));
  const recorder = new Recorder(ports, queue, () => contextOf(session.getState().place));
  let closeRecorder: Unsubscribe | null = null;

  async function open(uid: string): Promise<void> {
    if (await queue.open(uid)) closeRecorder = recorder.open();
  }

  function close(): void {
    closeRecorder?.();
    closeRecorder = null;
    queue.close();
  }

  // A crash leaves its indicator behind. A screen take that is still live shows it again.
  void ports.liveIndicator.hide();

  const stops = [
    ports.network.watch((isOnline) => queue.setOnline(isOnline)),
    queue.watch((takes) => {
      queuedTakes.setState({ takes });
      backgroundTransfer.report(transferProgressOf(takes));
    }),
    session.subscribe(({ user }, previous) => {
      if (user?.id === previous.user?.id) return;
      recorder.stop();
      queue.recallShipments();
      close();
      if (user) void open(user.id);
    }),
    close,
  ];

  return { queue, queuedTakes, recorder, stop: () => stops.forEach((stop) => stop()) };
}
