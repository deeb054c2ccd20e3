import { Timestamp } from 'firebase-admin/firestore';
import { inboxItems } from '../../../../../dev/testing/activity';
import { addMember } from '../../../../../dev/testing/builders';
import { aUser } from '../../../../../dev/testing/users';
import { inboxOf } from '../../core/collections';
import { followComment } from '../follow-comment';
import { BURST_MS } from '../follow-reaction';
import { renameActor } from '../inbox';
import { aSharedRecording, changeRecording, comment, creationOf, react, server } from './scene';

async function changeOnlyItem({ uid }, fields) {
  const [item] = await inboxOf(server.db, uid).listDocuments();
  await item.update(fields);
}

test('members hear of a video in their space once it is ready', async () => {
  const { id, ref, member } = await aSharedRecording({ status: 'processing' });

  await changeRecording(ref, { status: 'ready' });

  expect(await inboxItems(server, member)).toMatchObject([
    { kind: 'video', recordingId: id, actorName: 'Olive Owner', read: false },
  ]);
});

test('members hear of a video that is moved into their space', async () => {
  const { ref, spaceId, member } = await aSharedRecording({ spaceId: null });

  await changeRecording(ref, { spaceId });

  expect(await inboxItems(server, member)).toMatchObject([{ kind: 'video' }]);
});

test.each([
  ['that does not play yet', { status: 'uploading' }, { status: 'processing' }],
  ['in My Caps', { status: 'processing', spaceId: null }, { status: 'ready' }],
  ['that only gains a view', {}, { viewCount: 1 }],
])('members do not hear of a video %s', async (_, before, after) => {
  const { ref, member } = await aSharedRecording(before);

  await changeRecording(ref, after);

  expect(await inboxItems(server, member)).toEqual([]);
});

test('the owner hears of a comment, with its moment and its words', async () => {
  const { id, owner, member } = await aSharedRecording();

  await comment(id, member, { body: 'Why blue?', timestampMs: 42_000 });

  expect(await inboxItems(server, owner)).toMatchObject([
    { kind: 'comment', actorName: 'Max Member', excerpt: 'Why blue?', timestampMs: 42_000 },
  ]);
});

test("a reply to the owner's own comment makes one item", async () => {
  const { id, owner, member } = await aSharedRecording();
  const root = await comment(id, owner);

  await comment(id, member, { parentId: root.id });

  expect(await inboxItems(server, owner)).toMatchObject([{ kind: 'reply' }]);
});

test('someone who replied hears of the next reply in that thread', async () => {
  const { id, orgId, owner, member } = await aSharedRecording();
  const third = await aUser(server);
  await addMember(server, orgId, third);
  const root = await comment(id, owner);
  await comment(id, member, { parentId: root.id });

  await comment(id, third, { parentId: root.id });

  expect(await inboxItems(server, member)).toMatchObject([{ kind: 'reply', actorId: third.uid }]);
});

test('nobody hears of what they did themselves', async () => {
  const { id, ref, owner } = await aSharedRecording({ status: 'processing' });

  await changeRecording(ref, { status: 'ready' });
  await comment(id, owner, { parentId: (await comment(id, owner)).id });
  await react(id, owner);

  expect(await inboxItems(server, owner)).toEqual([]);
});

test('a burst of reactions makes one item', async () => {
  const { id, owner, member } = await aSharedRecording();

  for (const timestampMs of [1000, 2000, 3000]) await react(id, member, { timestampMs });

  expect(await inboxItems(server, owner)).toMatchObject([{ kind: 'reaction', timestampMs: 1000 }]);
});

test('a reaction long after a burst is news again', async () => {
  const { id, owner, member } = await aSharedRecording();
  await react(id, member);
  await changeOnlyItem(owner, {
    read: true,
    createdAt: Timestamp.fromMillis(Date.now() - 2 * BURST_MS),
  });

  await react(id, member, { emoji: '🎉' });

  expect(await inboxItems(server, owner)).toMatchObject([{ excerpt: '🎉', read: false }]);
});

test('a trigger that runs again leaves a read item read', async () => {
  const { id, owner, member } = await aSharedRecording();
  const posted = await comment(id, member);
  await changeOnlyItem(owner, { read: true });

  await followComment(server, await creationOf(posted));

  expect(await inboxItems(server, owner)).toMatchObject([{ read: true }]);
});

test("an item follows its recording's title", async () => {
  const { id, ref, owner, member } = await aSharedRecording();
  await comment(id, member);

  await changeRecording(ref, { title: 'Final cut' });

  expect(await inboxItems(server, owner)).toMatchObject([{ recordingTitle: 'Final cut' }]);
});

test("an item follows its actor's name", async () => {
  const { id, owner, member } = await aSharedRecording();
  await comment(id, member);

  await renameActor(server.db, member.uid, 'Maxine');

  expect(await inboxItems(server, owner)).toMatchObject([{ actorName: 'Maxine' }]);
});
