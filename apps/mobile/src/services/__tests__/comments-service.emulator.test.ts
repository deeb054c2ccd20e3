import { commentsOf } from '@showfinch/functions/src/core/collections';
import { aRecording } from '../../../../../dev/testing/builders';
import { connectApp } from '../../../../../dev/testing/isolated-app';
import { isolatedServer } from '../../../../../dev/testing/server';
import { aUser } from '../../../../../dev/testing/users';
import { addComment, newCommentId } from '../comments-service';

test('a comment sent again after a lost reply is posted once', async () => {
  const server = isolatedServer();
  const owner = await aUser(server);
  const { id: recordingId } = await aRecording(server, owner);
  const backend = await connectApp(server, owner.uid);
  const author = { ...owner, id: owner.uid, createdAt: 0 };
  const id = newCommentId(backend, recordingId);
  const comment = { id, recordingId, parentId: null, timestampMs: 0, body: 'Looks good' };
  await addComment(backend, author, comment);

  await addComment(backend, author, comment).finally(backend.close);

  expect((await commentsOf(server.db, recordingId).get()).size).toBe(1);
});
