import type { InboxItem } from '@showfinch/contracts';
import type { Unsubscribe } from './unsubscribe';

export interface PushGateway {
  /** Starts receiving what is addressed to the token, which is the user's id. */
  register(token: string): Unsubscribe;
  onMessage(handler: (item: InboxItem) => void): Unsubscribe;
}
