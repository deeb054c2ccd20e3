import { aComment, inboxItems } from '../../../../../dev/testing/activity';
import { addMember, aTeam } from '../../../../../dev/testing/builders';
import { users } from '../../core/collections';
import { membershipOf } from '../../teams/membership';
import { eraseActivityOf } from '../erase';
import { followComment } from '../follow-comment';
import { followReaction } from '../follow-reaction';
import { withdrawTeamItems } from '../inbox';
import { recordView } from '../views';
import {
  aSharedRecording,
  change,
  changeRecording,
  comment,
  creationOf,
  deleteComment,
  react,
  server,
} from './scene';

async function anAnnouncedRecording() {
  const shared = await aSharedRecording({ status: 'processing' });
  await changeRecording(shared.ref, { status: 'ready' });
  return shared;
}

async function removeFrom(orgId, { uid }) {
  await membershipOf(server.db, orgId, uid).delete();
  await withdrawTeamItems(server.db, orgId, uid);
}

test('an item goes with its comment', async () => {
  const { id, owner, member } = await aSharedRecording();
  await comment(id, member, { body: 'Kept' });

  await deleteComment(await comment(id, member, { body: 'Regretted' }));

  expect(await inboxItems(server, owner)).toMatchObject([{ excerpt: 'Kept' }]);
});

test('a comment that was deleted before its trigger ran is never told', async () => {
  const { id, owner, member } = await aSharedRecording();
  const root = await aComment(server, id, member);
  const creation = await creationOf(root);
  await comment(id, owner, { parentId: root.id });
  await deleteComment(root);

  await followComment(server, creation);

  expect(await inboxItems(server, owner)).toEqual([]);
});

test("an item goes with its actor's last reaction", async () => {
  const { id, owner, member } = await aSharedRecording();

  await followReaction(server, await change(await react(id, member), null));

  expect(await inboxItems(server, owner)).toEqual([]);
});

test("everyone's items go with their recording", async () => {
  const { id, ref, owner, member } = await anAnnouncedRecording();
  await comment(id, member);

  await changeRecording(ref, null);

  expect([await inboxItems(server, owner), await inboxItems(server, member)]).toEqual([[], []]);
});

test('only the owner keeps items about a recording that goes back to My Caps', async () => {
  const { id, ref, owner, member } = await anAnnouncedRecording();
  await comment(id, member);

  await changeRecording(ref, { spaceId: null });

  expect(await inboxItems(server, member)).toEqual([]);
  expect(await inboxItems(server, owner)).toHaveLength(1);
});

test('news of a recording moves with it to another organization', async () => {
  const { ref, owner, member } = await anAnnouncedRecording();
  const other = await aTeam(server);
  await addMember(server, other.orgId, owner);

  await changeRecording(ref, { orgId: other.orgId, spaceId: other.spaceId });

  expect(await inboxItems(server, member)).toEqual([]);
  expect(await inboxItems(server, other.member)).toMatchObject([{ kind: 'video' }]);
});

test("a removed member loses the team's items", async () => {
  const { orgId, member } = await anAnnouncedRecording();

  await removeFrom(orgId, member);

  expect(await inboxItems(server, member)).toEqual([]);
});

test('a removed member does not hear of replies to their old comment', async () => {
  const { id, orgId, owner, member } = await aSharedRecording();
  const root = await comment(id, member);
  await removeFrom(orgId, member);

  await comment(id, owner, { parentId: root.id });

  expect(await inboxItems(server, member)).toEqual([]);
});

test.each(['owner', 'member'])(
  "a late trigger tells nothing once the %s's account is gone",
  async (who) => {
    const shared = await aSharedRecording();
    const creation = await creationOf(await aComment(server, shared.id, shared.member));
    await users(server.db).doc(shared[who].uid).delete();

    await followComment(server, creation);

    expect(await inboxItems(server, shared.owner)).toEqual([]);
  },
);

test("erasing a user's activity leaves no document that names them", async () => {
  const { id, owner, member } = await aSharedRecording();
  await comment(id, owner, { parentId: (await comment(id, member)).id });
  await react(id, member);
  await recordView(server.db, id, { uid: member.uid });

  await eraseActivityOf(server.db, member.uid);

  for (const name of ['comments', 'reactions', 'views', 'dailyViews', 'inbox']) {
    const { docs } = await server.db.collectionGroup(name).get();
    expect(JSON.stringify(docs.map((found) => [found.id, found.data()]))).not.toContain(member.uid);
  }
});
