import { DELETED_COMMENT, REACTION_EMOJI } from '@showfinch/contracts';
import { aComment, aReaction } from '../../../../../dev/testing/activity';
import { commentsOf } from '../../core/collections';
import { followComment } from '../follow-comment';
import { followReaction } from '../follow-reaction';
import {
  aSharedRecording,
  change,
  comment,
  creationOf,
  deleteComment,
  fieldOf,
  react,
  server,
} from './scene';

async function commentIds(recordingId) {
  return (await commentsOf(server.db, recordingId).orderBy('createdAt').get()).docs.map(
    ({ id }) => id,
  );
}

test('a comment whose trigger runs twice counts once', async () => {
  const { id, ref, member } = await aSharedRecording();
  const creation = await creationOf(await aComment(server, id, member));

  await followComment(server, creation);
  await followComment(server, creation);

  expect(await fieldOf(ref, 'commentCount')).toBe(1);
});

test('a comment whose deletion is delivered before its creation is not counted', async () => {
  const { id, ref, member } = await aSharedRecording();
  const posted = await aComment(server, id, member);
  const creation = await creationOf(posted);

  await followComment(server, await change(posted, DELETED_COMMENT));
  await followComment(server, creation);

  expect(await fieldOf(ref, 'commentCount')).toBe(0);
});

test('a placeholder is not counted, and its reply is', async () => {
  const { id, ref, owner, member } = await aSharedRecording();
  const root = await comment(id, member);
  await comment(id, owner, { parentId: root.id });

  await deleteComment(root);

  expect(await fieldOf(ref, 'commentCount')).toBe(1);
});

test('reactions sent at once are all counted', async () => {
  const { id, ref, owner } = await aSharedRecording();

  await Promise.all(REACTION_EMOJI.map((emoji) => react(id, owner, { emoji })));

  expect(await fieldOf(ref, 'reactionCount')).toBe(REACTION_EMOJI.length);
});

test('a reaction whose removal is delivered twice is taken off once', async () => {
  const { id, ref, owner, member } = await aSharedRecording();
  await react(id, owner);
  const removal = await change(await react(id, member), null);

  await followReaction(server, removal);
  await followReaction(server, removal);

  expect(await fieldOf(ref, 'reactionCount')).toBe(1);
});

test.each([
  ['comment', aComment, followComment],
  ['reaction', aReaction, followReaction],
])("a %s's late trigger does not bring a deleted recording back", async (_, add, follow) => {
  const { id, ref, member } = await aSharedRecording();
  const creation = await creationOf(await add(server, id, member));
  await ref.delete();

  await follow(server, creation);

  expect((await ref.get()).exists).toBe(false);
});

test('a deleted comment without replies is removed', async () => {
  const { id, member } = await aSharedRecording();

  await deleteComment(await comment(id, member));

  expect(await commentIds(id)).toEqual([]);
});

test('a deleted comment with a reply stays as a placeholder', async () => {
  const { id, owner, member } = await aSharedRecording();
  const root = await comment(id, member);
  const reply = await comment(id, owner, { parentId: root.id });

  await deleteComment(root);

  expect(await commentIds(id)).toEqual([root.id, reply.id]);
});

test('a placeholder goes with its last reply', async () => {
  const { id, owner, member } = await aSharedRecording();
  const root = await comment(id, member);
  const reply = await comment(id, owner, { parentId: root.id });
  await deleteComment(root);

  await deleteComment(reply);

  expect(await commentIds(id)).toEqual([]);
});

test('a comment outlives its last reply', async () => {
  const { id, owner, member } = await aSharedRecording();
  const root = await comment(id, member);

  await deleteComment(await comment(id, owner, { parentId: root.id }));

  expect(await commentIds(id)).toEqual([root.id]);
});
