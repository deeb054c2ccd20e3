import type { Aspect } from '@showfinch/contracts';
import type { Facing } from '../ports/camera';
import type { LiveTake, Writer } from './live-take';
import type { RecorderPorts } from './recorder-ports';
import { turnsOf, type Reading } from './turn-log';

interface CameraTake {
  filePath: string;
  aspect: Aspect;
  writer: Writer;
  /** Resolves when the file is closed, whoever ended the take. */
  closed: Promise<void>;
}

export async function startCamera(
  { camera, files }: RecorderPorts,
  take: LiveTake,
  facing: Facing,
): Promise<CameraTake> {
  // iOS writes fragments, which survive a crash, only into a `.mov`. Android ignores the name.
  const filePath = `${take.id}.mov`;
  const readings: Reading[] = [];
  let onEnd = (): void => undefined;
  const closed = new Promise<void>((resolve) => (onEnd = resolve));

  const { rotation, ...controls } = await camera.record({
    filePath: files.locate(filePath),
    onRotate: (rotation) => readings.push({ atMs: take.state.elapsedMs, rotation }),
    onEnd,
  });

  return {
    filePath,
    aspect: rotation % 180 === 0 ? 'portrait' : 'landscape',
    writer: {
      ...controls,
      // The camera's count may run ahead of the disk.
      writtenBytes: async () => Math.min(controls.writtenBytes(), await files.size(filePath)),
      turns: () => turnsOf({ facing, rotation }, readings, take.state.elapsedMs),
    },
    closed,
  };
}
