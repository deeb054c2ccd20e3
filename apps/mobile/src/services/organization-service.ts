import type { Membership, ResponseOf, SharedRecordings } from '@showfinch/contracts';
import { collection, getCountFromServer, query, where, type Query } from 'firebase/firestore';
import type { Backend } from './backend';
import { call } from './call';
import { rethrow } from './firebase-errors';
import { liveQuery, type Live } from './live';

function membersOf({ db }: Backend, orgId: string): Query {
  return query(collection(db, 'memberships'), where('orgId', '==', orgId));
}

export function liveMembers(backend: Backend, orgId: string): Live<Membership[]> {
  return liveQuery(membersOf(backend, orgId));
}

export async function countMembers(backend: Backend, orgId: string): Promise<number> {
  return (await getCountFromServer(membersOf(backend, orgId)).catch(rethrow)).data().count;
}

export async function countSharedRecordings(
  backend: Backend,
  scope: SharedRecordings,
): Promise<number> {
  return (await call(backend, 'countSharedRecordings', scope)).count;
}

export function createOrganization(
  backend: Backend,
  name: string,
): Promise<ResponseOf<'createOrganization'>> {
  return call(backend, 'createOrganization', { name });
}

export function renameOrganization(backend: Backend, orgId: string, name: string): Promise<void> {
  return call(backend, 'renameOrganization', { orgId, name });
}

export function transferOrganization(
  backend: Backend,
  { orgId, userId }: Membership,
): Promise<void> {
  return call(backend, 'transferOrganization', { orgId, userId });
}

export function deleteOrganization(backend: Backend, orgId: string): Promise<void> {
  return call(backend, 'deleteOrganization', { orgId });
}

export function leaveOrganization(backend: Backend, orgId: string): Promise<void> {
  return call(backend, 'leaveOrganization', { orgId });
}

export function removeMember(backend: Backend, { orgId, userId }: Membership): Promise<void> {
  return call(backend, 'removeMember', { orgId, userId });
}

export async function createSpace(backend: Backend, orgId: string, name: string): Promise<void> {
  await call(backend, 'createSpace', { orgId, name });
}

export function renameSpace(backend: Backend, spaceId: string, name: string): Promise<void> {
  return call(backend, 'renameSpace', { spaceId, name });
}

export function deleteSpace(backend: Backend, spaceId: string): Promise<void> {
  return call(backend, 'deleteSpace', { spaceId });
}
