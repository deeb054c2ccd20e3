import { DELETED_COMMENT } from '@showfinch/contracts';
import { aComment, aReaction } from '../../../../../dev/testing/activity';
import { aRecording, aTeam } from '../../../../../dev/testing/builders';
import { isolatedServer } from '../../../../../dev/testing/server';
import { recordings } from '../../core/collections';
import { followComment } from '../follow-comment';
import { followReaction } from '../follow-reaction';
import { followRecording } from '../follow-recording';

/** No trigger fires on it, so a test delivers each change when, and as often as, it likes. */
export const server = isolatedServer();

export async function aSharedRecording(fields = {}) {
  const team = await aTeam(server);
  const { orgId, spaceId, owner } = team;
  const { id, shareSlug } = await aRecording(server, owner, { orgId, spaceId, ...fields });
  return { ...team, id, shareSlug, ref: recordings(server.db).doc(id) };
}

export async function creationOf(ref) {
  return { id: ref.id, params: {}, before: undefined, after: (await ref.get()).data() };
}

/** Updates a document, or deletes it for null, and gives the change as its trigger would get it. */
export async function change(ref, fields) {
  const before = (await ref.get()).data();
  await (fields ? ref.update(fields) : ref.delete());
  return { ...(await creationOf(ref)), before };
}

export async function comment(recordingId, author, fields = {}) {
  const ref = await aComment(server, recordingId, author, fields);
  await followComment(server, await creationOf(ref));
  return ref;
}

export async function deleteComment(ref) {
  await followComment(server, await change(ref, DELETED_COMMENT));
}

export async function react(recordingId, user, fields = {}) {
  const ref = await aReaction(server, recordingId, user, fields);
  await followReaction(server, await creationOf(ref));
  return ref;
}

export async function changeRecording(ref, fields) {
  await followRecording(server, await change(ref, fields));
}

export async function fieldOf(ref, field) {
  return (await ref.get()).get(field);
}
