import type { InsightsContent } from '@showfinch/contracts';
import type { Caller } from '@showfinch/functions/src/core/caller';
import { insightsOf, recordings } from '@showfinch/functions/src/core/collections';
import type { Server } from '@showfinch/functions/src/core/server';
import { toWebVtt } from '@showfinch/functions/src/insights/web-vtt';
import { withWorkspace } from '@showfinch/functions/src/media/workspace';
import { writeFile } from 'node:fs/promises';
import { aRecording, type TestRecording } from './builders';
import { makeMedia, makeVideo } from './video';

/** A ready recording that really plays, made without an upload. It lasts 4 s unless told. */
export async function aStoredRecording(
  server: Server,
  owner: Caller,
  { durationMs = 4000, ...fields }: Partial<TestRecording> = {},
): Promise<TestRecording> {
  const video = await makeVideo({ seconds: durationMs / 1000 });
  const thumbnail = await makeMedia('jpg', ['-i', video, '-frames:v', '1']);
  const lengths = { durationMs, masterDurationMs: durationMs };
  const recording = await aRecording(server, owner, { aspect: 'landscape', ...lengths, ...fields });
  const served = recording.kind === 'importPhoto' ? thumbnail : video;
  const put = (key: string | null, path: string): Promise<void> | null =>
    key ? server.objects.putFile(key, path, path === video ? 'video/mp4' : 'image/jpeg') : null;
  await put(recording.sourceKey, served);
  await put(recording.playbackKey, served);
  await put(recording.thumbnailKey, thumbnail);
  return recording;
}

/** Gives a recording's first version a transcript and captions, without the recogniser. */
export function addInsights(
  server: Server,
  recordingId: string,
  { transcript = [], summary = null, chapters = [] }: Partial<InsightsContent>,
): Promise<void> {
  return withWorkspace(server, recordingId, async (workspace) => {
    const captions = workspace.newPath('vtt');
    await writeFile(captions, toWebVtt(transcript));
    const captionsKey = await workspace.store(captions);
    await insightsOf(server.db, recordingId).set({ version: 1, transcript, summary, chapters });
    await recordings(server.db).doc(recordingId).update({ insightsState: 'ready', captionsKey });
  });
}
