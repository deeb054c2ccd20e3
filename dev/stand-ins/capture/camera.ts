import type {
  CameraPreviewProps,
  CameraRecording,
  CameraRequest,
  PermissionName,
  Permissions,
  PermissionStates,
  Rotation,
} from '@showfinch/mobile/src/ports/camera';
import type { Unsubscribe } from '@showfinch/mobile/src/ports/unsubscribe';
import { FileWriter, type Studio } from './file-writer';

/** The camera without its picture, which `cameraPreviewOf` draws. */
export class FakeCamera {
  canPause = true;
  isAvailable = true;
  /** Null while no preview is mounted. */
  opened: CameraPreviewProps | null = null;
  private rotation: Rotation = 0;
  private take: (CameraRequest & { writer: FileWriter }) | null = null;

  constructor(private readonly studio: Studio) {}

  /** Opens the camera, as mounting its preview does. Closing it ends a take. */
  open(props: CameraPreviewProps): Unsubscribe {
    this.opened = props;
    props.onStatus(this.isAvailable ? 'ready' : 'unavailable');
    return () => {
      this.opened = null;
      this.interrupt();
    };
  }

  async record(request: CameraRequest): Promise<CameraRecording> {
    if (!this.opened || !this.isAvailable) throw new Error('The camera is not open');
    const shot = { kind: 'camera', withSound: this.opened.withMicrophone } as const;
    const footage = await this.studio.footageOf(shot);
    const job = { path: request.filePath, footage, patchesHeader: true };
    const writer = new FileWriter(this.studio, job, (hasRoom) => {
      if (!hasRoom) this.interrupt();
    });
    this.take = { ...request, writer };
    return {
      rotation: this.rotation,
      writtenBytes: () => writer.writtenBytes,
      pause: async () => writer.stopwatch.halt(),
      resume: async () => writer.stopwatch.run(),
      stop: () => this.interrupt(),
    };
  }

  turnTo(rotation: Rotation): void {
    this.rotation = rotation;
    this.take?.onRotate(rotation);
  }

  /** Closes the take's file, as the system does when a call comes in. */
  interrupt(): void {
    const { take } = this;
    this.take = null;
    take?.writer.close();
    take?.onEnd();
  }

  /** Leaves the take's file as it is, as the death of the app does. */
  crash(): void {
    this.take?.writer.stopwatch.halt();
    this.take = null;
  }
}

export class FakePermissions implements Permissions {
  /** What the user answers when asked. */
  answer: 'granted' | 'denied' = 'granted';
  private states: PermissionStates = { camera: 'unasked', microphone: 'unasked' };
  private readonly listeners = new Set<(states: PermissionStates) => void>();

  watch(listener: (states: PermissionStates) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.states);
    return () => this.listeners.delete(listener);
  }

  async request(name: PermissionName): Promise<void> {
    if (this.states[name] === 'unasked') this.set({ [name]: this.answer });
  }

  /** Changes a permission in the system's settings. */
  set(change: Partial<PermissionStates>): void {
    this.states = { ...this.states, ...change };
    this.listeners.forEach((listener) => listener(this.states));
  }
}
