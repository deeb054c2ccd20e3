import type { Invitation, ResponseOf } from '@showfinch/contracts';
import { collection, query, where, type QueryConstraint } from 'firebase/firestore';
import type { Backend } from './backend';
import { call } from './call';
import { liveQuery, type Live } from './live';

/** Firestore removes an expired invitation up to a day late. */
function livePending({ db }: Backend, filter: QueryConstraint): Live<Invitation[]> {
  const live = liveQuery<Invitation>(query(collection(db, 'invitations'), filter));
  return (onValue, onError) =>
    live((all) => onValue(all.filter(({ expiresAt }) => expiresAt > Date.now())), onError);
}

export function liveInvitationsTo(backend: Backend, email: string): Live<Invitation[]> {
  return livePending(backend, where('email', '==', email));
}

export function liveInvitationsFrom(backend: Backend, orgId: string): Live<Invitation[]> {
  return livePending(backend, where('orgId', '==', orgId));
}

export function inviteMembers(
  backend: Backend,
  orgId: string,
  emails: string[],
): Promise<ResponseOf<'inviteMembers'>> {
  return call(backend, 'inviteMembers', { orgId, emails });
}

export function withdrawInvitation(backend: Backend, invitationId: string): Promise<void> {
  return call(backend, 'withdrawInvitation', { invitationId });
}

export function answerInvitation(
  backend: Backend,
  invitationId: string,
  accept: boolean,
): Promise<void> {
  return call(backend, 'answerInvitation', { invitationId, accept });
}
