import type { InboxItem } from '@showfinch/contracts';
import type { PushGateway } from '../ports/push-gateway';
import type { Backend } from '../services/backend';
import { liveInbox } from '../services/inbox-service';

/** After a long time offline, only this many of the missed items are announced. */
const NEWEST_WATCHED = 5;

/** With no push vendor, a message is an item that reaches the inbox while the app runs. */
export function createPushGateway(backend: Backend): PushGateway {
  const handlers = new Set<(item: InboxItem) => void>();
  return {
    register(token) {
      let known: InboxItem[] | undefined;
      return liveInbox(
        backend,
        token,
        NEWEST_WATCHED,
      )(
        (items) => {
          const arrivals = known ? arrivedSince(known, items) : [];
          known = items;
          arrivals.reverse().forEach((item) => handlers.forEach((handler) => handler(item)));
        },
        // The listener tries again by itself, and the Inbox keeps whatever was missed.
        () => undefined,
      );
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

function arrivedSince(known: InboxItem[], items: InboxItem[]): InboxItem[] {
  // An older item comes into view when a newer one is withdrawn, and that is no arrival.
  const horizon = known[NEWEST_WATCHED - 1]?.createdAt ?? 0;
  const isKnown = (item: InboxItem): boolean =>
    known.some(({ id, createdAt }) => id === item.id && createdAt === item.createdAt);
  return items.filter((item) => !item.read && item.createdAt > horizon && !isKnown(item));
}
