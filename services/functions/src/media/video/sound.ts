import { FRAMES_PER_SECOND, type FrameRange } from '@showfinch/contracts';
import { ffmpeg, mediaInput, type Arguments } from '../ffmpeg';
import { secondsOf } from './encoding';
import type { MasterPlan } from './master-plan';

const SAMPLE_RATE = 48_000;
const SAMPLES_PER_FRAME = SAMPLE_RATE / FRAMES_PER_SECOND;
/** Three milliseconds: too short to hear, and enough to keep a cut from clicking. */
const FADE_SAMPLES = 144;

const AAC: Arguments = ['-vn', '-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '160k'];

/** Encodes the master's sound in one pass, since AAC pieces would not join without a gap. */
export async function writeMasterSound(
  source: string,
  { soundTracks, startSeconds, frameCount }: MasterPlan,
  output: string,
): Promise<void> {
  // Silence fills each gap in a track, so that what follows it stays with its picture.
  const aligned = `asetpts=PTS-round(${startSeconds}/TB),aresample=${SAMPLE_RATE}:async=1:min_hard_comp=0.03:first_pts=0`;
  const labels = soundTracks.map((track) => `[track${track}]`).join('');
  const graph = [
    ...soundTracks.map((track) => `[0:${track}]${aligned}[track${track}]`),
    [
      `${labels}amix=inputs=${soundTracks.length}:normalize=0`,
      'aformat=channel_layouts=mono|stereo',
      `apad,atrim=end_sample=${frameCount * SAMPLES_PER_FRAME}`,
    ].join(','),
  ];
  await ffmpeg(['-copyts', mediaInput(source), '-filter_complex', graph.join(';'), AAC, output]);
}

/** Encodes the sound of the kept ranges, cut at the same instants as the picture. */
export async function writeCutSound(
  master: string,
  kept: readonly FrameRange[],
  output: string,
): Promise<void> {
  const first = kept[0]?.start ?? 0;
  const last = kept.at(-1)?.end ?? 0;
  const cuts = kept
    .flatMap(({ start, end }) => [start, end])
    .slice(1)
    .map((frame) => (frame - first) * SAMPLES_PER_FRAME);
  // The labels are short because a thousand ranges must fit in one argument.
  const graph = [
    `[0:a]asegment=samples=${cuts.join('|')}${kept.map((_, n) => `[k${n}][x${n}]`).join('')}`,
    ...kept.map((range, n) => `[k${n}]${fadesOf(range)}[f${n}];[x${n}]anullsink`),
    `${kept.map((_, n) => `[f${n}]`).join('')}concat=n=${kept.length}:v=0:a=1`,
  ];
  await ffmpeg([
    ['-ss', secondsOf(first), '-t', secondsOf(last - first), mediaInput(master)],
    ['-filter_complex', graph.join(';'), AAC, output],
  ]);
}

function fadesOf({ start, end }: FrameRange): string {
  const fadeOutAt = (end - start) * SAMPLES_PER_FRAME - FADE_SAMPLES;
  return `asetpts=N,afade=in:0:${FADE_SAMPLES},afade=out:${fadeOutAt}:${FADE_SAMPLES}`;
}
