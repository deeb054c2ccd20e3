import type { Insights, Recording, TranscriptLine } from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { writeFile } from 'node:fs/promises';
import { insightsOf, recordings, type Doc } from '../core/collections';
import type { DocumentChange, TaskAttempt } from '../core/define';
import type { Server } from '../core/server';
import { hasSound } from '../media/video/tracks';
import { withWorkspace } from '../media/workspace';
import { toWebVtt } from './web-vtt';

interface InsightsTask {
  recordingId: string;
  version: number;
}

type Outcome = Pick<Recording, 'insightsState' | 'captionsKey'> & { insights?: Insights };

/** Queues the task once for each version. The video is playing by then, so it waits for nothing. */
export async function startInsights(
  { tasks }: Server,
  { id, before, after }: DocumentChange<Recording>,
): Promise<void> {
  const version = pendingVersion(after);
  if (version === null || version === pendingVersion(before)) return;
  await tasks.enqueue('makeInsights', { recordingId: id, version } satisfies InsightsTask);
}

export async function makeInsights(
  server: Server,
  task: InsightsTask,
  attempt: TaskAttempt,
): Promise<void> {
  const { db, settings } = server;
  const recording = (await recordings(db).doc(task.recordingId).get()).data();
  if (!recording?.playbackKey || !isAwaited(task, recording)) return;
  const { playbackKey } = recording;

  // Said beforehand, because a task that runs out of time or memory gets no last word.
  if (attempt.isLast) await publish(db, task, { insightsState: 'failed', captionsKey: null });

  await withWorkspace(server, task.recordingId, async (workspace) => {
    const video = await workspace.urlOf(playbackKey);
    const transcript = await transcriptOf(video, settings.speechModel);
    if (transcript.length === 0) {
      return publish(db, task, { insightsState: 'ready', captionsKey: null });
    }

    const { outlineOf } = await import('./text/outline');
    const insights = { version: task.version, transcript, ...outlineOf(transcript) };
    const captions = workspace.newPath('vtt');
    await writeFile(captions, toWebVtt(transcript));
    const captionsKey = await workspace.store(captions);
    return publish(db, task, { insightsState: 'ready', captionsKey, insights });
  });
}

async function transcriptOf(video: string, modelFolder: string | null): Promise<TranscriptLine[]> {
  if (!(await hasSound(video))) return [];
  const { transcribe } = await import('./speech/transcribe');
  return transcribe(video, modelFolder);
}

/** Drops the outcome if the recording was edited or deleted meanwhile, or another run finished. */
async function publish(db: Firestore, task: InsightsTask, outcome: Outcome): Promise<void> {
  const { insights, ...fields } = outcome;
  const ref = recordings(db).doc(task.recordingId);
  await db.runTransaction(async (transaction) => {
    if (!isAwaited(task, (await transaction.get(ref)).data())) return;
    transaction.update(ref, fields);
    if (insights) transaction.set(insightsOf(db, task.recordingId), insights);
  });
}

function pendingVersion(recording: Doc<Recording> | undefined): number | null {
  return recording?.masterReady && recording.insightsState === 'pending' ? recording.version : null;
}

function isAwaited({ version }: InsightsTask, recording: Doc<Recording> | undefined): boolean {
  return recording?.version === version && recording.insightsState !== 'ready';
}
