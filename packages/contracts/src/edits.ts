import type { EditState } from './recordings';
import type { Range } from './timeline';

/** An edit keeps at least one segment of this length. */
export const MIN_KEPT_MS = 1000;

/** `recordings/{recordingId}/edits/{id}` */
export interface Edit {
  id: string;
  recordingId: string;
  baseVersion: number;
  /** Times in `baseVersion`, or null to restore the original. */
  segments: Range[] | null;
  state: EditState;
  createdAt: number;
}

/** Evenly spaced frames of a version, tiled row by row into one picture. */
export interface Filmstrip {
  url: string;
  frameCount: number;
  columns: number;
  frameWidth: number;
  frameHeight: number;
}

interface VersionRequest {
  recordingId: string;
  baseVersion: number;
}

export interface EditsApi {
  saveEdit(request: VersionRequest & { segments: Range[] }): { editId: string };
  restoreOriginal(request: VersionRequest): { editId: string };
  getFilmstrip(request: VersionRequest): Filmstrip;
  findSilences(request: VersionRequest): { silences: Range[] };
}
