import { recordings } from '../core/collections';
import type { Server } from '../core/server';
import { STUCK_AFTER_MS } from '../uploads/job';
import { failEdit, findQueuedEdit, whileQueued } from './queued-edit';

/** Fails each edit whose task died without a word, or whose master never came. */
export async function sweepEdits({ db }: Server, now = Date.now()): Promise<void> {
  const waiting = await recordings(db).where('editState', '==', 'queued').select().get();
  for (const { id } of waiting.docs) {
    const queued = await findQueuedEdit(db, id);
    if (queued && now - queued.edit.createdAt.toMillis() > STUCK_AFTER_MS) {
      await whileQueued(queued, failEdit);
    }
  }
}
