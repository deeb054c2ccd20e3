import type { Filmstrip, VersionRequest } from '@showfinch/contracts';
import type { Caller } from '../core/caller';
import { recordings } from '../core/collections';
import { sha256 } from '../core/digest';
import type { Server } from '../core/server';
import { layOutFilmstrip, writeFilmstrip } from '../media/video/filmstrip';
import { withWorkspace } from '../media/workspace';
import { recordingPrefix } from '../storage/object-store';
import { loadEditable } from './editable';

const URL_SECONDS = 6 * 60 * 60;

/** Filmstrips are a cache: no document names them, and the sweep for orphans clears them. */
export function filmstripsPrefix(recordingId: string): string {
  return `${recordingPrefix(recordingId)}filmstrips/`;
}

export async function getFilmstrip(
  server: Server,
  caller: Caller,
  request: VersionRequest,
): Promise<Filmstrip> {
  const { db, objects } = server;
  const { recordingId } = request;
  const { aspect, durationMs, playbackKey } = await loadEditable(db, caller, request);
  const layout = layOutFilmstrip(aspect, durationMs);
  const key = `${filmstripsPrefix(recordingId)}${sha256(playbackKey)}.jpg`;

  const made = await objects.list(filmstripsPrefix(recordingId));
  if (!made.some((object) => object.key === key)) {
    await withWorkspace(server, recordingId, async (workspace) => {
      const file = workspace.newPath('jpg');
      await writeFilmstrip(await workspace.urlOf(playbackKey), durationMs, layout, file);
      await objects.putFile(key, file, 'image/jpeg');
    });
    const wasDeleted = !(await recordings(db).doc(recordingId).get()).exists;
    if (wasDeleted) await objects.remove([key]);
  }
  return { ...layout, url: await objects.signGet(key, URL_SECONDS) };
}
