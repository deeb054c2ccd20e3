import type { InboxNotification, Notifications } from '@showfinch/mobile/src/ports/notifications';
import type { Unsubscribe } from '@showfinch/mobile/src/ports/unsubscribe';
import { FakePush } from '../FakePush';

class FakeNotifications implements Notifications {
  readonly shown = new Map<string, InboxNotification>();
  private listener?: (itemId: string) => void;
  private launchingTap?: string;

  async askPermission(): Promise<void> {}

  async show(notification: InboxNotification): Promise<void> {
    this.shown.set(notification.itemId, notification);
  }

  async dismissAll(): Promise<void> {
    this.shown.clear();
  }

  watchTaps(listener: (itemId: string) => void): Unsubscribe {
    this.listener = listener;
    if (this.launchingTap) listener(this.launchingTap);
    this.launchingTap = undefined;
    return () => (this.listener = undefined);
  }

  /** While the app is closed, this is the tap that its next launch hears of. */
  tap(itemId: string): void {
    this.shown.delete(itemId);
    if (this.listener) this.listener(itemId);
    else this.launchingTap = itemId;
  }
}

export interface ActivityStandIns {
  notifications: FakeNotifications;
  push: FakePush;
}

export function createActivityStandIns(): ActivityStandIns {
  return { notifications: new FakeNotifications(), push: new FakePush() };
}
