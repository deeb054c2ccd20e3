import type { LibraryContext, Recording } from '@showfinch/contracts';
import type { QueuedTake } from '../../uploads/take';

/** A card of the grid: a recording, a take on this phone, or both while it uploads. */
export type LibraryItem =
  | { id: string; recording: Recording; take?: QueuedTake }
  | { id: string; recording?: undefined; take: QueuedTake };

/** The server's list, led by this phone's takes that it does not hold yet. */
export function libraryItems(
  recordings: readonly Recording[],
  takes: readonly QueuedTake[],
  view: { spaceId: LibraryContext['spaceId']; folderId: string | null },
): LibraryItem[] {
  const unsent = takes.filter((take) => take.status !== 'processing');
  const listed = recordings.map((recording) => ({
    id: recording.id,
    recording,
    take: unsent.find((take) => take.id === recording.id),
  }));
  if (view.folderId) return listed;

  const unlisted = unsent
    .filter((take) => view.spaceId === null || take.spaceId === view.spaceId)
    .filter((take) => !recordings.some((recording) => recording.id === take.id))
    .map((take) => ({ id: take.id, take }));
  return [...unlisted, ...listed];
}
