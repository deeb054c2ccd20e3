import { composeEdit, timeOfFrame } from '@showfinch/contracts';
import { whileRunning } from '../uploads/job';
import { publishMaster } from './job-outcome';
import type { Step } from './job-step';
import { storeCut, storePlayback, type PlaybackChange } from './playback';
import { joinPieces } from './video/join';
import { writeMasterSound } from './video/sound';

/** Joins a job's chunks into the master and publishes it. Does nothing while any is missing. */
export async function finishMaster(step: Step): Promise<void> {
  const { server, task, job, workspace } = step;
  if (!job.source) return;
  const { plan } = job.source;
  const encoded = plan.chunks.flatMap(({ start, end }, index) => {
    const key = job.chunkKeys[index];
    return key ? { key, frames: end - start } : [];
  });
  if (encoded.length < plan.chunks.length) return;

  const sound = plan.soundTracks.length > 0 ? workspace.newPath('m4a') : null;
  if (sound) await writeMasterSound(await workspace.urlOf(job.source.key), plan, sound);
  const pieces = encoded.map(async ({ key, frames }) => ({
    source: await workspace.urlOf(key),
    start: 0,
    end: frames,
  }));
  const master = workspace.newPath('mp4');
  await joinPieces(await Promise.all(pieces), sound, master);

  const [sourceKey, playback] = await Promise.all([
    workspace.store(master),
    storeFirstPlayback(step, master, plan.frameCount),
  ]);
  await whileRunning(server.db, task, (transaction, running) => {
    if (running.recording.version !== step.recording.version) {
      throw new Error('The recording was edited while its master was being joined');
    }
    publishMaster(transaction, running, {
      ...playback,
      sourceKey,
      masterDurationMs: timeOfFrame(plan.frameCount),
      insightsState: 'pending',
    });
  });
}

/** What the owner cut from a partial recording stays cut when the rest of the take arrives. */
async function storeFirstPlayback(
  { recording, workspace }: Step,
  master: string,
  frameCount: number,
): Promise<PlaybackChange> {
  if (!recording.keptRanges) return storePlayback(workspace, master, frameCount);
  const whole = { startMs: 0, endMs: timeOfFrame(frameCount) };
  const rest = { startMs: recording.masterDurationMs, endMs: whole.endMs };
  const keptRanges = composeEdit([whole], [...recording.keptRanges, rest]);
  return { ...(await storeCut(workspace, master, keptRanges)), keptRanges };
}
