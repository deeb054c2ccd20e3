import { setImmediate as settle } from 'node:timers/promises';
import { aBackgroundSession } from './background-session';
import { anAppState } from './native-events';

const SHIPMENT = {
  recordingId: 'import',
  completion: { uploadId: 'secret', parts: [{ number: 1, bytes: 1000 }] },
  unsentParts: [1],
};

async function anIPhoneLeftWith({ totalBytes }) {
  const phone = { appState: anAppState(), session: aBackgroundSession(), scheduled: null };
  jest.resetModules();
  jest.doMock('react-native', () => ({
    AppRegistry: { registerHeadlessTask() {} },
    AppState: phone.appState,
    Platform: { OS: 'ios' },
  }));
  jest.doMock('@notifee/react-native', () => ({
    TriggerType: {},
    requestPermission: async () => {},
    createTriggerNotification: async ({ body }) => (phone.scheduled = body),
    cancelNotification: async () => (phone.scheduled = null),
  }));
  jest.doMock('../../../specs/NativeCourier', () => phone.session);
  jest.doMock('../../../specs/NativeKeepAlive', () => ({ keepRunning() {} }));
  jest.spyOn(global, 'fetch').mockResolvedValue(Response.json({ result: { urls: ['url-1'] } }));
  const { createBackgroundTransfer } = await import('../background-transfer');
  const transfer = createBackgroundTransfer('https://functions.invalid');

  phone.appState.become('background');
  transfer.report({ uploadCount: 1, sentBytes: 0, totalBytes: 0 });
  await settle();
  transfer.report({ uploadCount: 1, sentBytes: 0, totalBytes });
  await settle();
  return Object.assign(phone, transfer);
}

afterEach(() => jest.restoreAllMocks());

test('an upload that still needs the app off screen has a reminder waiting', async () => {
  const phone = await anIPhoneLeftWith({ totalBytes: 1000 });

  expect(phone.scheduled).toBe('Open Showfinch to finish it.');
});

test('a live screen take, which the extension sends, has no reminder', async () => {
  const phone = await anIPhoneLeftWith({ totalBytes: 0 });

  expect(phone.scheduled).toBeNull();
});

test('the reminder is withdrawn when the system takes the upload over', async () => {
  const phone = await anIPhoneLeftWith({ totalBytes: 1000 });

  void phone.courier.carry(SHIPMENT, () => {});
  await phone.session.nextOrder();

  expect(phone.scheduled).toBeNull();
});

test('the reminder is back when the system gives up', async () => {
  const phone = await anIPhoneLeftWith({ totalBytes: 1000 });
  void phone.courier.carry(SHIPMENT, () => {});
  await phone.session.nextOrder();

  phone.session.fail(1);
  await settle();

  expect(phone.scheduled).not.toBeNull();
});

test('the reminder is withdrawn when the app is opened', async () => {
  const phone = await anIPhoneLeftWith({ totalBytes: 1000 });

  phone.appState.become('active');
  await settle();

  expect(phone.scheduled).toBeNull();
});
