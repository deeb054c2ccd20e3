import { json } from 'node:stream/consumers';
import { mediaInput, streamOutput } from '../ffmpeg';

/** A stream as ffprobe describes it. */
export interface Track {
  index: number;
  codec_type: string;
  codec_name?: string;
  duration?: string;
  nb_frames?: string;
  disposition: { default: number; attached_pic: number };
  channels?: number;
  width?: number;
  height?: number;
  sample_aspect_ratio?: string;
  pix_fmt?: string;
  field_order?: string;
  color_space?: string;
  color_primaries?: string;
  color_transfer?: string;
  side_data_list?: { rotation?: number }[];
}

export async function readTracks(source: string): Promise<Track[]> {
  const output = streamOutput('ffprobe', [mediaInput(source), '-show_streams', '-of', 'json']);
  return ((await json(output)) as { streams: Track[] }).streams;
}

/** A song's cover is a video stream too. */
export function isPicture(track: Track): boolean {
  return track.codec_type === 'video' && !track.disposition.attached_pic;
}

export function isSound(track: Track): boolean {
  return track.codec_type === 'audio' && Boolean(track.codec_name && track.channels);
}

export async function hasSound(source: string): Promise<boolean> {
  return (await readTracks(source)).some(isSound);
}

export function isHdr({ color_transfer }: Track): boolean {
  return color_transfer === 'arib-std-b67' || color_transfer === 'smpte2084';
}

export function isInterlaced({ field_order = 'progressive' }: Track): boolean {
  return field_order !== 'progressive';
}

export interface Size {
  width: number;
  height: number;
}

/** The size at which a player shows the picture. */
export function displayedSize(track: Track): Size {
  const [across = 0, down = 0] = track.sample_aspect_ratio?.split(':').map(Number) ?? [];
  const width = (track.width ?? 0) * (across / down || 1);
  const height = track.height ?? 0;
  const isSideways = track.side_data_list?.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return isSideways ? { width: height, height: width } : { width, height };
}
