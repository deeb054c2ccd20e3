import { refusalOf } from '../../../../../dev/testing/api';
import { aTeam } from '../../../../../dev/testing/builders';
import { callOn, localServer } from '../../../../../dev/testing/server';
import { aStoredRecording } from '../../../../../dev/testing/stored-recording';
import { ACCESS_TABLE, VIEWERS } from '../../sharing/__tests__/access-table';

const SIGNS = {
  plays: '<video',
  passwordRequired: 'This recording needs a password',
  privateRecording: 'This recording is private',
};
const server = localServer();
const made = {};
let team, outsider;

beforeAll(async () => {
  [team, { owner: outsider }] = await Promise.all([aTeam(server), aTeam(server)]);
});

async function aSharedRecording({ inSpace, ...sharing }) {
  const { orgId, spaceId, owner } = team;
  const recording = await aStoredRecording(server, owner, {
    orgId,
    spaceId: inSpace ? spaceId : null,
  });
  await callOn(server, 'setSharing', { recordingId: recording.id, ...sharing }, owner);
  return recording;
}

async function visit(who, visibility, password) {
  const { inSpace, among } = VIEWERS[who];
  const sharing = { inSpace, visibility, password };
  const { shareUrl } = await (made[JSON.stringify(sharing)] ??= aSharedRecording(sharing));
  const viewer = among({ ...team, outsider });
  const headers = viewer ? { Authorization: `Bearer ${viewer.idToken}` } : {};
  return { viewer, page: await (await fetch(shareUrl, { headers })).text() };
}

function outcomeWhenSignedOut(visibility, password) {
  if (password) return 'passwordRequired';
  return visibility === 'public' ? 'plays' : 'privateRecording';
}

describe.each(ACCESS_TABLE)(
  'for %s, a %s recording with password %p',
  (who, visibility, password, inApp) => {
    const onPage = outcomeWhenSignedOut(visibility, password);

    test(`on the page, which knows nobody: ${onPage}`, async () => {
      const { page } = await visit(who, visibility, password);

      expect(Object.keys(SIGNS).filter((outcome) => page.includes(SIGNS[outcome]))).toEqual([
        onPage,
      ]);
    });

    test(`through its "Open in Showfinch" link: ${inApp}`, async () => {
      const { page, viewer } = await visit(who, visibility, password);
      const [, shareSlug] = /href="showfinch:\/\/s\/(\w+)"/.exec(page);

      const refusal = await refusalOf(callOn(server, 'openRecording', { shareSlug }, viewer));

      expect(refusal ?? 'plays').toBe(inApp);
    });
  },
);
