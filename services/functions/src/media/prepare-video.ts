import { aspectOf, isTake, MAX_VIDEO_MS, timeOfFrame } from '@showfinch/contracts';
import { saveJob, whileRunning } from '../uploads/job';
import { RejectedInput } from './ffmpeg';
import type { Step } from './job-step';
import { replacePlayback, storePlayback, type Playback } from './playback';
import { UnusableFile } from './unusable-file';
import { planMaster } from './video/master-plan';
import { probeVideo, type Video } from './video/probe';
import { playsEverywhere, writeQuickCopy } from './video/quick-copy';
import type { Workspace } from './workspace';

/** A recorder that is told to stop at the limit takes a moment to do so. */
const TAKE_OVERRUN_MS = 60_000;

/** Lets a video play at once if it can, and stores the source that its master is encoded from. */
export async function prepareVideo(step: Step, file: string, video: Video): Promise<void> {
  const { server, task, recording, job, workspace } = step;
  const isImport = !isTake(recording.kind);
  const limitMs = MAX_VIDEO_MS + (isImport ? 0 : TAKE_OVERRUN_MS);
  if (timeOfFrame(video.frameCount) > limitMs) throw new UnusableFile('videoTooLong');
  // What is left of a take is all that there is, but half an import would pass for the whole.
  if (video.isCutShort && isImport && !job.partial) throw new UnusableFile('damagedFile');

  const { width, height } = planMaster(video);
  const content = {
    kind: isImport ? 'importVideo' : recording.kind,
    aspect: aspectOf(width, height),
  };

  const quickCopy = await storeQuickCopy(workspace, file, video);
  await whileRunning(server.db, task, (transaction, running) => {
    if (running.recording.playbackKey) return;
    if (!quickCopy) transaction.update(running.recordingRef, content);
    else
      replacePlayback(transaction, running, {
        ...quickCopy.playback,
        ...content,
        partial: job.partial,
      });
  });

  // Unlike a take's own fragments, the quick copy has one index, so a chunk is one seek away.
  const source = quickCopy ? await probeVideo(quickCopy.file) : video;
  if (typeof source === 'string') throw new UnusableFile(source);
  const key = await workspace.store(quickCopy?.file ?? file);
  const plan = planMaster({ ...source, frameCount: video.frameCount });
  await whileRunning(server.db, task, (transaction, running) => {
    if (running.job.source) return;
    saveJob(transaction, running, { ...running.job, source: { key, plan } });
  });
}

/** Null for a video that has to be encoded before it can play. */
async function storeQuickCopy(
  workspace: Workspace,
  upload: string,
  video: Video,
): Promise<{ file: string; playback: Playback } | null> {
  if (!playsEverywhere(video)) return null;
  const file = workspace.newPath('mp4');
  try {
    await writeQuickCopy(upload, video, file);
    return { file, playback: await storePlayback(workspace, file, video.frameCount) };
  } catch (error) {
    // A decoder forgives flaws that a copy does not, so the master may still succeed.
    if (error instanceof RejectedInput) return null;
    throw error;
  }
}
