import { recordings } from '@showfinch/functions/src/core/collections';
import type { Server } from '@showfinch/functions/src/core/server';
import { sweepEdits } from '@showfinch/functions/src/edits/sweep-edits';
import { startInsights } from '@showfinch/functions/src/insights/make-insights';
import { STUCK_AFTER_MS } from '@showfinch/functions/src/uploads/job';
import { sweepUploads } from '@showfinch/functions/src/uploads/sweep-uploads';

/** The emulator's task queues live in memory, so what they held at the last stop is lost. */
export async function resumeLostTasks(server: Server): Promise<void> {
  const onceOverdue = Date.now() + STUCK_AFTER_MS;
  await sweepUploads(server, onceOverdue);
  await sweepEdits(server, onceOverdue);

  const { docs } = await recordings(server.db).where('insightsState', '==', 'pending').get();
  for (const found of docs) {
    await startInsights(server, {
      id: found.id,
      params: {},
      before: undefined,
      after: found.data(),
    });
  }
}
