import type { Recording, ViewerRole } from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import { recordings, type Doc } from '../core/collections';
import { refund, spend, type RateLimit } from '../core/rate-limit';
import { Refusal } from '../core/refusal';
import { isMember } from '../teams/membership';
import { isRightPassword, issueUnlock, isValidUnlock, passwordLockOf } from './password-lock';

export const PASSWORD_GUESSES: RateLimit = { name: 'password', uses: 10, windowSeconds: 10 * 60 };
const GUESSES_BY_GATEWAY: RateLimit = { ...PASSWORD_GUESSES, name: 'passwordGateway', uses: 100 };

/** Someone who holds a link, with whatever they bring to be let in. */
export interface Visitor {
  caller: Caller | null;
  /** Their network address, which tells signed-out guessers apart. */
  address: string;
  /** The address of the proxy that reported theirs, if one did. */
  gateway?: string;
  password?: string;
  /** From an earlier `Admission`. */
  unlock?: string;
}

export interface Admission {
  recordingId: string;
  recording: Doc<Recording>;
  role: ViewerRole;
  /** Set when the password let the visitor in. It does so again until the sharing changes. */
  unlock?: string;
}

/** Decides who may watch, for the app, the share page and every media URL. Refuses all others. */
export async function admit(
  db: Firestore,
  shareSlug: string,
  visitor: Visitor,
): Promise<Admission> {
  const [found] = (await recordings(db).where('shareSlug', '==', shareSlug).limit(1).get()).docs;
  if (!found) throw new Refusal('notFound');
  const recording = found.data();
  const uid = visitor.caller?.uid;
  const inOrganization = uid !== undefined && (await isMember(db, recording.orgId, uid));
  const role = roleOf(recording, uid, inOrganization);
  const admission = { recordingId: found.id, recording, role };

  if (role !== 'guest' || isOpenToAnyone(recording)) return admission;
  if (recording.visibility === 'public' && inOrganization) return admission;
  if (!recording.hasPassword) throw new Refusal('privateRecording');
  return { ...admission, unlock: await passPasswordLock(db, found.id, visitor) };
}

export function roleOf(
  recording: Doc<Recording>,
  uid: string | undefined,
  inOrganization: boolean,
): ViewerRole {
  if (recording.ownerId === uid) return 'owner';
  return inOrganization && recording.spaceId ? 'member' : 'guest';
}

export function isOpenToAnyone(recording: Doc<Recording>): boolean {
  return recording.visibility === 'public' && !recording.hasPassword;
}

async function passPasswordLock(
  db: Firestore,
  recordingId: string,
  { caller, address, gateway = address, password, unlock }: Visitor,
): Promise<string> {
  const lock = (await passwordLockOf(db, recordingId).get()).data();
  if (lock && unlock && isValidUnlock(lock, unlock)) return unlock;
  if (!lock || !password) throw new Refusal('passwordRequired');

  // Each guesser has an allowance of their own, so none can lock the others out. The wider one
  // holds someone who poses as many. Both are spent first, so a burst of guesses can't outrun them.
  const allowances = [
    [PASSWORD_GUESSES, `${recordingId}:${gateway}:${caller?.uid ?? address}`],
    [GUESSES_BY_GATEWAY, `${recordingId}:${gateway}`],
  ] as const;
  for (const [limit, subject] of allowances) await spend(db, limit, subject);
  if (!(await isRightPassword(lock, password))) throw new Refusal('wrongPassword');
  await Promise.all(allowances.map(([limit, subject]) => refund(db, limit, subject)));
  return issueUnlock(lock);
}
