import { refusalOf } from '../../../../../dev/testing/api';
import { aRecording, aTeam } from '../../../../../dev/testing/builders';
import { callOn, isolatedServer } from '../../../../../dev/testing/server';
import { admit, PASSWORD_GUESSES } from '../access';
import { issueUnlock, passwordLockOf } from '../password-lock';
import { ACCESS_TABLE, VIEWERS } from './access-table';

const server = isolatedServer();
let team, outsider;

beforeAll(async () => {
  team = await aTeam(server);
  outsider = (await aTeam(server)).owner;
});

async function aSharedRecording({ visibility = 'public', password = null, inSpace = true }) {
  const { orgId, spaceId, owner } = team;
  const fields = {
    orgId,
    spaceId: inSpace ? spaceId : null,
    playbackKey: null,
    thumbnailKey: null,
  };
  const recording = await aRecording(server, owner, fields);
  await callOn(server, 'setSharing', { recordingId: recording.id, visibility, password }, owner);
  return recording;
}

async function outcomeOf({ shareSlug }, viewer, password = undefined) {
  const opening = callOn(server, 'openRecording', { shareSlug, password }, viewer);
  return (await refusalOf(opening)) ?? 'plays';
}

function guess({ shareSlug }, password, from) {
  return refusalOf(admit(server.db, shareSlug, { caller: null, password, ...from }));
}

test.each(ACCESS_TABLE)(
  'for %s, a %s recording with password %p: %s',
  async (who, visibility, password, outcome) => {
    const { inSpace, among } = VIEWERS[who];
    const recording = await aSharedRecording({ visibility, password, inSpace });

    expect(await outcomeOf(recording, among({ ...team, outsider }))).toBe(outcome);
  },
);

test.each([
  ['its owner', 'owner'],
  ['a member of its space', 'member'],
  ['another member of its organization', 'guest'],
  ['someone signed out', 'guest'],
])('%s has the role %s', async (who, role) => {
  const { inSpace, among } = VIEWERS[who];
  const { shareSlug } = await aSharedRecording({ inSpace });

  expect(
    await callOn(server, 'openRecording', { shareSlug }, among({ ...team, outsider })),
  ).toMatchObject({ role });
});

test.each(['0123456789', 'cut', '../users/x'])('the slug %p is not found', async (shareSlug) => {
  expect(await outcomeOf({ shareSlug }, null)).toBe('notFound');
});

describe('a password', () => {
  test.each(['public', 'private'])('opens a %s recording', async (visibility) => {
    const recording = await aSharedRecording({ visibility, password: 'abcd' });

    expect(await outcomeOf(recording, null, 'abcd')).toBe('plays');
  });

  test('is wrong in another letter case', async () => {
    const recording = await aSharedRecording({ password: 'abcd' });

    expect(await outcomeOf(recording, null, 'Abcd')).toBe('wrongPassword');
  });

  test('is right however a keyboard encodes it', async () => {
    const recording = await aSharedRecording({ password: 'caf\u00e9 12' });

    expect(await outcomeOf(recording, null, 'cafe\u0301 １２')).toBe('plays');
  });

  test('is right with the spaces that a paste brings', async () => {
    const recording = await aSharedRecording({ password: 'open sesame ' });

    expect(await outcomeOf(recording, null, ' open\u00a0sesame\n')).toBe('plays');
  });

  test('lets in thirty people who enter it at once from one address', async () => {
    const recording = await aSharedRecording({ password: 'abcd' });

    const entries = Array.from({ length: 30 }, () =>
      guess(recording, 'abcd', { address: 'office' }),
    );

    expect(await Promise.all(entries)).toEqual(Array(30).fill(null));
  });

  test('is asked for again when its unlock has run out', async () => {
    const recording = await aSharedRecording({ password: 'abcd' });
    const lock = (await passwordLockOf(server.db, recording.id).get()).data();
    const from = { address: 'home', unlock: issueUnlock(lock, Date.now() - 1) };

    expect(await guess(recording, undefined, from)).toBe('passwordRequired');
  });
});

describe('after a run of wrong guesses', () => {
  let recording;

  beforeAll(async () => {
    recording = await aSharedRecording({ password: 'abcd' });
    for (let count = 0; count < PASSWORD_GUESSES.uses; count++) {
      await guess(recording, `wrong ${count}`, { address: 'guesser' });
    }
  });

  test('the guesser is refused even the right password', async () => {
    expect(await guess(recording, 'abcd', { address: 'guesser' })).toBe('tooManyRequests');
  });

  test('someone at another address still gets in', async () => {
    expect(await guess(recording, 'abcd', { address: 'elsewhere' })).toBeNull();
  });

  test('someone signed in at the same address still gets in', async () => {
    expect(await guess(recording, 'abcd', { address: 'guesser', caller: outsider })).toBeNull();
  });
});
