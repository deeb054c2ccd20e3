import { recordings } from '@showfinch/functions/src/core/collections';
import {
  aCreatorsPhone,
  aVideoFile,
  importFrom,
} from '../../../../../../dev/testing/app/capture-steps';
import {
  aPhoneAt,
  aPhoneWatching,
  detailLink,
  videoLoaded,
} from '../../../../../../dev/testing/app/watching';
import { localServer } from '../../../../../../dev/testing/server';
import { aTeamVideo } from '../../../../../../dev/testing/team-video';
import { waitFor } from '../../../../../../dev/testing/wait-for';

const { db } = localServer();

async function anOwnerAtDetail(fields = {}) {
  const { owner, recording } = await aTeamVideo(fields);
  const phone = await aPhoneWatching(detailLink(recording.id), owner);
  return { phone, recording, document: recordings(db).doc(recording.id) };
}

test('Copy link copies the link', async () => {
  const { phone, recording } = await anOwnerAtDetail();

  await phone.tap('Copy link');

  expect(phone.ports.clipboard.text).toBe(recording.shareUrl);
});

test('Share hands the link to the share sheet', async () => {
  const { phone, recording } = await anOwnerAtDetail();

  await phone.tap('Share');

  expect(phone.ports.shareSheet.offered).toEqual([
    { url: recording.shareUrl, title: recording.title },
  ]);
});

test('a new title is saved and shown', async () => {
  const { phone, document } = await anOwnerAtDetail();

  await phone.tap('Rename');
  await phone.type('Title', ' Launch plan ');
  await phone.tap('Save');

  await phone.seeNo('Title');
  await phone.see('Launch plan');
  expect((await document.get()).get('title')).toBe('Launch plan');
});

test('a video that another screen covered waits, paused, where it was', async () => {
  const { phone } = await anOwnerAtDetail();
  await phone.tap('Play');
  await phone.ports.video.playTo(42_000);

  await phone.tap('Move to folder');
  await waitFor(() => phone.ports.video.current() === null);
  await phone.tap('Back');

  await videoLoaded(phone);
  expect(phone.ports.video.current()).toMatchObject({ isPaused: true, positionMs: 42_000 });
});

test('the editor stays shut while an edit is being saved', async () => {
  const { phone } = await anOwnerAtDetail({ editState: 'queued' });

  await phone.see(/^Saving your edit/);
  expect(phone.view.getByRole('button', { name: 'Edit' })).toBeDisabled();
});

test('the owner is told when an edit fails', async () => {
  const { phone, document } = await anOwnerAtDetail({ editState: 'queued' });

  await document.update({ editState: 'failed' });

  expect(await phone.see(/^Your last edit couldn’t be saved/)).toBeOnTheScreen();
});

test('Delete removes the recording and returns to the Library', async () => {
  const { phone, document } = await anOwnerAtDetail();

  await phone.tap('Delete');
  await phone.tap('Delete recording');

  await phone.see('No recordings yet');
  expect((await document.get()).exists).toBe(false);
});

test('a take that the server does not know yet can be deleted offline', async () => {
  const phone = await aCreatorsPhone();
  await phone.see('No recordings yet');
  phone.ports.network.setOnline(false);
  await importFrom(phone, 'Files', [await aVideoFile('Standup.mp4')]);
  await phone.tap(/^Standup/);
  await phone.see(/^Your link will appear/);

  await phone.tap('Delete');
  await phone.tap('Delete recording');

  expect(await phone.see('No recordings yet')).toBeOnTheScreen();
});

test('Retry sends a failed upload again', async () => {
  const phone = await aCreatorsPhone();
  const put = jest
    .spyOn(phone.ports.files, 'put')
    .mockRejectedValue(new Error('The store is down'));
  await importFrom(phone, 'Files', [await aVideoFile('Standup.mp4')]);
  await phone.tap(/^Standup/);
  await waitFor(async () => {
    await phone.ports.clock.advance(4000);
    return phone.texts.includes('Retry');
  });
  put.mockRestore();

  await phone.tap('Retry');

  expect(await phone.see('Position')).toBeOnTheScreen();
});

test('a teammate’s recording opens in the Player instead', async () => {
  const { member, recording } = await aTeamVideo();

  const phone = await aPhoneAt(detailLink(recording.id), member);

  expect(await phone.see('Share the link')).toBeOnTheScreen();
});

test('a recording that no longer exists says so', async () => {
  const { owner } = await aTeamVideo();

  const phone = await aPhoneAt(detailLink('nosuchrecording00000'), owner);

  expect(await phone.see('This recording was deleted')).toBeOnTheScreen();
});
