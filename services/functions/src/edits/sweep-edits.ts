import { recordings } from '../core/collections';
import type { Server } from '../core/server';
import { isMasterComing, STUCK_AFTER_MS } from '../uploads/job';
import { failEdit, findQueuedEdit, whileQueued } from './queued-edit';

/** Fails each edit whose task died without a word, or whose master will never come. */
export async function sweepEdits({ db }: Server, now = Date.now()): Promise<void> {
  const waiting = await recordings(db).where('editState', '==', 'queued').select().get();
  for (const { id } of waiting.docs) {
    if (await isMasterComing(db, id)) continue;
    const queued = await findQueuedEdit(db, id);
    // Saving the edit sets `updatedAt`, and so does the master that it may have waited for.
    if (queued && now - queued.recording.updatedAt.toMillis() > STUCK_AFTER_MS) {
      await whileQueued(queued, failEdit);
    }
  }
}
