import type { Unsubscribe } from './unsubscribe';

export interface InboxNotification {
  itemId: string;
  title: string;
  body: string;
}

/** The system's notifications of inbox items. */
export interface Notifications {
  /** The system asks the user at most once or twice, however often this is called. */
  askPermission(): Promise<void>;
  /** Takes the place of an earlier one for the same item. */
  show(notification: InboxNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Tells the listener of the tap that launched the app, if any, and then of each later one. */
  watchTaps(listener: (itemId: string) => void): Unsubscribe;
}
