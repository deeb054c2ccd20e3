import { AppState } from 'react-native';
import { OpenCamera } from '../camera-session';

const mockRecorder = { startRecording: jest.fn(), stopRecording: jest.fn(async () => undefined) };
const mockSession = {
  addOnStartedListener: jest.fn(),
  addOnErrorListener: jest.fn(),
  addOnInterruptionStartedListener: jest.fn(),
  addOnInterruptionEndedListener: jest.fn(),
  configure: jest.fn(),
  start: jest.fn(),
};
const mockVideo = {
  outputOrientation: 'up',
  setOutputSettings: jest.fn(),
  createRecorder: async () => mockRecorder,
};

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  AppState: { addEventListener: jest.fn() },
}));
jest.mock('react-native-vision-camera', () => ({
  CommonDynamicRanges: {},
  CommonResolutions: {},
  VisionCamera: {
    createCameraSession: async () => mockSession,
    createVideoOutput: () => mockVideo,
  },
}));

async function aRecordingCamera() {
  jest.clearAllMocks();
  const camera = new OpenCamera({ facing: 'back', withMicrophone: true, onStatus: jest.fn() });
  const request = { filePath: '/take.mov', onRotate: jest.fn(), onEnd: jest.fn() };
  await camera.open({} as never);
  await camera.record(request);
  return { camera, request };
}

test('an interruption closes the file', async () => {
  await aRecordingCamera();
  const [onInterruption] = mockSession.addOnInterruptionStartedListener.mock.lastCall;
  onInterruption();
  expect(mockRecorder.stopRecording).toHaveBeenCalled();
});

test('leaving the app closes the file', async () => {
  await aRecordingCamera();
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');
  expect(mockRecorder.stopRecording).toHaveBeenCalled();
});

test("a recorder's error ends the take like a Stop", async () => {
  const { request } = await aRecordingCamera();
  const [, onError] = mockRecorder.startRecording.mock.lastCall;
  onError(new Error('ERROR_INSUFFICIENT_STORAGE'));
  expect(request.onEnd).toHaveBeenCalledTimes(1);
});

test("a turn is reported, and leaves the file's orientation as it was at Start", async () => {
  const { camera, request } = await aRecordingCamera();
  camera.turnTo('left');
  expect(request.onRotate).toHaveBeenCalledWith(90);
  expect(mockVideo.outputOrientation).toBe('up');
});
