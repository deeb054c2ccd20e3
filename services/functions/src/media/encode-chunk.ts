import type { TaskAttempt } from '../core/define';
import type { Server } from '../core/server';
import { loadRunningJob, saveJob, whileRunning, type ChunkTask } from '../uploads/job';
import { RejectedInput } from './ffmpeg';
import { finishMaster } from './finish-master';
import { runStep, type Step } from './job-step';
import { UnusableFile } from './unusable-file';
import { writeChunk } from './video/chunk';

const UNDECODABLE = /Invalid data found|[Dd]ecoder .*not found|no decoder found/;

/** Encodes one chunk of a master. The task that finds all chunks done goes on to join them. */
export function encodeChunk(server: Server, task: ChunkTask, attempt: TaskAttempt): Promise<void> {
  return runStep(server, task, attempt, async (step) => {
    if (!step.job.chunkKeys[task.index]) await storeChunk(step, task.index);
    const running = await loadRunningJob(server.db, task);
    if (running) await finishMaster({ ...step, ...running });
  });
}

async function storeChunk({ server, task, job, workspace }: Step, index: number): Promise<void> {
  const chunk = job.source?.plan.chunks[index];
  if (!job.source || !chunk) throw new Error(`The job has no chunk ${index}`);

  const file = workspace.newPath('mp4');
  const source = await workspace.urlOf(job.source.key);
  try {
    await writeChunk(source, { plan: job.source.plan, chunk, turns: job.turns }, file);
  } catch (error) {
    const isDamaged = error instanceof RejectedInput && UNDECODABLE.test(error.message);
    throw isDamaged ? new UnusableFile('damagedFile') : error;
  }

  const key = await workspace.store(file);
  await whileRunning(server.db, task, (transaction, running) => {
    // Of two runs of this task, the first one's chunk stays.
    const chunkKeys = { [index]: key, ...running.job.chunkKeys };
    saveJob(transaction, running, { ...running.job, chunkKeys });
  });
}
