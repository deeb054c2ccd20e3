import type { Recording, SharingChange } from '@showfinch/contracts';
import { useAction, type Action } from '../../hooks/use-action';
import { setSharing } from '../../services/recordings-service';

export function useSharingChange({ id }: Recording): Action<SharingChange> {
  return useAction((backend, change: SharingChange) => setSharing(backend, id, change));
}
