import { useEffect } from 'react';
import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-session';
import { describeItem } from './describe-item';
import { useOpenItem } from './use-open-item';

/** Shows each arriving item as a notification, and opens the one that is tapped. */
export function useInboxNotifications(): void {
  const { ports, session } = useRuntime();
  const { notifications, push } = ports;
  const { id: uid } = useUser();
  const openItem = useOpenItem();

  useEffect(() => notifications.watchTaps(openItem), [notifications, openItem]);

  useEffect(() => {
    const stopShowing = push.onMessage((item) => {
      const { headline, subject, quote } = describeItem(item);
      void notifications.show({ itemId: item.id, title: headline, body: quote ?? subject });
    });
    const unregister = push.register(uid);
    return () => {
      unregister();
      stopShowing();
      const hasSignedOut = session.getState().user?.id !== uid;
      if (hasSignedOut) void notifications.dismissAll();
    };
  }, [notifications, push, session, uid]);
}
