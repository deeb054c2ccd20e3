import { aComment } from '../../../../../dev/testing/activity';
import { aRecording, aTeam } from '../../../../../dev/testing/builders';
import { callOn, isolatedServer } from '../../../../../dev/testing/server';
import { documentsMentioning } from '../../../../../dev/testing/traces';
import { uniqueEmail } from '../../../../../dev/testing/users';
import { users } from '../../core/collections';
import { followRename } from '../follow-rename';

let server, owner;

beforeEach(async () => {
  server = isolatedServer();
  const { orgId, member, ...team } = await aTeam(server);
  owner = team.owner;
  await aRecording(server, owner);
  await aComment(server, (await aRecording(server, member)).id, owner);
  await callOn(server, 'inviteMembers', { orgId, emails: [uniqueEmail()] }, owner);
});

/** Gives the change as its trigger gets it. */
async function rename(displayName) {
  const ref = users(server.db).doc(owner.uid);
  const before = (await ref.get()).data();
  await ref.update({ displayName });
  return { id: owner.uid, before, after: { ...before, displayName } };
}

test('a new name reaches every document that had the old one', async () => {
  const named = await documentsMentioning(server, [owner.displayName]);

  await followRename(server, await rename('New Name'));

  expect(await documentsMentioning(server, ['New Name'])).toEqual(named);
});

test('a trigger that comes late does not bring an earlier name back', async () => {
  const earlier = await rename('Earlier Name');
  await followRename(server, await rename('Latest Name'));

  await followRename(server, earlier);

  expect(await documentsMentioning(server, ['Earlier Name'])).toEqual([]);
});
