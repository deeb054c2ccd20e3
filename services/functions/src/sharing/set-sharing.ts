import type { Recording, RequestOf } from '@showfinch/contracts';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import { recordings, type Doc } from '../core/collections';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { orgOfJoinedSpace } from '../teams/membership';
import { isOpenToAnyone } from './access';
import { loadOwnedRecording } from './owned-recording';
import { newPasswordLock, passwordLockOf, randomSecret } from './password-lock';
import { revokeUrls } from './revoke-urls';

export async function setSharing(
  server: Server,
  { uid }: Caller,
  { recordingId, visibility, password, spaceId }: RequestOf<'setSharing'>,
): Promise<void> {
  const { db } = server;
  const lockRef = passwordLockOf(db, recordingId);
  const newLock = password ? await newPasswordLock(password) : null;

  const changed = await db.runTransaction(async (transaction) => {
    const recording = await loadOwnedRecording(db, recordingId, uid, transaction);
    const change = {
      ...(await placeIn(db, transaction, recording, spaceId)),
      visibility: visibility ?? recording.visibility,
      hasPassword: password === undefined ? recording.hasPassword : password !== null,
      updatedAt: Timestamp.now(),
    };
    transaction.update(recordings(db).doc(recordingId), change);
    if (newLock) transaction.set(lockRef, newLock);
    else if (!change.hasPassword) transaction.delete(lockRef);
    else if (visibility === 'private') transaction.update(lockRef, { unlockKey: randomSecret() });
    return { ...recording, ...change };
  });

  // Unless anyone may watch, the change may have shut out someone who still holds a URL.
  if (!isOpenToAnyone(changed)) await revokeUrls(server, recordingId);
}

/** A folder belongs to one space, so a recording that moves leaves its folder. */
async function placeIn(
  db: Firestore,
  transaction: Transaction,
  recording: Doc<Recording>,
  spaceId: string | null | undefined,
): Promise<Partial<Pick<Recording, 'orgId' | 'spaceId' | 'folderId'>>> {
  if (spaceId === undefined || spaceId === recording.spaceId) return {};
  if (spaceId === null) return { spaceId, folderId: null };
  const orgId = await orgOfJoinedSpace(db, spaceId, recording.ownerId, transaction);
  if (!orgId) throw new Refusal('notMember');
  return { orgId, spaceId, folderId: null };
}
