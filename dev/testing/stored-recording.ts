import type { Caller } from '@showfinch/functions/src/core/caller';
import type { Server } from '@showfinch/functions/src/core/server';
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
  const files = [
    [recording.sourceKey, video, 'video/mp4'],
    [recording.playbackKey, video, 'video/mp4'],
    [recording.thumbnailKey, thumbnail, 'image/jpeg'],
  ] as const;
  for (const [key, path, type] of files) if (key) await server.objects.putFile(key, path, type);
  return recording;
}
