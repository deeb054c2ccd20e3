import type { Caller } from '@showfinch/functions/src/core/caller';
import { invitations } from '@showfinch/functions/src/core/collections';
import type { Server } from '@showfinch/functions/src/core/server';
import { call } from '../testing/api';
import { aUser, type TestUser } from '../testing/users';

export const DEMO_PEOPLE = {
  sam: { displayName: 'Sam Sample', email: 'sam@example.test' },
  dana: { displayName: 'Dana Demo', email: 'dana@example.test' },
  theo: { displayName: 'Theo Tester', email: 'theo@example.test' },
};

export type Person = keyof typeof DEMO_PEOPLE;

export interface DemoTeam {
  orgId: string;
  spaceIds: { product: string; engineering: string };
  people: Record<Person, Caller>;
}

async function acceptInvitations({ db }: Server, user: TestUser): Promise<void> {
  const { docs } = await invitations(db).where('email', '==', user.email).get();
  for (const { id } of docs)
    await call('answerInvitation', { invitationId: id, accept: true }, user);
}

/** Sam founds the organization and invites the other two. */
export async function formTeam(server: Server): Promise<DemoTeam> {
  const sam = await aUser(server, DEMO_PEOPLE.sam);
  const dana = await aUser(server, DEMO_PEOPLE.dana);
  const theo = await aUser(server, DEMO_PEOPLE.theo);

  const { orgId, spaceId: product } = await call('createOrganization', { name: 'Demo Team' }, sam);
  await call('renameSpace', { spaceId: product, name: 'Product' }, sam);
  const { spaceId: engineering } = await call('createSpace', { orgId, name: 'Engineering' }, sam);

  await call('inviteMembers', { orgId, emails: [dana.email, theo.email] }, sam);
  for (const user of [dana, theo]) await acceptInvitations(server, user);
  return { orgId, spaceIds: { product, engineering }, people: { sam, dana, theo } };
}
