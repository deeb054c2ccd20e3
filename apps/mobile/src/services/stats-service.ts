import type { LibraryContext, Recording, Stats } from '@showfinch/contracts';
import { limit, orderBy, query } from 'firebase/firestore';
import type { Backend } from './backend';
import { call } from './call';
import { liveQuery, type Live } from './live';
import { recordingsIn } from './recordings-service';

export async function countView(
  backend: Backend,
  shareSlug: string,
  password?: string,
): Promise<void> {
  await call(backend, 'countView', password ? { shareSlug, password } : { shareSlug });
}

export function getStats(backend: Backend, context: LibraryContext): Promise<Stats> {
  return call(backend, 'getStats', context);
}

export function getRecordingStats(backend: Backend, recordingId: string): Promise<Stats> {
  return call(backend, 'getRecordingStats', { recordingId });
}

export function liveMostViewed(
  backend: Backend,
  uid: string,
  context: LibraryContext,
  count: number,
): Live<Recording[]> {
  const all = recordingsIn(backend, uid, context);
  return liveQuery(
    query(all, orderBy('viewCount', 'desc'), orderBy('createdAt', 'desc'), limit(count)),
  );
}
