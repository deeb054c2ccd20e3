import type { Backend } from './backend';
import { call } from './call';

export function deleteAccount(backend: Backend): Promise<void> {
  return call(backend, 'deleteAccount', null);
}
