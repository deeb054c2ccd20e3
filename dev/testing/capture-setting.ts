import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { CaptureSetting } from '../stand-ins/capture/devices';
import type { Footage } from '../stand-ins/capture/footage';
import { FakeClock } from './clock';
import { makeVideo, type VideoOptions } from './video';

function sha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** A portrait video whose frames count up: by default 40 s, in fragments that survive a crash. */
export async function makeFootage({
  seconds = 40,
  ...options
}: VideoOptions = {}): Promise<Footage> {
  const path = await makeVideo({ seconds, width: 90, height: 160, fragmented: true, ...options });
  return { bytes: new Uint8Array(await readFile(path)), durationMs: seconds * 1000 };
}

/** Makes the capture stand-ins film `makeFootage` by a clock that only a test moves. */
export function testCaptureSetting(): CaptureSetting<FakeClock> {
  return {
    clock: new FakeClock(),
    footageOf: ({ withSound }) => makeFootage({ sound: withSound }),
    sha256,
  };
}
