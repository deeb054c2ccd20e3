import type { TranscriptLine } from '@showfinch/contracts';
import { execFile } from 'node:child_process';
import { appendFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const RAW_SOUND = ['-f', 's16le', '-ar', '16000', '-ac', '1'];
const BYTES_PER_MS = 32;

interface SpeechOptions {
  /** One of flite's voices. The recogniser makes the fewest errors on `rms`. */
  voice?: 'rms' | 'slt' | 'awb';
  /** The silence before each sentence. */
  pauseMs?: number;
  /** An ffmpeg source, such as `color=size=160x90`, that makes the file a video. */
  picture?: string;
}

interface Speech {
  path: string;
  durationMs: number;
  /** Each sentence, with when it starts and ends. */
  lines: TranscriptLine[];
}

/** Writes a file in which a synthetic voice reads the sentences. Its extension picks the format. */
export async function makeSpeech(
  path: string,
  sentences: readonly string[],
  { voice = 'rms', pauseMs = 300, picture }: SpeechOptions = {},
): Promise<Speech> {
  const cwd = await mkdtemp(join(tmpdir(), 'showfinch-speech-'));
  const ffmpeg = async (...args: string[]): Promise<Buffer> => {
    const options = { cwd, encoding: 'buffer', maxBuffer: Infinity } as const;
    return (await promisify(execFile)('ffmpeg', ['-v', 'error', '-y', ...args], options)).stdout;
  };

  try {
    const lines: TranscriptLine[] = [];
    let durationMs = 0;
    for (const text of sentences) {
      // In a file, the sentence needs no escaping for ffmpeg's filter syntax.
      await writeFile(join(cwd, 'sentence.txt'), text);
      const source = `flite=textfile=sentence.txt:voice=${voice}`;
      const spoken = await ffmpeg('-f', 'lavfi', '-i', source, ...RAW_SOUND, '-');
      const pause = Buffer.alloc(pauseMs * BYTES_PER_MS);
      await appendFile(join(cwd, 'sound.raw'), Buffer.concat([pause, spoken]));
      const startMs = Math.round(durationMs + pauseMs);
      durationMs += pauseMs + spoken.length / BYTES_PER_MS;
      lines.push({ startMs, endMs: Math.round(durationMs), text });
    }

    const video = picture
      ? ['-f', 'lavfi', '-i', picture, '-pix_fmt', 'yuv420p', '-preset', 'ultrafast']
      : [];
    await ffmpeg(...RAW_SOUND, '-i', 'sound.raw', ...video, '-t', `${durationMs}ms`, resolve(path));
    return { path, durationMs: Math.round(durationMs), lines };
  } finally {
    await rm(cwd, { recursive: true });
  }
}
