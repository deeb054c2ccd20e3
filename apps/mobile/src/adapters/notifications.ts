import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { Notifications } from '../ports/notifications';

/** Create it as the app's code loads: notifee's one background handler must be there first. */
export function createNotifications(): Notifications {
  let tapListener: ((itemId: string) => void) | undefined;
  let earlyTap: string | undefined;

  function handleTap(notification?: Notification): void {
    const itemId = itemIdOf(notification);
    if (!itemId) return;
    if (tapListener) tapListener(itemId);
    else earlyTap = itemId;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async askPermission() {
      await notifee.requestPermission();
    },

    async show({ itemId, title, body }) {
      const channelId = await notifee.createChannel({ id: 'inbox', name: i18n.t('inbox.title') });
      await notifee.displayNotification({
        id: itemId,
        title: asText(title),
        body: asText(body),
        data: { inboxItemId: itemId },
        android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      });
    },

    async dismissAll() {
      const shown = await notifee.getDisplayedNotifications();
      const ids = shown.flatMap(({ notification }) => itemIdOf(notification) ?? []);
      await Promise.all(ids.map((id) => notifee.cancelDisplayedNotification(id)));
    },

    watchTaps(listener) {
      tapListener = listener;
      if (earlyTap) listener(earlyTap);
      earlyTap = undefined;
      // iOS reports the launching tap as an event. Android keeps it with the activity.
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then((launch) => handleTap(launch?.notification));
      }
      return () => (tapListener = undefined);
    },
  };
}

/** The upload's progress is a notification too, and has no item. */
function itemIdOf(notification?: Notification): string | undefined {
  const itemId = notification?.data?.inboxItemId;
  return typeof itemId === 'string' ? itemId : undefined;
}

/** On Android, notifee reads a title and a body as HTML. */
function asText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}
