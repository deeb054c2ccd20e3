import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifications } from '../notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    getInitialNotification: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getDisplayedNotifications: jest.fn(),
    cancelDisplayedNotification: jest.fn(),
  },
}));

const INBOX_NOTIFICATION = { id: 'item', data: { inboxItemId: 'item' } };
const UPLOAD_NOTIFICATION = { id: 'upload-progress' };

function notificationsOn(os) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', os);
  return createNotifications();
}

function sendBackgroundEvent(type, notification) {
  const [handler] = notifee.onBackgroundEvent.mock.lastCall;
  return handler({ type, detail: { notification } });
}

test.each([
  ['android', 'a &lt;b> &amp; c'],
  ['ios', 'a <b> & c'],
])('markup in a comment stays text on %s', async (os, body) => {
  await notificationsOn(os).show({ itemId: 'item', title: 'Sam commented', body: 'a <b> & c' });

  expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ body }));
});

test('a tap that comes before the screens are up is told once they are', async () => {
  const notifications = notificationsOn('ios');
  const listener = jest.fn();
  await sendBackgroundEvent(EventType.PRESS, INBOX_NOTIFICATION);

  notifications.watchTaps(listener);

  expect(listener.mock.calls).toEqual([['item']]);
});

test('the tap that launched the app on Android is told', async () => {
  const notifications = notificationsOn('android');
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: INBOX_NOTIFICATION });

  expect(await new Promise((resolve) => notifications.watchTaps(resolve))).toBe('item');
});

test.each([
  ['a notification that is swiped away', EventType.DISMISSED, INBOX_NOTIFICATION],
  ["a tap on an upload's progress", EventType.PRESS, UPLOAD_NOTIFICATION],
])('%s opens nothing', async (_, type, notification) => {
  const listener = jest.fn();
  notificationsOn('ios').watchTaps(listener);

  await sendBackgroundEvent(type, notification);

  expect(listener).not.toHaveBeenCalled();
});

test("dismissing the inbox's notifications leaves an upload's progress", async () => {
  const notifications = notificationsOn('android');
  const shown = [{ notification: INBOX_NOTIFICATION }, { notification: UPLOAD_NOTIFICATION }];
  notifee.getDisplayedNotifications.mockResolvedValueOnce(shown);

  await notifications.dismissAll();

  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['item']]);
});
