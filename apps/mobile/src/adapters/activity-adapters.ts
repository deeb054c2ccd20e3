import type { ActivityPorts } from '../ports/activity-ports';
import type { Backend } from '../services/backend';
import { createNotifications } from './notifications';
import { createPushGateway } from './push-gateway';

export function createActivityAdapters(backend: Backend): ActivityPorts {
  return { notifications: createNotifications(), push: createPushGateway(backend) };
}
