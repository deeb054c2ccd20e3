import { refusalOf } from '../../../../../dev/testing/api';
import { callOn } from '../../../../../dev/testing/server';
import { daysFromNow } from '../days';
import { ANONYMOUS_VIEWERS, recordView } from '../views';
import { aSharedRecording, fieldOf, server } from './scene';

test('fifty viewers at once, at one address, give a count of exactly 50', async () => {
  const { id, shareSlug, owner } = await aSharedRecording();
  const viewerIds = Array.from({ length: 50 }, (_, index) => `viewer-${index}`);

  await Promise.all(
    viewerIds.map((viewerId) => callOn(server, 'countView', { shareSlug, viewerId })),
  );

  const stats = await callOn(server, 'getRecordingStats', { recordingId: id }, owner);
  expect([stats.totals.viewCount, stats.viewsByDay.at(-1).views]).toEqual([50, 50]);
});

test('one address cannot add views without end by making up ids', async () => {
  const { ref, shareSlug } = await aSharedRecording();
  const lowered = jest.replaceProperty(ANONYMOUS_VIEWERS, 'uses', 3);

  for (const viewerId of 'abcde') {
    await refusalOf(callOn(server, 'countView', { shareSlug, viewerId }));
  }
  lowered.restore();

  expect(await fieldOf(ref, 'viewCount')).toBe(3);
});

test('a member who plays it twice in a day, on any device, counts once', async () => {
  const { ref, shareSlug, member } = await aSharedRecording();

  await callOn(server, 'countView', { shareSlug, viewerId: 'phone' }, member);
  await callOn(server, 'countView', { shareSlug, viewerId: 'laptop' }, member);

  expect(await fieldOf(ref, 'viewCount')).toBe(1);
});

test('a signed-out viewer who plays it twice in a day counts once', async () => {
  const { ref, shareSlug } = await aSharedRecording();

  await callOn(server, 'countView', { shareSlug, viewerId: 'browser' });
  await callOn(server, 'countView', { shareSlug, viewerId: 'browser' });

  expect(await fieldOf(ref, 'viewCount')).toBe(1);
});

test('a viewer counts again on the next day', async () => {
  const { id, ref, shareSlug, member } = await aSharedRecording();
  await recordView(server.db, id, { uid: member.uid }, daysFromNow(-1));

  await callOn(server, 'countView', { shareSlug }, member);

  expect(await fieldOf(ref, 'viewCount')).toBe(2);
});

test('the owner is not counted', async () => {
  const { ref, shareSlug, owner } = await aSharedRecording();

  await callOn(server, 'countView', { shareSlug }, owner);

  expect(await fieldOf(ref, 'viewCount')).toBe(0);
});

test('someone who may not watch cannot add a view', async () => {
  const { shareSlug } = await aSharedRecording({ visibility: 'private' });

  expect(await refusalOf(callOn(server, 'countView', { shareSlug }))).toBe('privateRecording');
});
