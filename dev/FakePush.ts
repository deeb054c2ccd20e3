import type { InboxItem } from '@showfinch/contracts';
import type { PushGateway } from '@showfinch/mobile/src/ports/push-gateway';
import type { Unsubscribe } from '@showfinch/mobile/src/ports/unsubscribe';

export class FakePush implements PushGateway {
  private readonly tokens = new Set<string>();
  private readonly handlers = new Set<(item: InboxItem) => void>();

  register(token: string): Unsubscribe {
    this.tokens.add(token);
    return () => this.tokens.delete(token);
  }

  onMessage(handler: (item: InboxItem) => void): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  /** Delivers a test message, if the phone has registered that token. */
  emit(token: string, item: InboxItem): void {
    if (this.tokens.has(token)) this.handlers.forEach((handler) => handler(item));
  }
}
