import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { eraseActivityOf } from '../activity/erase';
import type { Caller } from '../core/caller';
import {
  collectionAt,
  folders,
  invitations,
  memberships,
  users,
  type Collection,
} from '../core/collections';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { deleteEach } from '../core/write-each';
import { buryRecordingsOf, finishRecordingDeletions } from '../sharing/delete-recording';
import { pendingCodeOf } from '../sign-in/codes';
import { releaseMember } from '../teams/members';
import { closeOrganization, otherMembers } from '../teams/organizations';

/** `accountDeletions/{uid}`. It takes the place of `users/{uid}` until all else is gone. */
const accountDeletions = (db: Firestore): Collection<{ email: string }> =>
  collectionAt(db, 'accountDeletions');

export async function deleteAccount(server: Server, { uid, email }: Caller): Promise<void> {
  const { db } = server;
  // One transaction, so that nobody joins a team, or hands one over, between the check and the end.
  await db.runTransaction(async (transaction) => {
    await refuseOwnerOfTeam(db, transaction, uid);
    transaction.delete(users(db).doc(uid)).set(accountDeletions(db).doc(uid), { email });
  });
  await eraseAccount(server, uid, email).catch((error: unknown) =>
    logger.warn(`Left the remains of account ${uid} to the sweep`, error),
  );
}

/** The sweep that completes each interrupted deletion of an account or a recording. */
export async function finishDeletions(server: Server): Promise<void> {
  const { docs } = await accountDeletions(server.db).get();
  await Promise.all(docs.map((found) => eraseAccount(server, found.id, found.data().email)));
  await finishRecordingDeletions(server);
}

/** Someone who signs up again must not step into what is left of their old account. */
export async function finishDeletionOf(server: Server, email: string): Promise<void> {
  const { docs } = await accountDeletions(server.db).where('email', '==', email).get();
  for (const { id } of docs) await eraseAccount(server, id, email);
}

async function refuseOwnerOfTeam(
  db: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<void> {
  const owned = memberships(db).where('userId', '==', uid).where('role', '==', 'owner');
  for (const membership of (await transaction.get(owned)).docs) {
    const others = await transaction.get(otherMembers(db, membership.data().orgId).limit(1));
    if (!others.empty) throw new Refusal('ownsOrganization');
  }
}

/** Each step can be repeated. */
async function eraseAccount(server: Server, uid: string, email: string): Promise<void> {
  const { db, auth } = server;
  await buryRecordingsOf(db, uid);
  await leaveEveryOrganization(db, uid);
  await deleteEach(folders(db).where('ownerId', '==', uid));
  await deleteEach(invitations(db).where('inviterId', '==', uid));
  await deleteEach(invitations(db).where('email', '==', email));
  await pendingCodeOf(db, email).delete();
  await eraseActivityOf(db, uid);
  await db.recursiveDelete(users(db).doc(uid));
  await finishRecordingDeletions(server);
  await deleteAuthUser(auth, uid);
  await accountDeletions(db).doc(uid).delete();
}

async function leaveEveryOrganization(db: Firestore, uid: string): Promise<void> {
  const joined = await memberships(db).where('userId', '==', uid).get();
  for (const { orgId, role } of joined.docs.map((membership) => membership.data())) {
    if (role === 'owner') await closeOrganization(db, orgId, uid);
    else await releaseMember(db, orgId, uid);
  }
}

async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}
