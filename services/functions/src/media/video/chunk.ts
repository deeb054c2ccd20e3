import { frameAt, FRAMES_PER_SECOND, type FrameRange, type Turn } from '@showfinch/contracts';
import { ffmpeg, mediaInput } from '../ffmpeg';
import { HOLD_LAST_FRAME, MASTER_PICTURE } from './encoding';
import type { Chunk, MasterPlan } from './master-plan';

const ROTATION = {
  0: 'null',
  90: 'transpose=clock',
  180: 'hflip,vflip',
  270: 'transpose=cclock',
} as const;

const TO_BT709 = 'out_color_matrix=bt709:out_range=tv';

/** Each continues the options of a `scale` filter. */
const COLOUR_CONVERSION = {
  asTagged: `:${TO_BT709}`,
  // Players take untagged HD video for BT.709, where ffmpeg would take it for BT.601.
  untaggedHd: `:in_color_matrix=bt709:${TO_BT709}`,
  wideGamut: `:${TO_BT709},zscale=matrixin=bt709:transferin=bt709:matrix=bt709:transfer=bt709:primaries=bt709`,
  hdr: [
    ',zscale=matrixin=bt2020nc:primariesin=bt2020:transfer=linear:primaries=bt709:npl=203',
    'format=gbrpf32le,tonemap=mobius:desat=0',
    'zscale=transfer=bt709:matrix=bt709:range=tv',
  ].join(','),
} as const;

interface Span extends FrameRange {
  degrees: Turn['degrees'];
}

/** Encodes one chunk of the master's picture, reading only that stretch of the source. */
export async function writeChunk(
  source: string,
  { plan, chunk, turns }: { plan: MasterPlan; chunk: Chunk; turns: readonly Turn[] },
  output: string,
  encoding = MASTER_PICTURE,
): Promise<void> {
  const { seekSeconds } = chunk;
  await ffmpeg([
    // The frame on screen at the chunk's start may be from long before, so none is skipped here.
    seekSeconds === null ? [] : ['-noaccurate_seek', '-seek_timestamp', 1, '-ss', seekSeconds],
    ['-copyts', mediaInput(source)],
    ['-filter_complex', pictureGraph(plan, spansOf(chunk, turns))],
    ['-an', '-sn', '-dn', '-map_chapters', -1, '-frames:v', chunk.end - chunk.start],
    // When the picture changes size the filters start over, and this drops what they repeat.
    ['-fps_mode', 'vfr'],
    [encoding, output],
  ]);
}

/** The chunk, divided wherever the phone was turned. */
function spansOf(chunk: FrameRange, turns: readonly Turn[]): Span[] {
  const held: Turn[] = [{ atMs: 0, degrees: 0 }, ...turns];
  return held
    .map(({ atMs, degrees }, index) => ({
      start: Math.max(chunk.start, frameAt(atMs)),
      end: Math.min(chunk.end, frameAt(held[index + 1]?.atMs ?? Infinity)),
      degrees,
    }))
    .filter(({ start, end }) => start < end);
}

function pictureGraph(plan: MasterPlan, spans: readonly Span[]): string {
  const labels = (name: string): string => spans.map((_, index) => `[${name}${index}]`).join('');
  // Every chunk numbers its frames from the start of the video, so chunks meet exactly.
  const steadyFrames = [
    `setpts=PTS-round(${plan.startSeconds}/TB)`,
    plan.isInterlaced ? 'bwdif=mode=send_frame' : 'null',
    `fps=${FRAMES_PER_SECOND}:start_time=0:eof_action=pass`,
    HOLD_LAST_FRAME,
  ].join(',');
  return [
    `[0:${plan.pictureTrack}]${steadyFrames},split=${spans.length}${labels('all')}`,
    ...spans.map((span, index) => `[all${index}]${uprightSpan(plan, span)}[span${index}]`),
    `${labels('span')}concat=n=${spans.length}`,
  ].join(';');
}

function uprightSpan({ width, height, colours }: MasterPlan, span: Span): string {
  // Two spare pixels let a picture of the master's own shape fill it despite rounding.
  const fitted = `w='min(${width},2*ceil(${height}*dar/2)+2)':h='min(${height},2*ceil(${width}/dar/2)+2)'`;
  return [
    `trim=start_pts=${span.start}:end_pts=${span.end},setpts=PTS-STARTPTS`,
    ROTATION[span.degrees],
    `scale=${fitted}${COLOUR_CONVERSION[colours]}`,
    `format=yuv420p,pad=${width}:${height}:-1:-1,setsar=1`,
  ].join(',');
}
