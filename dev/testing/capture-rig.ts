import type { RecordingKind } from '@showfinch/contracts';
import { newRecordingId } from '@showfinch/mobile/src/capture/new-take';
import { Recorder, type TakeOptions } from '@showfinch/mobile/src/capture/recorder';
import type { QueuedTake } from '@showfinch/mobile/src/uploads/take';
import { UploadQueue } from '@showfinch/mobile/src/uploads/upload-queue';
import { FakeMediaStore } from '../FakeMediaStore';
import { createCaptureDevices } from '../stand-ins/capture/devices';
import type { Bytes } from '../stand-ins/capture/files';
import { createCoreStandIns } from '../stand-ins/core';
import { testCaptureSetting } from './capture-setting';

export const CONTEXT = { orgId: 'acme', spaceId: 'design' };

const silence = (): unknown => SILENCE;
/** What a dead app gets from any call: a promise that never settles, or an idle way to unsubscribe. */
const SILENCE: unknown = Object.assign(silence, {
  then: silence,
  catch: silence,
  finally: silence,
});

/** The real queue and recorder on a stand-in phone, with no screens and the server in memory. */
export class CaptureRig {
  private readonly core = createCoreStandIns();
  readonly phone = { ...this.core, ...createCaptureDevices(this.core, testCaptureSetting()) };
  readonly store = new FakeMediaStore(this.phone.files);
  queue!: UploadQueue;
  recorder!: Recorder;
  private process = { isAlive: false };

  /** Starts the app afresh. One that was running dies wherever it stood. */
  async launch(uid = 'sam'): Promise<this> {
    this.kill();
    this.process = { isAlive: true };
    const store = this.mortal(this.store);
    const { courier } = this.phone.backgroundTransfer;
    const ports = {
      ...this.phone,
      clock: this.mortal(this.phone.clock),
      files: this.mortal(this.phone.files),
      storage: this.mortal(this.phone.storage),
      screenRecorder: this.mortal(this.phone.screenRecorder),
      liveIndicator: this.mortal(this.phone.liveIndicator),
      courier: courier && this.mortal(courier),
    };
    const queue = new UploadQueue({ ...ports, mediaStore: store, recordings: store });
    this.mortal(this.phone.network).watch((isOnline) => queue.setOnline(isOnline));
    this.queue = queue;
    this.recorder = new Recorder(ports, queue, () => CONTEXT);
    await queue.open(uid);
    this.recorder.open();
    await this.pass();
    return this;
  }

  kill(): void {
    this.process.isAlive = false;
    this.phone.camera.crash();
    this.phone.screenRecorder.crash();
  }

  /** Lets this much time pass, and all that can happen in it. */
  pass(ms = 0): Promise<void> {
    return this.phone.clock.advance(ms);
  }

  take(id: string): QueuedTake | undefined {
    return this.queue.takes().find((take) => take.id === id);
  }

  /** Starts a take through the recorder, and gives its id. */
  async record(options: Partial<TakeOptions> = {}): Promise<string> {
    const take = { mode: 'camera', facing: 'back', withMicrophone: true, ...options } as const;
    this.phone.camera.open({ ...take, onStatus: () => undefined });
    await this.recorder.start(take);
    await this.pass();
    return this.recorder.store.getState().live?.id ?? '';
  }

  async stop(): Promise<void> {
    this.recorder.stop();
    await this.pass();
  }

  /** Queues a file without the recorder. Its path is its id. */
  async add(kind: RecordingKind, content: Bytes | string = ''): Promise<string> {
    const id = newRecordingId();
    this.write(id, content);
    const createdAt = this.phone.clock.now();
    this.queue.add({ id, kind, filePath: id, title: 'Demo', createdAt, ...CONTEXT });
    await this.pass();
    return id;
  }

  /** Has the file of `add` grow to this content, and cuts it there. */
  async cut(id: string, content: Bytes | string): Promise<void> {
    this.write(id, content);
    this.queue.cut(id, content.length);
    await this.pass();
  }

  /** Closes the file of `add` with this content. */
  async finish(id: string, content: Bytes | string): Promise<void> {
    this.write(id, content);
    this.queue.finish(id);
    await this.pass();
  }

  private write(id: string, content: Bytes | string): void {
    this.phone.files.write(id, typeof content === 'string' ? Buffer.from(content) : content);
  }

  /** A port as one run of the app sees it: after its death nothing is done, and nothing is heard. */
  private mortal<Port extends object>(port: Port): Port {
    const { process } = this;
    const whileAlive = (value: unknown): unknown =>
      typeof value === 'function'
        ? (...args: unknown[]) => (process.isAlive ? value(...args) : undefined)
        : value;
    return new Proxy(port, {
      get(target, name) {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        return (...args: unknown[]) =>
          process.isAlive ? member.apply(target, args.map(whileAlive)) : SILENCE;
      },
    });
  }
}
