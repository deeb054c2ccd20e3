import type { Membership, Role } from '@showfinch/contracts';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import { organizations, spaces, type Doc } from '../core/collections';
import { membershipOf } from './membership';

const FIRST_ORGANIZATION_NAME = 'My team';
const FIRST_SPACE_NAME = 'General';

export function newMembership(orgId: string, user: Caller, role: Role): Doc<Membership> {
  const { uid, displayName, email } = user;
  return { orgId, userId: uid, role, displayName, email, createdAt: Timestamp.now() };
}

/** Makes an organization with one space, owned by its founder. */
export async function foundOrganization(
  db: Firestore,
  founder: Caller,
  name = FIRST_ORGANIZATION_NAME,
): Promise<{ orgId: string; spaceId: string }> {
  const organization = organizations(db).doc();
  const space = spaces(db).doc();
  const orgId = organization.id;
  const createdAt = Timestamp.now();
  await db
    .batch()
    .create(organization, { name, createdAt })
    .create(space, { orgId, name: FIRST_SPACE_NAME, createdAt })
    .create(membershipOf(db, orgId, founder.uid), newMembership(orgId, founder, 'owner'))
    .commit();
  return { orgId, spaceId: space.id };
}
