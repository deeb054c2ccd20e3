import {
  countFrames,
  framesOf,
  THUMBNAIL_URL_LIFETIME_MS,
  timeOfFrame,
  type Range,
  type Recording,
} from '@showfinch/contracts';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { insightsOf, type Doc, type Ref } from '../core/collections';
import { retire } from './retired-files';
import { writeCut } from './video/cut';
import { writeThumbnail } from './video/thumbnail';
import type { Workspace } from './workspace';

export interface Playback {
  playbackKey: string;
  thumbnailKey: string;
  durationMs: number;
}

/** A recording as the transaction that changes it has read it: sharing may have renamed its keys. */
interface Current {
  recordingRef: Ref<Recording>;
  recording: Doc<Recording>;
}

export type PlaybackChange = Playback & Partial<Doc<Recording>>;

/** Stores a finished video with a thumbnail of it. */
export async function storePlayback(
  workspace: Workspace,
  video: string,
  frameCount: number,
): Promise<Playback> {
  const thumbnail = workspace.newPath('jpg');
  const [playbackKey, thumbnailKey] = await Promise.all([
    workspace.store(video),
    writeThumbnail(video, frameCount, thumbnail).then(() => workspace.store(thumbnail)),
  ]);
  return { playbackKey, thumbnailKey, durationMs: timeOfFrame(frameCount) };
}

/** Stores what an edit keeps of a master, which may be a file or a URL. */
export async function storeCut(
  workspace: Workspace,
  master: string,
  keptRanges: readonly Range[],
): Promise<Playback> {
  const kept = keptRanges.map(framesOf);
  const cut = workspace.newPath('mp4');
  await writeCut(master, kept, cut);
  return storePlayback(workspace, cut, countFrames(kept));
}

/** Plays the same version from new files. Whoever is watching the old ones can finish. */
export function replacePlayback(
  transaction: Transaction,
  { recordingRef, recording }: Current,
  change: PlaybackChange,
): void {
  const { playbackKey, thumbnailKey, durationMs } = recording;
  const urlsOverInMs = durationMs + THUMBNAIL_URL_LIFETIME_MS;
  retire(transaction, recordingRef, [playbackKey, thumbnailKey], urlsOverInMs);
  transaction.update(recordingRef, { ...readyNow(), ...change });
}

/** Plays a new version, and withdraws all that showed or told of the old one. */
export function switchVersion(
  transaction: Transaction,
  { recordingRef, recording }: Current,
  change: PlaybackChange,
): void {
  const { playbackKey, thumbnailKey, captionsKey, version } = recording;
  retire(transaction, recordingRef, [playbackKey, thumbnailKey, captionsKey]);
  transaction.delete(insightsOf(recordingRef.firestore, recordingRef.id));
  transaction.update(recordingRef, {
    ...readyNow(),
    version: version + 1,
    insightsState: 'pending',
    captionsKey: null,
    ...change,
  });
}

function readyNow(): Partial<Doc<Recording>> {
  return { status: 'ready', failureReason: null, updatedAt: Timestamp.now() };
}
