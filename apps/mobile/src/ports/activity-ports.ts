import type { Notifications } from './notifications';
import type { PushGateway } from './push-gateway';

export interface ActivityPorts {
  notifications: Notifications;
  push: PushGateway;
}
