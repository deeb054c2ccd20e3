import { useLive } from '../../hooks/use-live';
import { useUser } from '../../hooks/use-session';
import { liveUnread } from '../../services/inbox-service';

export function useUnreadCount(): number {
  const { id: uid } = useUser();
  const unread = useLive({ key: ['unread', uid], live: (backend) => liveUnread(backend, uid) });
  return unread.data?.length ?? 0;
}
