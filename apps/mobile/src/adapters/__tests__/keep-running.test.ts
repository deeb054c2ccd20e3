import { anAppState } from './native-events';

async function anOpenPicker(OS) {
  const phone = { appState: anAppState(), isKeptRunning: false };
  jest.useFakeTimers().resetModules();
  jest.doMock('react-native', () => ({
    AppRegistry: { registerHeadlessTask() {} },
    AppState: phone.appState,
    Platform: { OS },
  }));
  jest.doMock('../../../specs/NativeKeepAlive', () => ({
    keepRunning: (isOn) => (phone.isKeptRunning = isOn),
  }));
  const { keepRunningFor, keepRunningWhile } = await import('../keep-running');
  let answer;
  const picking = keepRunningWhile(() => new Promise((resolve) => (answer = resolve)));

  return Object.assign(phone, {
    keepRunningFor,
    async handOver(files) {
      answer(files);
      await picking;
    },
  });
}

test('an iPhone keeps running while its picker copies', async () => {
  const phone = await anOpenPicker('ios');

  phone.appState.become('background');

  expect(phone.isKeptRunning).toBe(true);
});

test('Android starts no service while the user is still choosing', async () => {
  const phone = await anOpenPicker('android');

  phone.appState.become('background');

  expect(phone.isKeptRunning).toBe(false);
});

test('Android starts its service on the return from the picker, before the copy is done', async () => {
  const phone = await anOpenPicker('android');
  phone.appState.become('background');

  phone.appState.become('active');

  expect(phone.isKeptRunning).toBe(true);
});

test('the app keeps running between the picker and the queue', async () => {
  const phone = await anOpenPicker('ios');

  await phone.handOver([{ name: 'demo.mov' }]);

  expect(phone.isKeptRunning).toBe(true);
});

test('a file that never reaches the queue lets the app rest', async () => {
  const phone = await anOpenPicker('ios');

  await phone.handOver([{ name: 'too-large.mov' }]);
  jest.runAllTimers();

  expect(phone.isKeptRunning).toBe(false);
});

test('a cancelled picker lets the app rest at once', async () => {
  const phone = await anOpenPicker('ios');

  await phone.handOver([]);

  expect(phone.isKeptRunning).toBe(false);
});

test('a cancelled picker leaves an earlier upload running', async () => {
  const phone = await anOpenPicker('ios');
  phone.keepRunningFor(Symbol('queue'), true);

  await phone.handOver([]);

  expect(phone.isKeptRunning).toBe(true);
});
