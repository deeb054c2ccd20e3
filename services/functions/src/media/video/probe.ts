import { frameAt, type FailureReason } from '@showfinch/contracts';
import { RejectedInput } from '../ffmpeg';
import { readTimings, type Keyframe, type Timing } from './timing';
import { isPicture, isSound, readTracks, type Track } from './tracks';

/** Encoders pad sound a little. Sound that outlasts the picture by more is over a still screen. */
const SOUND_PADDING_SECONDS = 0.15;
const MISSING_SECONDS_WHEN_CUT_SHORT = 0.5;

/** A file with a moving picture. Its times are the file's own. */
export interface Video {
  file: string;
  picture: Track;
  /** The tracks that play together, such as a screen's sound and the microphone. */
  sounds: Track[];
  startSeconds: number;
  /** Its length, in the master's frames. */
  frameCount: number;
  keyframes: Keyframe[];
  hasHiddenFrames: boolean;
  isOneFrame: boolean;
  /** Its index promises more than the file holds. */
  isCutShort: boolean;
}

type TimedTrack = Track & Timing;

/** The video in a file, or the reason why there is none. */
export async function probeVideo(file: string): Promise<Video | FailureReason> {
  try {
    const [tracks, timings] = await Promise.all([readTracks(file), readTimings(file)]);
    const timed = tracks.flatMap((track) => {
      const timing = timings.get(track.index);
      return timing && timing.endSeconds >= timing.startSeconds ? { ...track, ...timing } : [];
    });
    const picture = playedTracks(timed.filter(isPicture))[0];
    if (picture?.width) return videoOf(file, picture, playedTracks(timed.filter(isSound)));
    return tracks.some(isSound) && !tracks.some(isPicture) ? 'soundOnly' : 'damagedFile';
  } catch (error) {
    if (error instanceof RejectedInput) return reasonFor(error);
    throw error;
  }
}

/** Tracks that are not switched on are alternatives, such as another language. */
function playedTracks(tracks: TimedTrack[]): TimedTrack[] {
  const enabled = tracks.filter(({ disposition }) => disposition.default);
  return enabled.length > 0 ? enabled : tracks.slice(0, 1);
}

function videoOf(file: string, picture: TimedTrack, sounds: TimedTrack[]): Video {
  const earlier = sounds
    .map((sound) => sound.startSeconds)
    .filter((start) => start < picture.startSeconds - SOUND_PADDING_SECONDS);
  const later = sounds
    .map((sound) => sound.endSeconds)
    .filter((end) => end > picture.endSeconds + SOUND_PADDING_SECONDS);
  const startSeconds = Math.min(picture.startSeconds, ...earlier);
  const endSeconds = Math.max(picture.endSeconds, ...later);
  const missingSeconds = Number(picture.duration) - (picture.endSeconds - picture.startSeconds);
  return {
    file,
    picture,
    sounds,
    startSeconds,
    frameCount: Math.max(1, frameAt((endSeconds - startSeconds) * 1000)),
    keyframes: picture.keyframes,
    hasHiddenFrames: picture.hasHiddenPackets,
    isOneFrame: picture.packetCount === 1,
    isCutShort:
      picture.packetCount < Number(picture.nb_frames) &&
      missingSeconds > MISSING_SECONDS_WHEN_CUT_SHORT,
  };
}

/** ffprobe names the format that it took the file for, if any, before each complaint. */
function reasonFor({ message }: RejectedInput): FailureReason {
  if (/\[(mp3|wav|aac|flac|aiff|caf|amr|ac3) @/.test(message)) return 'soundOnly';
  const isKnownContainer = / @ /.test(message) && !message.includes('not on whitelist');
  return isKnownContainer ? 'damagedFile' : 'unsupportedFile';
}
