import { recordings } from '@showfinch/functions/src/core/collections';
import { aPhone } from '../../../../../../dev/testing/app/phone';
import { aRecording, aTeam } from '../../../../../../dev/testing/builders';
import { aFolder } from '../../../../../../dev/testing/folders';
import { localServer } from '../../../../../../dev/testing/server';

const server = localServer();

/** My Caps with the folder "Demos", one recording in it and one outside. */
async function aPhoneWithAFolder() {
  const { owner } = await aTeam(server);
  const folderId = await aFolder(server, owner);
  await aRecording(server, owner, { title: 'Filed', folderId });
  const loose = await aRecording(server, owner, { title: 'Loose' });
  const phone = await aPhone(owner);
  await phone.see('Loose');
  const folderOfLoose = async () =>
    (await recordings(server.db).doc(loose.id).get()).get('folderId');
  return { phone, folderId, folderOfLoose };
}

test('a folder’s chip lists only its recordings', async () => {
  const { phone } = await aPhoneWithAFolder();

  await phone.tap('Demos');

  await phone.see('Filed');
  expect(phone.texts).not.toContain('Loose');
});

test('a folder made in a space reaches a teammate', async () => {
  const { owner, member } = await aTeam(server);
  const [phone, teammates] = [await aPhone(owner), await aPhone(member)];
  await teammates.tap('General');
  await phone.tap('General');

  await phone.tap('Folders');
  await phone.tap('New folder');
  await phone.type('Folder name', ' Launch ');
  await phone.tap('Create');

  expect(await teammates.see('Launch')).toBeOnTheScreen();
});

test('a folder is renamed', async () => {
  const { phone } = await aPhoneWithAFolder();

  await phone.tap('Folders');
  await phone.tap('Rename Demos');
  await phone.type('Folder name', 'Pitches');
  await phone.tap('Save');

  expect(await phone.see('Rename Pitches')).toBeOnTheScreen();
});

test('a blank name is refused beside its field', async () => {
  const { phone } = await aPhoneWithAFolder();

  await phone.tap('Folders');
  await phone.tap('New folder');
  await phone.type('Folder name', '   ');
  await phone.tap('Create');

  expect(await phone.see('Enter a name of 1 to 60 characters.')).toBeOnTheScreen();
});

test('a name that can’t be saved offline stays in its field', async () => {
  const { phone } = await aPhoneWithAFolder();
  await phone.tap('Folders');
  await phone.tap('New folder');
  await phone.type('Folder name', 'Launch');
  phone.ports.network.setOnline(false);

  await phone.tap('Create');

  await phone.see(/can’t reach its server/);
  expect(phone.view.getByDisplayValue('Launch')).toBeOnTheScreen();
});

test('a save fails, and does not look saved, when the phone only seems online', async () => {
  const { phone } = await aPhoneWithAFolder();
  await phone.tap('Folders');
  await phone.tap('New folder');
  await phone.type('Folder name', 'Launch');
  phone.radio.close();

  await phone.tap('Create');

  await phone.see(/can’t reach its server/);
  expect(phone.texts).not.toContain('Launch');
});

test('deleting the open folder shows all recordings again', async () => {
  const { phone } = await aPhoneWithAFolder();
  await phone.tap('Demos');

  await phone.tap('Folders');
  await phone.tap('Delete Demos');
  await phone.tap('Delete folder');
  await phone.see('No folders yet');
  await phone.tap('Back');

  await phone.see('Loose');
  expect(phone.texts).toContain('Filed');
});

test('a recording is moved to a folder from its Detail', async () => {
  const { phone, folderId, folderOfLoose } = await aPhoneWithAFolder();

  await phone.tap('Loose');
  await phone.tap('Move to folder');
  await phone.tap('Demos');

  await phone.see('Moved to Demos');
  expect(await folderOfLoose()).toBe(folderId);
});
