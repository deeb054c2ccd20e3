import type { Recording, ViewerRole } from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { recordings, type Doc } from '../core/collections';
import type { RateLimit } from '../core/rate-limit';
import { Refusal } from '../core/refusal';
import { isMember } from '../teams/membership';
import { hashOf, isSameSecret, issueUnlock, isValidUnlock, passwordLockOf } from './password-lock';
import type { Visitor } from './visitor';
import { withinVisitorLimit } from './visitor-limit';

export const PASSWORD_GUESSES: RateLimit = { name: 'password', uses: 10, windowSeconds: 10 * 60 };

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
  visitor: Visitor,
): Promise<string> {
  const { password, unlock } = visitor;
  const lock = (await passwordLockOf(db, recordingId).get()).data();
  if (lock && unlock && isValidUnlock(lock, unlock)) return unlock;
  if (!lock || !password) throw new Refusal('passwordRequired');

  const guess = await withinVisitorLimit(db, PASSWORD_GUESSES, recordingId, visitor, () =>
    hashOf(password, lock.salt),
  );
  if (!isSameSecret(guess, lock.hash)) throw new Refusal('wrongPassword');
  return issueUnlock(lock);
}
