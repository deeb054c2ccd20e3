import type { SharingChange } from '@showfinch/contracts';
import type { Backend } from './backend';
import { call } from './call';

export function setSharing(
  backend: Backend,
  recordingId: string,
  change: SharingChange,
): Promise<void> {
  return call(backend, 'setSharing', { recordingId, ...change });
}
