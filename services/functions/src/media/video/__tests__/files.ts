import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeChunk } from '../chunk';
import { joinPieces } from '../join';
import { planMaster } from '../master-plan';
import { probeVideo } from '../probe';
import { writeMasterSound } from '../sound';

const folder = mkdtempSync(join(tmpdir(), "showfinch's test-"));
afterAll(() => rmSync(folder, { recursive: true }));

export const newPath = (extension = 'mp4') => join(folder, `${randomUUID()}.${extension}`);

export async function fileOf(bytes) {
  const path = newPath('upload');
  await writeFile(path, bytes);
  return path;
}

/** The master that the tasks would make of a file, without the store between their steps. */
export async function masterOf(file, turns = []) {
  const plan = planMaster(await probeVideo(file));
  const pieces = plan.chunks.map(async (chunk) => {
    const source = newPath();
    await writeChunk(file, { plan, chunk, turns }, source);
    return { source, start: 0, end: chunk.end - chunk.start };
  });
  const sound = plan.soundTracks.length > 0 ? newPath('m4a') : null;
  if (sound) await writeMasterSound(file, plan, sound);
  const master = newPath();
  await joinPieces(await Promise.all(pieces), sound, master);
  return master;
}
