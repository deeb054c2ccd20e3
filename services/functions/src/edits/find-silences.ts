import type { ResponseOf, VersionRequest } from '@showfinch/contracts';
import type { Caller } from '../core/caller';
import type { Server } from '../core/server';
import { TASK_DEADLINE_SECONDS } from '../core/sizes';
import { readLevels } from '../media/video/levels';
import { hasSound } from '../media/video/tracks';
import { loadEditable } from './editable';
import { LEVEL_MS, silencesIn } from './silences';

export async function findSilences(
  { db, objects }: Server,
  caller: Caller,
  request: VersionRequest,
): Promise<ResponseOf<'findSilences'>> {
  const { playbackKey, durationMs } = await loadEditable(db, caller, request);
  const video = await objects.signGet(playbackKey, TASK_DEADLINE_SECONDS);
  if (!(await hasSound(video))) return { silences: [] };
  return { silences: silencesIn(await readLevels(video, LEVEL_MS), durationMs) };
}
