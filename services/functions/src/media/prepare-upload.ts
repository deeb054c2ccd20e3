import { aspectOf } from '@showfinch/contracts';
import type { TaskAttempt } from '../core/define';
import type { Server } from '../core/server';
import { enqueueJob, loadRunningJob, saveJob, whileRunning, type JobTask } from '../uploads/job';
import { partKey } from '../uploads/parts';
import { setStatus } from '../uploads/status';
import { whenPhoneIsSilent } from '../uploads/upload';
import { publishMaster } from './job-outcome';
import { runStep, type Step } from './job-step';
import { joinParts } from './join-parts';
import type { Photo } from './photo';
import { prepareVideo } from './prepare-video';
import { UnusableFile } from './unusable-file';
import { probeVideo } from './video/probe';

/** A job's first task: joins and checks the parts, publishes what it can, and queues the rest. */
export function prepareUpload(server: Server, task: JobTask, attempt: TaskAttempt): Promise<void> {
  return runStep(server, task, attempt, async (step) => {
    if (!step.job.source) await prepare(step);
    const running = await loadRunningJob(server.db, task);
    if (running?.job.source) await enqueueJob(server, task.recordingId, running.job);
  });
}

async function prepare(step: Step): Promise<void> {
  const { server, task, job, workspace } = step;
  const file = workspace.newPath('upload');
  const wrongParts = await joinParts(server.objects, task.recordingId, job.parts, file);
  if (wrongParts.length > 0) return askAgainFor(step, wrongParts);

  await whileRunning(server.db, task, (transaction, running) => {
    saveJob(transaction, running, { ...running.job, verified: !job.partial });
  });
  if (job.parts.every(({ bytes }) => bytes === 0)) throw new UnusableFile('emptyFile');
  await prepareByContent(step, file);
}

/** Pickers mislabel files, so the kind that the phone gave decides nothing. */
async function prepareByContent(step: Step, file: string): Promise<void> {
  const video = await probeVideo(file);
  const isVideo = typeof video === 'object';
  if (isVideo && !video.isOneFrame) return prepareVideo(step, video);

  const { readImageHeader, storePhoto, writeAsGif } = await import('./photo');
  const image = await readImageHeader(file);
  if (image?.format === 'webp' && (image.pages ?? 1) > 1) {
    const gif = step.workspace.newPath('gif');
    await writeAsGif(file, gif);
    return prepareByContent(step, gif);
  }
  if (image) return publishPhoto(step, await storePhoto(step.workspace, file, image));
  if (isVideo) return prepareVideo(step, video);
  throw new UnusableFile(video);
}

function publishPhoto({ server, task }: Step, { width, height, ...keys }: Photo): Promise<void> {
  return whileRunning(server.db, task, (transaction, running) =>
    publishMaster(transaction, running, {
      ...keys,
      kind: 'importPhoto',
      aspect: aspectOf(width, height),
      durationMs: 0,
      insightsState: 'ready',
    }),
  );
}

/** The status is the phone's cue to complete the upload again, and so learn what is missing. */
async function askAgainFor({ server, task }: Step, numbers: readonly number[]): Promise<void> {
  // Another run may have asked already, and the phone have sent the right bytes since.
  if (!(await loadRunningJob(server.db, task))) return;
  await server.objects.remove(numbers.map((number) => partKey(task.recordingId, number)));
  await whileRunning(server.db, task, (transaction, running) => {
    if (running.job.source) return;
    setStatus(transaction, running, 'uploading');
    transaction.update(running.uploadRef, { job: null, dueAt: whenPhoneIsSilent() });
  });
}
