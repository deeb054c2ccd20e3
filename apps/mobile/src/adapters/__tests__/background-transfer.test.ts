import { anAppState } from './native-events';

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const sent = (sentBytes) => ({ uploadCount: 2, sentBytes, totalBytes: 1000 });

async function anAndroidPhone() {
  const phone = { appState: anAppState(), isServiceRunning: false, shown: null, updateCount: 0 };
  jest.useFakeTimers().resetModules();
  jest.doMock('react-native', () => ({
    AppRegistry: { registerHeadlessTask: (_name, provide) => (phone.startTask = provide()) },
    AppState: phone.appState,
    Platform: { OS: 'android' },
  }));
  jest.doMock('@notifee/react-native', () => ({
    AndroidImportance: {},
    createChannel: async ({ id }) => id,
    cancelNotification: async () => (phone.shown = null),
    async displayNotification(notification) {
      phone.shown = notification;
      phone.updateCount += 1;
    },
  }));
  jest.doMock('../../../specs/NativeCourier', () => null);
  jest.doMock('../../../specs/NativeKeepAlive', () => ({
    keepRunning: (isOn) => (phone.isServiceRunning = isOn),
  }));
  const { createBackgroundTransfer } = await import('../background-transfer');
  return Object.assign(phone, createBackgroundTransfer('https://functions.invalid'));
}

test('the notification says how many recordings are on their way, and how far', async () => {
  const phone = await anAndroidPhone();

  phone.report(sent(425));
  await pass(0);

  expect(phone.shown).toMatchObject({ title: 'Uploading 2 recordings', body: '42% sent' });
});

test('a take with no bytes yet shows an empty bar', async () => {
  const phone = await anAndroidPhone();

  phone.report({ uploadCount: 1, sentBytes: 0, totalBytes: 0 });
  await pass(0);

  expect(phone.shown.android.progress).toEqual({ max: 100, current: 0 });
});

test('the notification changes once a second however often it is told', async () => {
  const phone = await anAndroidPhone();

  for (let step = 0; step < 30; step++) {
    phone.report(sent(step));
    await pass(0.1);
  }

  expect(phone.updateCount).toBe(3);
});

test('a queue that empties right after an update leaves no service or notification', async () => {
  const phone = await anAndroidPhone();
  phone.report(sent(999));
  await Promise.resolve();

  phone.report(null);
  await pass(0);

  expect(phone).toMatchObject({ isServiceRunning: false, shown: null });
});

test('work that follows an empty queue starts the service without delay', async () => {
  const phone = await anAndroidPhone();
  phone.report(sent(999));
  phone.report(null);

  phone.report(sent(0));

  expect(phone.isServiceRunning).toBe(true);
});

test('the headless task lasts until the queue is empty', async () => {
  const phone = await anAndroidPhone();
  phone.report(sent(0));
  const startedAt = Date.now();
  const lasted = phone.startTask().then(() => Date.now() - startedAt);

  await pass(600);
  phone.report(null);

  expect(await lasted).toBe(600_000);
});

test('a service that the system ended is started again when the app is opened', async () => {
  const phone = await anAndroidPhone();
  phone.report(sent(500));
  phone.isServiceRunning = false;

  phone.appState.become('active');

  expect(phone.isServiceRunning).toBe(true);
});
