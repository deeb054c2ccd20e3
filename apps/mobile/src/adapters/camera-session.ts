import { AppState, Platform } from 'react-native';
import {
  CommonDynamicRanges,
  CommonResolutions,
  VisionCamera,
  type CameraOrientation,
  type CameraPreviewOutput,
  type CameraSession,
  type CameraVideoOutput,
  type ListenerSubscription,
} from 'react-native-vision-camera';
import type { CameraPreviewProps, CameraRecording, CameraRequest, Rotation } from '../ports/camera';

/** Two hours of this fit in the largest file. */
const BITS_PER_SECOND = 4_000_000;

// vision-camera calls a phone that is turned clockwise `right` on iOS and `left` on Android.
const ROTATIONS: Record<CameraOrientation, Rotation> =
  Platform.OS === 'ios'
    ? { up: 0, right: 90, down: 180, left: 270 }
    : { up: 0, left: 90, down: 180, right: 270 };

/** One camera, open with or without the microphone. */
export class OpenCamera {
  private readonly video: CameraVideoOutput;
  private session: CameraSession | null = null;
  private subscriptions: ListenerSubscription[] = [];
  private orientation: CameraOrientation = 'up';
  private take: (Pick<CameraRequest, 'onRotate'> & Pick<CameraRecording, 'stop'>) | null = null;

  constructor(private readonly props: CameraPreviewProps) {
    // The persistent recorder could flip cameras mid-take, but on iOS it loses its file in a crash.
    this.video = VisionCamera.createVideoOutput({
      targetResolution: CommonResolutions.FHD_16_9,
      targetBitRate: BITS_PER_SECOND,
      enableAudio: props.withMicrophone,
    });
  }

  async open(preview: CameraPreviewOutput): Promise<void> {
    const { facing, onStatus } = this.props;
    const session = await VisionCamera.createCameraSession(false);
    this.session = session;
    this.subscriptions = [
      session.addOnStartedListener(() => onStatus('ready')),
      session.addOnInterruptionEndedListener(() => onStatus('ready')),
      session.addOnInterruptionStartedListener(() => this.lose()),
      session.addOnErrorListener(() => this.lose()),
      // Android mutes an app that has left the screen, and takes its camera only later.
      AppState.addEventListener('change', (state) => {
        if (state === 'background') this.take?.stop();
      }),
    ];
    await session.configure([
      {
        input: facing,
        // People expect a mirror while they record, and viewers expect to read what is held up.
        outputs: [
          { output: preview, mirrorMode: 'auto' },
          { output: this.video, mirrorMode: 'off' },
        ],
        constraints: [
          { resolutionBias: this.video },
          { fps: 30 },
          { videoDynamicRange: CommonDynamicRanges.ANY_SDR },
        ],
      },
    ]);
    await session.start();
    // Android announces no start when the same camera was still open.
    if (session.isRunning) onStatus('ready');
  }

  async close(): Promise<void> {
    this.take?.stop();
    this.subscriptions.forEach((subscription) => subscription.remove());
    await this.session?.stop();
    await this.session?.configure([]);
  }

  turnTo(orientation: CameraOrientation): void {
    this.orientation = orientation;
    this.take?.onRotate(ROTATIONS[orientation]);
  }

  async record({ filePath, onRotate, onEnd }: CameraRequest): Promise<CameraRecording> {
    const { orientation } = this;
    this.video.outputOrientation = orientation;
    await this.video.setOutputSettings({ codec: 'h264' });
    const recorder = await this.video.createRecorder({ filePath });

    // An error leaves what was written, so it ends a take like anything else.
    const end = (): void => {
      this.take = null;
      onEnd();
    };
    await recorder.startRecording(end, end);
    // Stopping rejects only when the recording has ended already.
    const stop = (): void => void recorder.stopRecording().catch(() => undefined);
    this.take = { onRotate, stop };

    return {
      rotation: ROTATIONS[orientation],
      writtenBytes: () => recorder.recordedFileSize,
      pause: () => recorder.pauseRecording(),
      resume: () => recorder.resumeRecording(),
      stop,
    };
  }

  private lose(): void {
    this.take?.stop();
    this.props.onStatus('unavailable');
  }
}
