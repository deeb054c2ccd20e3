import {
  THUMBNAIL_URL_LIFETIME_MS,
  type InsightsContent,
  type OpenedRecording,
  type RequestOf,
  type ResponseOf,
} from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import type { Client } from '../core/client';
import { insightsOf, memberships, recordings } from '../core/collections';
import type { Server } from '../core/server';
import { admit, roleOf, type Admission } from './access';

/** A URL lasts as long as its video and this much more, for pauses. */
const URL_GRACE_MS = 15 * 60 * 1000;

export async function openRecording(
  server: Server,
  caller: Caller | null,
  { shareSlug, password }: RequestOf<'openRecording'>,
  { address }: Client,
): Promise<OpenedRecording> {
  return present(server, await admit(server.db, shareSlug, { caller, address, password }));
}

/** All that a player shows someone who has been let in. */
export async function present(
  { db, objects }: Server,
  admission: Admission,
): Promise<OpenedRecording> {
  const { recordingId, recording, role } = admission;
  const urlLifetimeMs = recording.durationMs + URL_GRACE_MS;
  const sign = (key: string | null): Promise<string> | null =>
    key ? objects.signGet(key, Math.ceil(urlLifetimeMs / 1000)) : null;
  const [playbackUrl, thumbnailUrl, captionsUrl, insights] = await Promise.all([
    sign(recording.playbackKey),
    sign(recording.thumbnailKey),
    sign(recording.captionsKey),
    currentInsights(db, admission),
  ]);
  return {
    recordingId,
    role,
    title: recording.title,
    ownerName: recording.ownerName,
    kind: recording.kind,
    aspect: recording.aspect,
    shareUrl: recording.shareUrl,
    status: recording.status,
    failureReason: recording.failureReason,
    partial: recording.partial,
    version: recording.version,
    durationMs: recording.durationMs,
    masterReady: recording.masterReady,
    keptRanges: recording.keptRanges,
    insightsState: recording.insightsState,
    viewCount: recording.viewCount,
    createdAt: recording.createdAt.toMillis(),
    playbackUrl,
    thumbnailUrl,
    captionsUrl,
    urlLifetimeMs,
    insights,
  };
}

async function currentInsights(
  db: Firestore,
  { recordingId, recording }: Admission,
): Promise<InsightsContent | null> {
  if (recording.insightsState !== 'ready') return null;
  const insights = (await insightsOf(db, recordingId).get()).data();
  if (insights?.version !== recording.version) return null;
  const { transcript, summary, chapters } = insights;
  return { transcript, summary, chapters };
}

export async function signThumbnails(
  { db, objects }: Server,
  { uid }: Caller,
  { recordingIds }: RequestOf<'signThumbnails'>,
): Promise<ResponseOf<'signThumbnails'>> {
  const [joined, found] = await Promise.all([
    memberships(db).where('userId', '==', uid).get(),
    Promise.all(recordingIds.map((id) => recordings(db).doc(id).get())),
  ]);
  const urls: Record<string, string> = {};
  for (const snapshot of found) {
    const recording = snapshot.data();
    if (!recording?.thumbnailKey) continue;
    const inOrganization = joined.docs.some((one) => one.data().orgId === recording.orgId);
    if (roleOf(recording, uid, inOrganization) === 'guest') continue;
    const lifetimeSeconds = THUMBNAIL_URL_LIFETIME_MS / 1000;
    urls[snapshot.id] = await objects.signGet(recording.thumbnailKey, lifetimeSeconds);
  }
  return { urls };
}
