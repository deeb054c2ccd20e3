import { refusalOf } from '../../../../dev/testing/api';
import { drainTasks, isolatedServer } from '../../../../dev/testing/server';
import { apiInProcess, uploadFile } from '../../../../dev/testing/uploads';
import { aUser } from '../../../../dev/testing/users';
import { makeVideo } from '../../../../dev/testing/video';

const NEW_UPLOAD = {
  recordingId: '0123456789abcdefghij',
  orgId: null,
  spaceId: null,
  kind: 'camera',
  title: 'Demo',
};
const PART = { number: 1, bytes: 1, sha256: '0'.repeat(64) };
let server, api;

beforeEach(async () => {
  server = isolatedServer();
  api = apiInProcess(server, await aUser(server, { displayName: '' }));
});

test('an account with no name and no organization uploads a video that plays', async () => {
  const { shareSlug } = await uploadFile(api, await makeVideo(), NEW_UPLOAD);
  await drainTasks(server);

  expect(await api('openRecording', { shareSlug })).toMatchObject({
    status: 'ready',
    masterReady: true,
  });
});

test('what a new recording does not have yet is null', async () => {
  const { shareSlug } = await api('createUpload', NEW_UPLOAD);

  expect(await api('openRecording', { shareSlug })).toMatchObject({
    playbackUrl: null,
    thumbnailUrl: null,
    captionsUrl: null,
    failureReason: null,
  });
});

test.each([
  ['createUpload', () => ({ ...NEW_UPLOAD, aspect: null })],
  ['completeUpload', ({ uploadId }) => ({ uploadId, parts: [PART], turns: null })],
  ['openRecording', ({ shareSlug }) => ({ shareSlug, password: null })],
  ['countView', ({ shareSlug }) => ({ shareSlug, password: null, viewerId: null })],
  ['setSharing', () => ({ recordingId: NEW_UPLOAD.recordingId, visibility: null })],
])('%s takes null for an optional field', async (name, requestFor) => {
  const ticket = await api('createUpload', NEW_UPLOAD);

  expect(await refusalOf(api(name, requestFor(ticket)))).toBeNull();
});

test.each([
  ['createUpload', () => ({ ...NEW_UPLOAD, device: 'desktop' })],
  ['signParts', ({ uploadId }) => ({ uploadId, parts: [PART] })],
  ['deleteAccount', () => ({ reason: 'leaving' })],
])('%s passes over a field that it does not know', async (name, requestFor) => {
  const ticket = await api('createUpload', NEW_UPLOAD);

  expect(await refusalOf(api(name, requestFor(ticket)))).toBeNull();
});

test('a pasted title is stored as one clean line', async () => {
  const { shareSlug } = await api('createUpload', { ...NEW_UPLOAD, title: 'Cafe\u0301\r\ndemo ' });

  expect(await api('openRecording', { shareSlug })).toMatchObject({ title: 'Caf\u00e9 demo' });
});
