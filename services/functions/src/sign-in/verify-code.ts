import type { RequestOf, ResponseOf } from '@showfinch/contracts';
import type { Auth } from 'firebase-admin/auth';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { finishDeletionOf } from '../account/delete-account';
import { findCaller, type Caller } from '../core/caller';
import { memberships, users } from '../core/collections';
import { renew } from '../core/rate-limit';
import type { Server } from '../core/server';
import { foundOrganization } from '../teams/found-organization';
import { hasPendingInvitation } from '../teams/invitations';
import { redeemCode } from './codes';
import { CODE_LIMITS } from './request-code';

async function uidOf(auth: Auth, email: string): Promise<string> {
  const [known] = (await auth.getUsers([{ email }])).users;
  if (known?.emailVerified) return known.uid;
  // Whoever claimed the address through another sign-in method must not share this account.
  if (known) await auth.deleteUser(known.uid);
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

async function anOrganizationOf(db: Firestore, uid: string): Promise<string | null> {
  const { docs } = await memberships(db).where('userId', '==', uid).limit(1).get();
  return docs[0]?.data().orgId ?? null;
}

/** The user's document comes last, so the next sign-in finishes a first one that was cut short. */
async function openAccount(db: Firestore, uid: string, email: string): Promise<void> {
  const profile = { email, displayName: '' };
  const hasTeam = (await hasPendingInvitation(db, email)) || (await anOrganizationOf(db, uid));
  if (!hasTeam) await foundOrganization(db, { uid, ...profile });
  await users(db)
    .doc(uid)
    .set({ ...profile, createdAt: Timestamp.now() });
}

export async function verifyCode(
  server: Server,
  _caller: Caller | null,
  { email, code }: RequestOf<'verifyCode'>,
): Promise<ResponseOf<'verifyCode'>> {
  const { auth, db } = server;
  await redeemCode(db, email, code);
  await Promise.all(CODE_LIMITS.map((limit) => renew(db, limit, email)));

  await finishDeletionOf(server, email);
  const uid = await uidOf(auth, email);
  if (!(await findCaller(db, uid))) await openAccount(db, uid, email);
  const [token, orgId] = await Promise.all([
    auth.createCustomToken(uid),
    anOrganizationOf(db, uid),
  ]);
  return { token, orgId };
}
