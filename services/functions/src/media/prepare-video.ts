import { aspectOf, isTake, MAX_VIDEO_MS, timeOfFrame, type Recording } from '@showfinch/contracts';
import { saveJob, whileRunning } from '../uploads/job';
import { RejectedInput } from './ffmpeg';
import type { Step } from './job-step';
import { replacePlayback, storePlayback } from './playback';
import { UnusableFile } from './unusable-file';
import { isWorthADraft, writeDraft } from './video/draft';
import { planMaster } from './video/master-plan';
import { probeVideo, type Video } from './video/probe';
import { playsEverywhere, writeQuickCopy } from './video/quick-copy';
import { displayedSize } from './video/tracks';

/** A recorder that is told to stop at the limit takes a moment to do so. */
const TAKE_OVERRUN_MS = 60_000;

/** Lets a video play at once if it can, and stores the source that its master is encoded from. */
export async function prepareVideo(step: Step, video: Video): Promise<void> {
  const { server, task, workspace } = step;
  requireUsable(step, video);
  const quickCopy = await playSoon(step, video);

  // Unlike a take's own fragments, the quick copy has one index, so a chunk is one seek away.
  const source = quickCopy ? await probeVideo(quickCopy) : video;
  if (typeof source === 'string') throw new UnusableFile(source);
  const key = await workspace.store(source.file);
  // An edit may be saved at any moment, so the master keeps the length that was published.
  const plan = planMaster({ ...source, frameCount: video.frameCount });
  await whileRunning(server.db, task, (transaction, running) => {
    if (running.job.source) return;
    saveJob(transaction, running, { ...running.job, source: { key, plan } });
    if (!quickCopy) transaction.update(running.recordingRef, kindAndAspect(step, video));
  });
}

function requireUsable({ recording, job }: Step, video: Video): void {
  const isImport = !isTake(recording.kind);
  const limitMs = MAX_VIDEO_MS + (isImport ? 0 : TAKE_OVERRUN_MS);
  if (timeOfFrame(video.frameCount) > limitMs) throw new UnusableFile('videoTooLong');
  // What is left of a take is all that there is, but half an import would pass for the whole.
  if (video.isCutShort && isImport && !job.partial) throw new UnusableFile('damagedFile');
}

/** Publishes a quick copy, whose path it gives, or else a draft where that saves time. */
async function playSoon(step: Step, video: Video): Promise<string | null> {
  if (playsEverywhere(video)) {
    const isImport = !isTake(step.recording.kind);
    return publish(step, video, (file) => writeQuickCopy(video, file, { isImport }));
  }
  if (isWorthADraft(video)) {
    await publish(step, video, (file) => writeDraft(video, step.job.turns, file));
  }
  return null;
}

/** Gives the path of the file that now plays, or null if ffmpeg could not write it. */
async function publish(
  step: Step,
  video: Video,
  write: (file: string) => Promise<void>,
): Promise<string | null> {
  const { server, task, job, workspace } = step;
  const file = workspace.newPath('mp4');
  try {
    await write(file);
    const playback = await storePlayback(workspace, file, video.frameCount);
    const change = { ...playback, ...kindAndAspect(step, video), partial: job.partial };
    await whileRunning(server.db, task, (transaction, running) => {
      if (!running.recording.playbackKey) replacePlayback(transaction, running, change);
    });
    return file;
  } catch (error) {
    // A decoder forgives flaws that a copy does not, so the master may still succeed.
    if (error instanceof RejectedInput) return null;
    throw error;
  }
}

function kindAndAspect({ recording }: Step, video: Video): Pick<Recording, 'kind' | 'aspect'> {
  const { width, height } = displayedSize(video.picture);
  const kind = isTake(recording.kind) ? recording.kind : 'importVideo';
  return { kind, aspect: aspectOf(width, height) };
}
