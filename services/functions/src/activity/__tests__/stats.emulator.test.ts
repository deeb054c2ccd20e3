import { CHART_DAYS } from '@showfinch/contracts';
import { refusalOf } from '../../../../../dev/testing/api';
import { aRecording, aSpace, aTeam } from '../../../../../dev/testing/builders';
import { callOn } from '../../../../../dev/testing/server';
import { daysFromNow } from '../days';
import { recordView } from '../views';
import { aSharedRecording, changeRecording, server } from './scene';

const COUNTS = { viewCount: 5, commentCount: 2, reactionCount: 1 };

function viewDaysAgo(recordingId, days, anonymousId = 'viewer') {
  return recordView(server.db, recordingId, { anonymousId }, daysFromNow(-days));
}

async function viewsIn(context, user) {
  const { totals, viewsByDay } = await callOn(server, 'getStats', context, user);
  return { total: totals.viewCount, today: viewsByDay.at(-1).views };
}

test("a space's totals add up its recordings, whoever made them", async () => {
  const { orgId, spaceId, member } = await aSharedRecording(COUNTS);
  await aRecording(server, member, { orgId, spaceId, ...COUNTS });
  await aRecording(server, member, { orgId, spaceId: null, ...COUNTS });

  const { totals } = await callOn(server, 'getStats', { orgId, spaceId }, member);

  expect(totals).toEqual({ viewCount: 10, commentCount: 4, reactionCount: 2 });
});

test('the totals of My Caps add up all that I own, wherever it is', async () => {
  const { orgId, spaceId, owner, member } = await aSharedRecording(COUNTS);
  await aRecording(server, owner, COUNTS);
  await aRecording(server, member, { orgId, spaceId, ...COUNTS });

  const { totals } = await callOn(server, 'getStats', { orgId, spaceId: null }, owner);

  expect(totals).toEqual({ viewCount: 10, commentCount: 4, reactionCount: 2 });
});

test('the chart has each of the last 30 days, with the views of that day', async () => {
  const { id, orgId, spaceId, owner } = await aSharedRecording();
  await viewDaysAgo(id, CHART_DAYS);
  await viewDaysAgo(id, CHART_DAYS - 1);
  await viewDaysAgo(id, 0, 'first');
  await viewDaysAgo(id, 0, 'second');

  const { viewsByDay } = await callOn(server, 'getStats', { orgId, spaceId }, owner);

  expect(viewsByDay.map(({ views }) => views)).toEqual([1, ...Array(28).fill(0), 2]);
});

test('views move with their recording to another space', async () => {
  const { id, ref, orgId, spaceId, owner } = await aSharedRecording();
  const nextId = await aSpace(server, orgId);
  await viewDaysAgo(id, 0);

  await changeRecording(ref, { spaceId: nextId });

  expect(await viewsIn({ orgId, spaceId }, owner)).toEqual({ total: 0, today: 0 });
  expect(await viewsIn({ orgId, spaceId: nextId }, owner)).toEqual({ total: 1, today: 1 });
});

test('views go with a deleted recording', async () => {
  const { id, orgId, spaceId, owner } = await aSharedRecording();
  await viewDaysAgo(id, 0);

  await callOn(server, 'deleteRecording', { recordingId: id }, owner);

  expect(await viewsIn({ orgId, spaceId }, owner)).toEqual({ total: 0, today: 0 });
});

test("a member of another organization is refused a space's stats", async () => {
  const { spaceId } = await aSharedRecording();
  const { orgId, owner } = await aTeam(server);

  expect(await refusalOf(callOn(server, 'getStats', { orgId, spaceId }, owner))).toBe('notMember');
});

test('a teammate is refused the stats of a recording that is in no space', async () => {
  const { id, member } = await aSharedRecording({ spaceId: null });

  const attempt = callOn(server, 'getRecordingStats', { recordingId: id }, member);

  expect(await refusalOf(attempt)).toBe('notMember');
});
