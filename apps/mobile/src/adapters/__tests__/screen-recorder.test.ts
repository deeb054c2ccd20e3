import { anAppState, anEvent } from './native-events';

let appState;
let change;
let native;
let takes;
let recorder;

function aTake(fields) {
  return { recordingId: 'take', width: 886, height: 1920, isWriting: true, ...fields };
}

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function announce(take) {
  takes = [take];
  change.emit();
  await pass(0);
}

async function start() {
  const onAnswer = jest.fn();
  void recorder.start({ recordingId: 'take', withMicrophone: true }).then(onAnswer);
  await pass(0);
  return onAnswer;
}

async function watchEndings() {
  const told = [];
  recorder.watch((listed) => told.push(...listed.map((take) => take.ending)));
  await pass(0);
  return told;
}

beforeEach(async () => {
  jest.useFakeTimers();
  appState = anAppState();
  change = anEvent();
  takes = [];
  native = {
    configure() {},
    stop() {},
    prompt: async () => true,
    listTakes: async () => takes,
    onChange: change.subscribe,
  };
  jest.resetModules();
  jest.doMock('react-native', () => ({ AppState: appState, Platform: { OS: 'ios' } }));
  jest.doMock('../../../specs/NativeScreenRecorder', () => native);
  recorder = (await import('../screen-recorder')).createScreenRecorder('https://functions.invalid');
});

afterEach(() => jest.clearAllTimers());

describe('starting', () => {
  test('gives the take once it records, with the aspect of its picture', async () => {
    const onAnswer = await start();

    await announce(aTake({ width: 1920, height: 886 }));

    expect(onAnswer.mock.calls).toMatchObject([[{ aspect: 'landscape', ending: null }]]);
  });

  test('gives null at once when the system says that the user declined', async () => {
    native.prompt = async () => false;

    expect(await start()).toHaveBeenCalledWith(null);
  });

  test("waits for as long as the system's sheet is open", async () => {
    const onAnswer = await start();

    appState.become('inactive');
    await pass(600);

    expect(onAnswer).not.toHaveBeenCalled();
  });

  test('waits out a countdown whose sheet was closed early', async () => {
    const onAnswer = await start();
    appState.become('inactive');
    await pass(5);

    appState.become('active');
    await pass(4);
    await announce(aTake());

    expect(onAnswer.mock.calls).toMatchObject([[{ recordingId: 'take' }]]);
  });

  test('gives null when the sheet closes and no take follows', async () => {
    const onAnswer = await start();
    appState.become('inactive');

    appState.become('active');
    await pass(6);

    expect(onAnswer).toHaveBeenCalledWith(null);
  });

  test('does not take an earlier broadcast for its own', async () => {
    takes = [aTake({ recordingId: 'earlier' })];

    expect(await start()).not.toHaveBeenCalled();
  });

  test('is withdrawn by stop', async () => {
    const onAnswer = await start();

    recorder.stop();
    await pass(0);

    expect(onAnswer).toHaveBeenCalledWith(null);
  });
});

describe('watching', () => {
  test('a writer that dies without a word ends its take as interrupted', async () => {
    takes = [aTake()];
    const endings = await watchEndings();

    takes = [aTake({ isWriting: false })];
    await pass(2);

    expect(endings).toEqual([null, 'interrupted']);
  });

  test('a take is kept from the queue while the extension sends its last parts', async () => {
    takes = [aTake({ ending: 'stopped' })];

    expect(await watchEndings()).toEqual([null]);
  });

  test('a take made while the app was suspended is told when the app returns', async () => {
    const endings = await watchEndings();

    takes = [aTake({ isWriting: false, ending: 'diskFull' })];
    appState.become('active');
    await pass(0);

    expect(endings).toEqual(['diskFull']);
  });

  test('a live take that has not changed is told once', async () => {
    takes = [aTake()];
    const endings = await watchEndings();

    await pass(60);

    expect(endings).toEqual([null]);
  });

  test('unsubscribing leaves no timer or listener behind', async () => {
    takes = [aTake()];
    const unsubscribe = recorder.watch(() => {});
    await pass(0);

    unsubscribe();

    expect(jest.getTimerCount() + change.listeners.size + appState.change.listeners.size).toBe(0);
  });
});
