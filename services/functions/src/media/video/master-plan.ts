import { FRAMES_PER_SECOND, type FrameRange } from '@showfinch/contracts';
import type { Video } from './probe';
import { displayedSize, isHdr, isInterlaced, type Size, type Track } from './tracks';

const MASTER_SIDES = { long: 1920, short: 1080 };
const SMALLEST_HD_SIDE = 720;
const DISPLAY_P3_AND_BT2020 = ['smpte432', 'bt2020'];
const CHUNK_FRAMES = 60 * FRAMES_PER_SECOND;

export interface Chunk extends FrameRange {
  /** The source's time from which to decode, or null to decode from its beginning. */
  seekSeconds: number | null;
}

/** All that a task must know of a source to encode a part of its master. */
export interface MasterPlan extends Size {
  pictureTrack: number;
  soundTracks: number[];
  /** The source's time at the master's first frame. */
  startSeconds: number;
  frameCount: number;
  colours: 'hdr' | 'wideGamut' | 'asTagged' | 'untaggedHd';
  isInterlaced: boolean;
  chunks: Chunk[];
}

export function planMaster(video: Video): MasterPlan {
  const { picture, sounds, startSeconds, frameCount } = video;
  const chunkCount = Math.ceil(frameCount / CHUNK_FRAMES);
  return {
    ...fitWithin(displayedSize(picture), MASTER_SIDES),
    pictureTrack: picture.index,
    soundTracks: sounds.map(({ index }) => index),
    startSeconds,
    frameCount,
    colours: coloursOf(picture),
    isInterlaced: isInterlaced(picture),
    chunks: Array.from({ length: chunkCount }, (_, index) =>
      chunkFrom(video, index * CHUNK_FRAMES),
    ),
  };
}

function chunkFrom({ keyframes, startSeconds, frameCount }: Video, start: number): Chunk {
  const seconds = startSeconds + start / FRAMES_PER_SECOND;
  const keyframe = keyframes.slice(1).findLast(({ shownSeconds }) => shownSeconds <= seconds);
  return {
    start,
    end: Math.min(start + CHUNK_FRAMES, frameCount),
    seekSeconds: keyframe?.decodedSeconds ?? null,
  };
}

export function fitWithin({ width, height }: Size, sides: { long: number; short: number }): Size {
  const scale = Math.min(
    1,
    sides.long / Math.max(width, height),
    sides.short / Math.min(width, height),
  );
  // 4:2:0 video has one colour for each 2×2 pixels, so its sides are even.
  const even = (side: number): number => Math.max(2, 2 * Math.round((side * scale) / 2));
  return { width: even(width), height: even(height) };
}

function coloursOf(picture: Track): MasterPlan['colours'] {
  if (isHdr(picture)) return 'hdr';
  if (DISPLAY_P3_AND_BT2020.includes(picture.color_primaries ?? '')) return 'wideGamut';
  const isHd = Math.min(picture.width ?? 0, picture.height ?? 0) >= SMALLEST_HD_SIDE;
  return isHd && !picture.color_space ? 'untaggedHd' : 'asTagged';
}
