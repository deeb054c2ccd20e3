import { refusalOf } from '../../../../../dev/testing/api';
import { aRecording, aTeam, recordingFields } from '../../../../../dev/testing/builders';
import { aFolder } from '../../../../../dev/testing/folders';
import { callOn, isolatedServer } from '../../../../../dev/testing/server';
import { folders, recordings } from '../../core/collections';

async function aTeamFolder() {
  const server = isolatedServer();
  const { owner, member, orgId, spaceId } = await aTeam(server);
  const folderId = await aFolder(server, member, { orgId, spaceId });
  return { server, owner, member, folderId, inFolder: { orgId, spaceId, folderId } };
}

test('a deleted folder is gone', async () => {
  const { server, member, folderId } = await aTeamFolder();

  await callOn(server, 'deleteFolder', { folderId }, member);

  expect((await folders(server.db).doc(folderId).get()).exists).toBe(false);
});

test('a teammate’s recording moves to the root of its space', async () => {
  const { server, owner, member, folderId, inFolder } = await aTeamFolder();
  const { id } = await aRecording(server, owner, inFolder);

  await callOn(server, 'deleteFolder', { folderId }, member);

  const recording = await recordings(server.db).doc(id).get();
  expect(recording.data()).toMatchObject({ ...inFolder, folderId: null });
});

test('all of 1,000 recordings move to the root', async () => {
  const { server, member, folderId, inFolder } = await aTeamFolder();
  const batch = server.db.batch();
  for (let made = 0; made < 1000; made += 1) {
    const { id, ...fields } = recordingFields(server, member, inFolder);
    batch.set(recordings(server.db).doc(id), fields);
  }
  await batch.commit();

  await callOn(server, 'deleteFolder', { folderId }, member);

  const atRoot = await recordings(server.db).where('folderId', '==', null).count().get();
  expect(atRoot.data().count).toBe(1000);
});

test('only its owner deletes a folder', async () => {
  const { server, owner, folderId } = await aTeamFolder();

  expect(await refusalOf(callOn(server, 'deleteFolder', { folderId }, owner))).toBe('notOwner');
});
