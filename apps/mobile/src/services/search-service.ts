import type { LibraryContext, SearchHit } from '@showfinch/contracts';
import type { Backend } from './backend';
import { call } from './call';

export async function searchRecordings(
  backend: Backend,
  { orgId, spaceId }: LibraryContext,
  query: string,
): Promise<SearchHit[]> {
  const { hits } = await call(backend, 'searchRecordings', { orgId, spaceId, query });
  return hits;
}
