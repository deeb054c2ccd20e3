import { recordings } from '../core/collections';
import type { TaskAttempt } from '../core/define';
import type { Server } from '../core/server';
import { loadRunningJob, whileRunning, type JobTask, type RunningJob } from '../uploads/job';
import { showFailure } from '../uploads/status';
import { rejectFile } from './job-outcome';
import { removeRetiredFiles } from './retired-files';
import { UnusableFile } from './unusable-file';
import { withWorkspace, type Workspace } from './workspace';

/** What one task of a job works with. The documents are as they were when it began. */
export interface Step extends RunningJob {
  server: Server;
  task: JobTask;
  workspace: Workspace;
}

/** Runs one task of a job that is still wanted, and tells the owner if it fails for good. */
export async function runStep(
  server: Server,
  task: JobTask,
  attempt: TaskAttempt,
  work: (step: Step) => Promise<void>,
): Promise<void> {
  const running = await loadRunningJob(server.db, task);
  try {
    if (!running) return;
    await withWorkspace(server, task.recordingId, (workspace) =>
      work({ ...running, server, task, workspace }),
    );
  } catch (error) {
    await handleFailure(server, task, attempt, error);
  } finally {
    await tidyUpIfOver(server, task);
  }
}

async function handleFailure(
  { db }: Server,
  task: JobTask,
  attempt: TaskAttempt,
  error: unknown,
): Promise<void> {
  if (error instanceof UnusableFile) {
    return whileRunning(db, task, (transaction, now) => rejectFile(transaction, now, error.reason));
  }
  // Its files went away because the recording was deleted, or another run finished first.
  if (!(await loadRunningJob(db, task))) return;
  if (attempt.isLast) {
    await whileRunning(db, task, (transaction, now) =>
      showFailure(transaction, now, 'processingFailed'),
    );
  }
  throw error;
}

async function tidyUpIfOver(server: Server, task: JobTask): Promise<void> {
  if (await loadRunningJob(server.db, task)) return;
  const { recordingId } = task;
  const recording = (await recordings(server.db).doc(recordingId).get()).data();
  if (recording?.editState === 'queued') await server.tasks.enqueue('applyEdit', { recordingId });
  // A quick copy outlasts its master only while it shows the current version.
  await removeRetiredFiles(server, recordingId, recording?.version === 1 ? Date.now() : Infinity);
}
