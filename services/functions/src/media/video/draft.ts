import { FRAMES_PER_SECOND, type Turn } from '@showfinch/contracts';
import { writeChunk } from './chunk';
import { DRAFT_PICTURE } from './encoding';
import { joinPieces } from './join';
import { fitWithin, planMaster } from './master-plan';
import type { Video } from './probe';
import { writeMasterSound } from './sound';

const DRAFT_SIDES = { long: 1280, short: 720 };
/** Beyond two minutes, the master's chunks are done sooner side by side than one draft is. */
const LONGEST_DRAFT_FRAMES = 120 * FRAMES_PER_SECOND;

export function isWorthADraft(video: Video): boolean {
  const master = planMaster(video);
  const isSmaller = fitWithin(master, DRAFT_SIDES).width < master.width;
  return isSmaller && video.frameCount <= LONGEST_DRAFT_FRAMES;
}

/** A smaller, rougher encoding with the master's own frames, to play until that is done. */
export async function writeDraft(
  video: Video,
  turns: readonly Turn[],
  output: string,
): Promise<void> {
  const master = planMaster(video);
  const plan = { ...master, ...fitWithin(master, DRAFT_SIDES) };
  const whole = { start: 0, end: plan.frameCount, seekSeconds: null };
  const picture = `${output}.picture.mp4`;
  const sound = plan.soundTracks.length > 0 ? `${output}.m4a` : null;
  await Promise.all([
    writeChunk(video.file, { plan, chunk: whole, turns }, picture, DRAFT_PICTURE),
    sound && writeMasterSound(video.file, plan, sound),
  ]);
  await joinPieces([{ ...whole, source: picture }], sound, output);
}
