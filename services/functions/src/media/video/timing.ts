import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { mediaInput, streamOutput } from '../ffmpeg';

export interface Keyframe {
  shownSeconds: number;
  decodedSeconds: number;
}

/** What a track really holds, in the file's own time. */
export interface Timing {
  startSeconds: number;
  endSeconds: number;
  packetCount: number;
  /** An edit list hides some of its packets, as after a trim in the phone's gallery. */
  hasHiddenPackets: boolean;
  keyframes: Keyframe[];
}

/**
 * Reads every packet, since the header of a take that crashed or was streamed says nothing true of
 * its length. The result is by track index, and leaves out a track that has no packets.
 */
export async function readTimings(file: string): Promise<Map<number, Timing>> {
  const output = streamOutput('ffprobe', [
    mediaInput(file),
    ['-show_entries', 'packet=stream_index,pts_time,dts_time,duration_time,flags'],
    ['-of', 'csv=print_section=0'],
  ]);
  const timings = new Map<number, Timing>();
  for await (const line of createInterface({ input: Readable.from(output) })) {
    const [index, pts, dts, duration, flags] = line.split(',');
    const shownSeconds = Number(pts === 'N/A' ? dts : pts);
    if (!flags || Number.isNaN(shownSeconds)) continue;

    const timing = timings.get(Number(index)) ?? noTiming();
    timings.set(Number(index), timing);
    timing.packetCount += 1;
    if (flags.includes('D')) {
      timing.hasHiddenPackets = true;
      continue;
    }
    timing.startSeconds = Math.min(timing.startSeconds, shownSeconds);
    timing.endSeconds = Math.max(timing.endSeconds, shownSeconds + (Number(duration) || 0));
    if (flags.includes('K') && isWorthSeeking(timing, shownSeconds)) {
      timing.keyframes.push({ shownSeconds, decodedSeconds: Number(dts === 'N/A' ? pts : dts) });
    }
  }
  return timings;
}

/** In sound and in some video every packet is a keyframe. One a second is enough to seek by. */
function isWorthSeeking({ keyframes }: Timing, shownSeconds: number): boolean {
  return shownSeconds >= (keyframes.at(-1)?.shownSeconds ?? -Infinity) + 1;
}

function noTiming(): Timing {
  return {
    startSeconds: Infinity,
    endSeconds: -Infinity,
    packetCount: 0,
    hasHiddenPackets: false,
    keyframes: [],
  };
}
