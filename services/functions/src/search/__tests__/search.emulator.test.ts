import { MAX_SEARCH_HITS } from '@showfinch/contracts';
import { Timestamp } from 'firebase-admin/firestore';
import { refusalOf } from '../../../../../dev/testing/api';
import { aRecording, aTeam } from '../../../../../dev/testing/builders';
import { callOn, isolatedServer } from '../../../../../dev/testing/server';
import { aTranscript } from '../../../../../dev/testing/transcript';
import { aUser } from '../../../../../dev/testing/users';
import { insightsOf, recordings } from '../../core/collections';
import { indexRecording, searchIndex, updateSearchEntry } from '../search-index';

let server, team, space;
const MY_CAPS = { orgId: null, spaceId: null };

beforeEach(async () => {
  server ??= isolatedServer();
  team = await aTeam(server);
  space = { orgId: team.orgId, spaceId: team.spaceId };
});

async function indexed({ said = [], ...fields }) {
  const { id } = await aRecording(server, team.owner, { ...space, ...fields });
  const insights = { version: 1, transcript: aTranscript(said), summary: null, chapters: [] };
  await insightsOf(server.db, id).set(insights);
  await updateSearchEntry(server.db, id);
  return recordings(server.db).doc(id);
}

/** Makes a change to a recording, and then delivers its trigger. */
async function followed(ref, change) {
  const before = (await ref.get()).data();
  await change();
  await indexRecording(server, { id: ref.id, before, after: (await ref.get()).data() });
}

const cutAllSpeech = (ref) =>
  Promise.all([insightsOf(server.db, ref.id).delete(), ref.update({ version: 2 })]);

async function search(query, context = space, user = team.member) {
  return (await callOn(server, 'searchRecordings', { ...context, query }, user)).hits;
}

const titlesFound = async (...args) => (await search(...args)).map((hit) => hit.recording.title);
const onDay = (day) => Timestamp.fromDate(new Date(2026, 0, day));

describe('what is found', () => {
  test('a title hit has no line', async () => {
    await indexed({ title: 'Café budget', said: ['The budget is fine.'] });

    expect(await search('CAFE bud')).toMatchObject([{ line: null }]);
  });

  test('a spoken hit gives the line with the most of the words', async () => {
    await indexed({ said: ['The invoice is here.', 'The late invoice is paid.', 'It is late.'] });

    const [{ line }] = await search('invoice late');

    expect(line.text).toBe('The late invoice is paid.');
  });

  test('every word must match, in the title or in speech', async () => {
    await indexed({ title: 'Monday update', said: ['The invoice is paid.'] });
    await indexed({ title: 'Friday update', said: ['The invoice is late.'] });

    expect(await titlesFound('monday invoice')).toEqual(['Monday update']);
  });

  test('title hits come first, and then the newest', async () => {
    await indexed({ title: 'Older', said: ['The budget.'], createdAt: onDay(2) });
    await indexed({ title: 'Newer', said: ['The budget.'], createdAt: onDay(3) });
    await indexed({ title: 'Budget', createdAt: onDay(1) });

    expect(await titlesFound('budget')).toEqual(['Budget', 'Newer', 'Older']);
  });

  test('a pair of words is found behind many newer recordings that have one of them', async () => {
    await indexed({ title: 'Weekly budget', createdAt: onDay(1) });
    const others = ['Weekly', 'Budget'].flatMap((title) => Array(MAX_SEARCH_HITS).fill({ title }));
    await Promise.all(others.map(indexed));

    expect(await titlesFound('weekly budget')).toEqual(['Weekly budget']);
  });

  test('the last word of two hours is found, though no word is said twice', async () => {
    const tenWords = (line) => Array.from({ length: 10 }, (_, at) => `w${line}x${at}`).join(' ');
    await indexed({ said: Array.from({ length: 1800 }, (_, line) => tenWords(line)) });

    expect(await search('w1799x9')).toMatchObject([{ line: { text: tenWords(1799) } }]);
  });

  test.each(['constructor', '__name__', 'a.b/c`d', 'a b c d e f g h i j k l m n o p'])(
    '"%s" is searched as plain text',
    async (text) => {
      await indexed({ title: text });

      expect(await titlesFound(text)).toEqual([text]);
    },
  );

  test('a query with no words finds nothing', async () => {
    await indexed({ title: 'Budget?' });

    expect(await search(' ? ')).toEqual([]);
  });
});

describe('who finds it', () => {
  test('My Caps finds what I own in any space', async () => {
    await indexed({ title: 'Budget' });

    expect(await titlesFound('budget', MY_CAPS, team.owner)).toEqual(['Budget']);
  });

  test("My Caps leaves out a teammate's recording", async () => {
    await indexed({ title: 'Budget' });

    expect(await search('budget', MY_CAPS)).toEqual([]);
  });

  test('an outsider is refused, though they name an organization of their own', async () => {
    const { orgId, owner } = await aTeam(server);

    expect(await refusalOf(search('budget', { ...space, orgId }, owner))).toBe('notMember');
  });

  test('someone with no organization can search their own', async () => {
    const loner = await aUser(server);
    await indexed({ title: 'Budget', ownerId: loner.uid, ...MY_CAPS });

    expect(await titlesFound('budget', MY_CAPS, loner)).toEqual(['Budget']);
  });
});

describe('after a change', () => {
  test('a renamed recording is found by its new title', async () => {
    const ref = await indexed({ title: 'Budget' });
    await followed(ref, () => ref.update({ title: 'Forecast' }));

    expect(await titlesFound('forecast')).toEqual(['Forecast']);
  });

  test('a recording moved into a space is found there', async () => {
    const ref = await indexed({ title: 'Budget', spaceId: null });
    await followed(ref, () => ref.update(space));

    expect(await titlesFound('budget')).toEqual(['Budget']);
  });

  test.each([
    ['a rename', { title: 'Salary' }, (ref) => ref.update({ title: 'Notes' })],
    ['a move', { title: 'Salary' }, (ref) => ref.update({ spaceId: null })],
    ['a deletion', { title: 'Salary' }, (ref) => ref.delete()],
    ['an edit', { said: ['Her salary.'] }, cutAllSpeech],
  ])('%s hides a hit before the index has caught up', async (_, fields, change) => {
    await change(await indexed(fields));

    expect(await search('salary')).toEqual([]);
  });

  test('the index keeps no word that an edit cut', async () => {
    const ref = await indexed({ said: ['Her bonus.'] });
    await followed(ref, () => cutAllSpeech(ref));

    expect((await searchIndex(server.db).where('anywhere.bonus', '==', true).get()).size).toBe(0);
  });

  test('the index keeps nothing of a deleted recording', async () => {
    const ref = await indexed({ title: 'Budget' });
    await followed(ref, () => ref.delete());

    expect((await searchIndex(server.db).where('recordingId', '==', ref.id).get()).size).toBe(0);
  });
});
