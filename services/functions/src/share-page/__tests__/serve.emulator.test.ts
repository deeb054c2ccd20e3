import { aRecording } from '../../../../../dev/testing/builders';
import { callOn, localServer } from '../../../../../dev/testing/server';
import { addInsights, aStoredRecording } from '../../../../../dev/testing/stored-recording';
import { aTranscript } from '../../../../../dev/testing/transcript';
import { aUser } from '../../../../../dev/testing/users';
import { recordings } from '../../core/collections';
import { PASSWORD_GUESSES } from '../../sharing/access';

const server = localServer();
let owner;

beforeAll(async () => {
  owner = await aUser(server, { displayName: 'Secret Sender' });
});

const share = ({ id }, change) =>
  callOn(server, 'setSharing', { recordingId: id, ...change }, owner);
const pageAt = async (url, cookie = '') => (await fetch(url, { headers: { cookie } })).text();

async function aSharedRecording(sharing) {
  const recording = await aStoredRecording(server, owner, { title: 'Secret plans', viewCount: 77 });
  await addInsights(server, recording.id, { transcript: aTranscript(['Secret words']) });
  await share(recording, sharing);
  return recording;
}

/** As through Firebase Hosting, which reports the visitor's address before its own. */
function submit(url, password, visitor = 'home') {
  const headers = { 'X-Forwarded-For': `${visitor}, hosting` };
  const body = new URLSearchParams({ password });
  return fetch(url, { method: 'POST', headers, body, redirect: 'manual' });
}

async function unlock({ shareUrl }) {
  return (await submit(shareUrl, 'abcd')).headers.get('Set-Cookie').split(';')[0];
}

describe.each([
  ['public', 'abcd'],
  ['private', null],
  ['private', 'abcd'],
])('the page of a %s recording with password %p', (visibility, password) => {
  let recording;

  beforeAll(async () => {
    recording = await aSharedRecording({ visibility, password });
  });

  test('offers members the app, at the same moment', async () => {
    const page = await pageAt(`${recording.shareUrl}?t=3`);

    expect(page).toContain(`href="showfinch://s/${recording.shareSlug}?t=3"`);
  });

  test.each(['', '/captions', '/thumbnail', '/revision'])('tells nothing at %p', async (rest) => {
    const response = await fetch(recording.shareUrl + rest);

    expect(response.status).toBe(403);
    expect(await response.text()).not.toMatch(/Secret|77 views|og:|twitter:|recordings\//);
  });
});

describe('the page of a public recording with no password', () => {
  let recording;

  beforeAll(async () => {
    recording = await aSharedRecording({ visibility: 'public' });
  });

  test('has a preview picture that loads', async () => {
    const [, picture] = /og:image" content="(.+?)"/.exec(await pageAt(recording.shareUrl));

    expect((await fetch(picture)).headers.get('Content-Type')).toBe('image/jpeg');
  });

  test('counts no view for being fetched', async () => {
    await pageAt(recording.shareUrl);

    expect((await recordings(server.db).doc(recording.id).get()).get('viewCount')).toBe(77);
  });

  test('may not be cached, framed, or run any script but ours', async () => {
    const { headers } = await fetch(recording.shareUrl);

    expect(headers.get('Cache-Control')).toBe('private, no-store');
    expect(headers.get('Content-Security-Policy')).toMatch(/script-src 'self';.*ancestors 'none'/);
  });

  test.each(['/', '.', ').', '>', '。', '_', '?t=soon'])(
    'opens with %p after its link',
    async (stray) => {
      expect(await pageAt(recording.shareUrl + stray)).toContain('<video');
    },
  );
});

test.each(['public', 'private'])('the password opens a %s recording', async (visibility) => {
  const recording = await aSharedRecording({ visibility, password: 'abcd' });

  const page = await pageAt(recording.shareUrl, await unlock(recording));

  expect(page).toContain('<video');
  expect(page).not.toContain('og:');
});

test('a browser that was let in is asked again after the password changes', async () => {
  const recording = await aSharedRecording({ password: 'abcd' });
  const cookie = await unlock(recording);

  await share(recording, { password: 'efgh' });

  expect(await pageAt(recording.shareUrl, cookie)).toContain('needs a password');
});

test('a guesser is throttled while another visitor gets in', async () => {
  const { shareUrl } = await aSharedRecording({ password: 'abcd' });

  for (let count = 0; count < PASSWORD_GUESSES.uses; count++) {
    await submit(shareUrl, `wrong ${count}`);
  }

  expect(await (await submit(shareUrl, 'abcd')).text()).toContain('Too many tries');
  expect((await submit(shareUrl, 'abcd', 'elsewhere')).status).toBe(303);
});

test('a failed recording says why', async () => {
  const fields = { status: 'failed', failureReason: 'soundOnly' };
  const { shareUrl } = await aRecording(server, owner, fields);

  expect(await pageAt(shareUrl)).toContain('Its file had sound but no picture.');
});

test.each(['/s/0123456789', '/s/cut', '/.well-known/other'])('%s is not found', async (path) => {
  const response = await fetch(server.settings.shareOrigin + path);

  expect(response.status).toBe(404);
  expect(await response.text()).toContain('Recording not found');
});
