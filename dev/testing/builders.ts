import { membershipId, SHARE_SLUG_LENGTH, type Recording, type Role } from '@showfinch/contracts';
import type { Caller } from '@showfinch/functions/src/core/caller';
import {
  memberships,
  organizations,
  recordings,
  spaces,
  type Doc,
} from '@showfinch/functions/src/core/collections';
import type { Server } from '@showfinch/functions/src/core/server';
import { recordingPrefix } from '@showfinch/functions/src/storage/object-store';
import { Timestamp } from 'firebase-admin/firestore';
import { aUser, type TestUser } from './users';

export interface TestTeam {
  orgId: string;
  spaceId: string;
  owner: TestUser;
  member: TestUser;
}

export type TestRecording = Doc<Recording> & { id: string };

export async function addMember(
  { db }: Server,
  orgId: string,
  { uid, displayName, email }: Caller,
  role: Role = 'member',
): Promise<void> {
  await memberships(db)
    .doc(membershipId(orgId, uid))
    .set({ orgId, userId: uid, role, displayName, email, createdAt: Timestamp.now() });
}

/** Gives the new space's id. */
export async function aSpace({ db }: Server, orgId: string, name = 'General'): Promise<string> {
  return (await spaces(db).add({ orgId, name, createdAt: Timestamp.now() })).id;
}

/** An organization with one space, its owner and one more member. */
export async function aTeam(server: Server, name = 'Sample Team'): Promise<TestTeam> {
  const [{ id: orgId }, owner, member] = await Promise.all([
    organizations(server.db).add({ name, createdAt: Timestamp.now() }),
    aUser(server, { displayName: 'Olive Owner' }),
    aUser(server, { displayName: 'Max Member' }),
  ]);
  const [spaceId] = await Promise.all([
    aSpace(server, orgId),
    addMember(server, orgId, owner, 'owner'),
    addMember(server, orgId, member),
  ]);
  return { orgId, spaceId, owner, member };
}

/** A ready, public, one-minute video in its owner's My Caps, not yet written. */
export function recordingFields(
  { db, settings }: Server,
  owner: Caller,
  fields: Partial<TestRecording> = {},
): TestRecording {
  const { id = recordings(db).doc().id, shareSlug = id.slice(-SHARE_SLUG_LENGTH) } = fields;
  const now = Timestamp.now();
  return {
    id,
    ownerId: owner.uid,
    ownerName: owner.displayName,
    orgId: null,
    spaceId: null,
    folderId: null,
    title: 'Sample recording',
    kind: 'camera',
    aspect: 'portrait',
    shareSlug,
    shareUrl: `${settings.shareOrigin}/s/${shareSlug}`,
    visibility: 'public',
    hasPassword: false,
    status: 'ready',
    failureReason: null,
    partial: false,
    version: 1,
    durationMs: 60_000,
    masterReady: true,
    masterDurationMs: 60_000,
    keptRanges: null,
    editState: null,
    // Not pending, which would start a transcription of objects that are not there.
    insightsState: 'failed',
    sourceKey: `${recordingPrefix(id)}master.mp4`,
    playbackKey: `${recordingPrefix(id)}playback.mp4`,
    thumbnailKey: `${recordingPrefix(id)}thumbnail.jpg`,
    captionsKey: null,
    viewCount: 0,
    commentCount: 0,
    reactionCount: 0,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
}

/** Writes the document alone. A test that plays it puts a file at its `playbackKey`. */
export async function aRecording(
  server: Server,
  owner: Caller,
  fields: Partial<TestRecording> = {},
): Promise<TestRecording> {
  const { id, ...recording } = recordingFields(server, owner, fields);
  await recordings(server.db).doc(id).set(recording);
  return { id, ...recording };
}
