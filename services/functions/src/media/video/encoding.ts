import { FRAMES_PER_SECOND } from '@showfinch/contracts';
import type { Arguments } from '../ffmpeg';

/** Coarse enough that the microseconds lost at each join round away. */
export const TIMESCALE: Arguments = ['-video_track_timescale', 20 * FRAMES_PER_SECOND];

/**
 * Pieces encoded with these settings share one codec header, so they join without being decoded.
 * A piece can start at any whole second and, having no B-frames, end at any frame.
 */
export const MASTER_PICTURE: Arguments = [
  ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', 23, '-maxrate', '5M', '-bufsize', '10M'],
  ['-g', FRAMES_PER_SECOND, '-keyint_min', FRAMES_PER_SECOND],
  ['-sc_threshold', 0, '-bf', 0, '-x264-params', 'stitchable=1'],
  ['-pix_fmt', 'yuv420p', '-color_range', 'tv', '-chroma_sample_location', 'left'],
  ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  TIMESCALE,
];

export const DRAFT_PICTURE: Arguments = [MASTER_PICTURE, '-preset', 'ultrafast', '-crf', 26];

/** The index comes first, so that it plays while it loads, and no location or other tag is kept. */
export const SERVED_MP4: Arguments = [
  ['-map_metadata', -1, '-map_chapters', -1],
  ['-movflags', '+faststart', '-f', 'mp4'],
];

/** Options of the `scale` filter. A JPEG's colours are always these, whatever the video's were. */
export const TO_JPEG_COLOURS = 'out_color_matrix=bt601:out_range=pc';
export const ONE_JPEG: Arguments = [
  '-frames:v',
  1,
  '-pix_fmt',
  'yuvj420p',
  '-q:v',
  4,
  '-update',
  1,
  '-abort_on',
  'empty_output',
];

/** A still screen sends no frames, so its last one stands for as long as a later filter asks. */
export const HOLD_LAST_FRAME = 'tpad=stop=-1:stop_mode=clone';

/** A frame's time as ffmpeg reads it. */
export function secondsOf(frames: number): string {
  return (frames / FRAMES_PER_SECOND).toFixed(6);
}
