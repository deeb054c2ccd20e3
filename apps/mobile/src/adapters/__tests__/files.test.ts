import BlobUtil from 'react-native-blob-util';
import { createFiles } from '../files';

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  TurboModuleRegistry: { get: () => null },
}));
jest.mock('react-native-background-timer', () => ({
  setTimeout: (callback: () => void, ms: number) => setTimeout(callback, ms),
  clearTimeout: (timer: number) => clearTimeout(timer),
}));
jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  wrap: (path: string) => path,
  fs: {
    dirs: { DocumentDir: '/documents' },
    exists: async () => true,
    slice: async () => undefined,
    stat: async () => ({ size: 3 }),
  },
}));
jest.useFakeTimers();

function aTransfer() {
  const line = { answer: (_status: number) => {}, move: (_sentBytes: number) => {} };
  let cancel = () => {};
  const response = new Promise((resolve, reject) => {
    line.answer = (status) => resolve({ info: () => ({ status }) });
    cancel = () => reject(new Error('canceled'));
  });
  function uploadProgress(listener: typeof line.move) {
    line.move = listener;
    return response;
  }
  jest.mocked(BlobUtil.fetch).mockReturnValue({ cancel, uploadProgress } as never);
  return { line, sent: createFiles().put('part', 'https://store.example.test/1', () => undefined) };
}

test('a part that the store refuses has failed', async () => {
  const { line, sent } = aTransfer();
  line.answer(403);
  await expect(sent).rejects.toThrow('403');
});

test('a transfer that stands still for a minute is given up', async () => {
  const { sent } = aTransfer();
  jest.advanceTimersByTime(60_000);
  await expect(sent).rejects.toThrow('canceled');
});

test('a slow transfer goes on for as long as it moves', async () => {
  const { line, sent } = aTransfer();
  for (let minute = 1; minute <= 10; minute++) {
    line.move(minute);
    jest.advanceTimersByTime(60_000);
  }
  line.answer(200);
  await expect(sent).resolves.toBeUndefined();
});

test('a range that was copied only in part has failed', async () => {
  const copied = createFiles().copyRange('take', 'part', { offset: 0, bytes: 8 });
  await expect(copied).rejects.toThrow('not copied whole');
});
