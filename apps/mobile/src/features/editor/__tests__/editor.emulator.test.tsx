import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { aComment } from '../../../../../../dev/testing/activity';
import type { Phone } from '../../../../../../dev/testing/app/phone';
import {
  adjust,
  aPhoneWatching,
  detailLink,
  videoLoaded,
} from '../../../../../../dev/testing/app/watching';
import { localServer } from '../../../../../../dev/testing/server';
import { aTeamVideo, giveInsights } from '../../../../../../dev/testing/team-video';
import { aTranscript } from '../../../../../../dev/testing/transcript';
import { apiOverHttp, uploadFile } from '../../../../../../dev/testing/uploads';
import { aUser, type TestUser } from '../../../../../../dev/testing/users';
import { makeVideo } from '../../../../../../dev/testing/video';
import { recordings } from '@showfinch/functions/src/core/collections';

const server = localServer();

async function openEditor(id: string, owner: TestUser) {
  const phone = await aPhoneWatching(detailLink(id), owner);
  await phone.tap('Edit');
  await phone.see('Trim start');
  await videoLoaded(phone);
  return phone;
}

async function anEditor(fields = {}) {
  const { owner, recording } = await aTeamVideo(fields);
  return { phone: await openEditor(recording.id, owner), recording };
}

/** The scrubber's step is 5 s. */
async function cutFrom10To20(phone: Phone) {
  await adjust(phone, 'Position', 2);
  await phone.tap('Split at playhead');
  await adjust(phone, 'Position', 2);
  await phone.tap('Split at playhead');
  await phone.tap('Delete the selected part');
}

test('after cutting 10–20 s, a comment at 0:42 shows at 0:32', async () => {
  const owner = await aUser(server);
  const { recordingId } = await uploadFile(
    apiOverHttp(owner),
    await makeVideo({ seconds: 45, sound: false }),
  );
  await aComment(server, recordingId, owner, { timestampMs: 42_000 });
  const phone = await openEditor(recordingId, owner);

  await cutFrom10To20(phone);
  await phone.tap('Save');

  await phone.tap('Comments');
  expect(await phone.see('Go to 0:32', 90_000)).toBeOnTheScreen();
});

test('dragging a handle trims, and the length follows', async () => {
  const { phone } = await anEditor();
  const halfTheTimeline = 155;

  fireGestureHandler(getByGestureTestId('trim-endMs'), [
    { translationX: 0 },
    { translationX: -40 },
    { translationX: -halfTheTimeline },
  ]);

  expect(await phone.see('Length 0:30')).toBeOnTheScreen();
});

test('the preview jumps over what was cut', async () => {
  const { phone } = await anEditor();
  await cutFrom10To20(phone);
  await adjust(phone, 'Position', -3);
  await phone.tap('Play');

  await phone.ports.video.playTo(10_020);

  expect(phone.ports.video.current()?.positionMs).toBe(20_000);
});

test('Undo brings a cut back', async () => {
  const { phone } = await anEditor();
  await cutFrom10To20(phone);
  await phone.see('Length 0:50');

  await phone.tap('Undo');

  expect(await phone.see('Length 1:00')).toBeOnTheScreen();
});

test('a zoomed timeline follows the playhead', async () => {
  const { phone } = await anEditor();
  await phone.tap('Zoom in');
  await phone.seeNo('Trim end');

  await phone.ports.video.playTo(55_000);

  expect(await phone.see('Trim end')).toBeOnTheScreen();
});

test('Remove silences shows its cuts on the timeline', async () => {
  const { phone, recording } = await anEditor({ durationMs: 9000 });
  const sound = "sine=frequency=440,volume=0:enable='between(t,3,6)'";
  await server.objects.putFile(
    recording.playbackKey,
    await makeVideo({ seconds: 9, sound }),
    'video/mp4',
  );

  await phone.tap('Remove silences');

  expect(await phone.see('Cut, 0:03 to 0:05')).toBeOnTheScreen();
});

test('striking out a transcript line cuts it', async () => {
  const { phone, recording } = await anEditor();
  await giveInsights(recording.id, { transcript: aTranscript(['Hello.', 'Um, wait.', 'Right.']) });

  await phone.tap('Cut by transcript');
  await phone.tap('Um, wait.');
  await phone.tap('Cut by transcript');

  expect(await phone.see('Cut, 0:04 to 0:08')).toBeOnTheScreen();
});

test('the original can be restored', async () => {
  const { phone, recording } = await anEditor({
    durationMs: 4000,
    masterDurationMs: 9000,
    keptRanges: [{ startMs: 0, endMs: 4000 }],
  });
  await server.objects.putFile(recording.sourceKey, await makeVideo({ seconds: 9 }), 'video/mp4');

  await phone.tap('Restore the original');
  await phone.tap('Restore');

  await phone.see('Copy link');
  expect(await phone.see('0:09')).toBeOnTheScreen();
});

test('a refused save says why and keeps the cuts', async () => {
  const { phone, recording } = await anEditor();
  await cutFrom10To20(phone);
  await recordings(server.db).doc(recording.id).update({ editState: 'queued' });

  await phone.tap('Save');

  await phone.see(/^Another edit is still being saved/);
  expect(phone.texts).toContain('Length 0:50');
});

test('leaving with unsaved cuts asks first', async () => {
  const { phone } = await anEditor();
  await cutFrom10To20(phone);

  await phone.tap('Back');

  expect(await phone.see('Discard your edit?')).toBeOnTheScreen();
});
