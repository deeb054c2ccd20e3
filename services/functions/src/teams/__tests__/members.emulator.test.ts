import { refusalOf } from '../../../../../dev/testing/api';
import { aRecording, aTeam, recordingFields } from '../../../../../dev/testing/builders';
import { callOn, isolatedServer } from '../../../../../dev/testing/server';
import { folders, recordings } from '../../core/collections';
import { resolveContext } from '../membership';

const server = isolatedServer();
const { db } = server;
let orgId, spaceId, owner, member;

beforeEach(async () => {
  ({ orgId, spaceId, owner, member } = await aTeam(server));
});

const removeMember = () => callOn(server, 'removeMember', { orgId, userId: member.uid }, owner);
const leave = (user) => callOn(server, 'leaveOrganization', { orgId }, user);
const stored = async ({ id }) => (await recordings(db).doc(id).get()).data();

test("a removed member is refused the space's private recordings at once", async () => {
  const { shareSlug } = await aRecording(server, owner, { orgId, spaceId, visibility: 'private' });

  await removeMember();

  const opening = callOn(server, 'openRecording', { shareSlug }, member);
  expect(await refusalOf(opening)).toBe('privateRecording');
});

test("a removed member's next recording goes to My Caps", async () => {
  await removeMember();

  const context = await resolveContext(db, { orgId, spaceId }, member.uid);
  expect(context).toEqual({ orgId: null, spaceId: null });
});

test("a leaver's recordings go back to their My Caps", async () => {
  const recording = await aRecording(server, member, { orgId, spaceId, folderId: 'demos' });

  await leave(member);

  expect(await stored(recording)).toMatchObject({ orgId: null, spaceId: null, folderId: null });
});

test("a leaver's unshared recording loses the organization but keeps its folder", async () => {
  const recording = await aRecording(server, member, { orgId, folderId: 'drafts' });

  await leave(member);

  expect(await stored(recording)).toMatchObject({ orgId: null, folderId: 'drafts' });
});

test("a leaver's teammates keep their recordings in the space", async () => {
  const recording = await aRecording(server, owner, { orgId, spaceId });

  await leave(member);

  expect(await stored(recording)).toMatchObject({ orgId, spaceId });
});

test("a leaver's folders in the space pass to the owner", async () => {
  const folder = await folders(db).add({ ownerId: member.uid, orgId, spaceId, name: 'Demos' });

  await leave(member);

  expect((await folder.get()).get('ownerId')).toBe(owner.uid);
});

test('a leaver takes all of 300 recordings along', async () => {
  const batch = db.batch();
  for (let count = 0; count < 300; count++) {
    const { id, ...fields } = recordingFields(server, member, { orgId, spaceId });
    batch.set(recordings(db).doc(id), fields);
  }
  await batch.commit();

  await leave(member);

  expect(await callOn(server, 'countSharedRecordings', { orgId }, owner)).toEqual({ count: 0 });
});

test('the owner must transfer the organization before leaving it', async () => {
  expect(await refusalOf(leave(owner))).toBe('ownsOrganization');
});
