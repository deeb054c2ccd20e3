import { spawn } from 'node:child_process';
import { buffer } from 'node:stream/consumers';

type Program = 'ffmpeg' | 'ffprobe';

/** Lists may nest, so that an option and its value can stand together. */
export type Arguments = readonly (string | number | Arguments)[];

/** No playlist or script format is among them, so an upload cannot name another file or address. */
const CONTAINERS = 'mov,matroska,mpegts,mpeg,avi,asf,flv,ogg,gif,apng';
const NETWORK_TIMEOUT_MICROSECONDS = 60_000_000;
const NETWORK_COMPLAINT = /\[(https?|tcp|tls) @/;
const EXIT_CODE_WHEN_INTERRUPTED = 255;
const KEPT_LOG_LENGTH = 4000;

export const NETWORK_PROTOCOLS = 'http,https,tcp,tls';
export const NETWORK_OPTIONS = { reconnect: 1, rw_timeout: NETWORK_TIMEOUT_MICROSECONDS };

/** The program ran undisturbed and could not use its input, so another try would end the same. */
export class RejectedInput extends Error {}

export function isUrl(source: string): boolean {
  return /^https?:/.test(source);
}

/** The arguments that open a media file, by its path or its signed URL, and nothing beyond it. */
export function mediaInput(source: string): Arguments {
  const networkOptions = Object.entries(NETWORK_OPTIONS).map(([name, to]) => [`-${name}`, to]);
  return [
    ['-protocol_whitelist', isUrl(source) ? [NETWORK_PROTOCOLS, networkOptions] : 'file'],
    ['-format_whitelist', CONTAINERS],
    // A crash leaves the last packet cut short.
    ['-fflags', '+discardcorrupt'],
    ['-i', source],
  ];
}

/** Runs the program and yields its standard output. Leaving the loop early ends the program. */
export async function* streamOutput(program: Program, args: Arguments): AsyncGenerator<Buffer> {
  const child = spawn(program, flatten(['-loglevel', 'warning', args]), {
    env: process.env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const ended = new Promise<Error | number | null>((resolve) => {
    child.once('error', resolve).once('close', resolve);
  });
  let log = '';
  let lostConnection = false;
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    lostConnection ||= NETWORK_COMPLAINT.test(log + text);
    log = (log + text).slice(-KEPT_LOG_LENGTH);
  });

  try {
    yield* child.stdout;
    const end = await ended;
    const said = withoutSignatures(log);
    if (end === null || end === EXIT_CODE_WHEN_INTERRUPTED)
      throw new Error(`${program} was killed`);
    if (typeof end !== 'number') {
      throw new Error(`${program} could not start. Is it installed and on the PATH?`, {
        cause: end,
      });
    }
    // ffmpeg takes a broken download for the end of the file, and exits as if all were well.
    if (lostConnection) throw new Error(`${program} could not read from the store: ${said}`);
    if (end !== 0) throw new RejectedInput(`${program} failed: ${said}`);
  } finally {
    child.kill('SIGKILL');
  }
}

/** Runs ffmpeg to its end and gives its standard output. */
export function ffmpeg(args: Arguments): Promise<Buffer> {
  return buffer(streamOutput('ffmpeg', ['-y', args]));
}

function flatten(args: Arguments): string[] {
  return args.flatMap((arg) => (typeof arg === 'object' ? flatten(arg) : String(arg)));
}

function withoutSignatures(log: string): string {
  return log.replace(/\?\S+/g, '').trim();
}
