import type { Folder, LibraryContext } from '@showfinch/contracts';
import { useMemo } from 'react';
import { liveFolders } from '../services/folders-service';
import { useLive, type LiveResult } from './use-live';
import { useUser } from './use-session';

/** The folders of a space or of My Caps, by name. */
export function useFolders(context: LibraryContext): LiveResult<Folder[]> {
  const { id: uid } = useUser();
  const folders = useLive({
    key: ['space', context.spaceId, 'folders'],
    live: (backend) => liveFolders(backend, uid, context),
    keepOffline: true,
  });
  const data = useMemo(
    () => folders.data && [...folders.data].sort((a, b) => a.name.localeCompare(b.name)),
    [folders.data],
  );
  return { ...folders, data };
}
