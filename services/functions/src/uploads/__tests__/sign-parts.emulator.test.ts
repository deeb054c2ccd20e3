import { MAX_PART_BYTES, MAX_PARTS } from '@showfinch/contracts';
import { refusalOf } from '../../../../../dev/testing/api';
import { aNewUpload } from '../../../../../dev/testing/pipeline';
import { apiInProcess } from '../../../../../dev/testing/uploads';
import { countFrom } from '../../../../../dev/testing/video';

const fullParts = (first, last) =>
  countFrom(first, last + 1).map((number) => ({ number, bytes: MAX_PART_BYTES }));

/** Calls with the secret alone, as a background transfer does. */
const sign = ({ server, ticket }, parts, uploadId = ticket.uploadId) =>
  apiInProcess(server, null)('signParts', { uploadId, parts });

test("the upload's secret stands in for sign-in", async () => {
  const { urls } = await sign(await aNewUpload(), fullParts(1, 2));
  expect(urls).toEqual([expect.stringContaining('/0001?'), expect.stringContaining('/0002?')]);
});

test("a recording's id with a wrong secret signs nothing", async () => {
  const upload = await aNewUpload();
  const guess = `${upload.ticket.recordingId}_${'0'.repeat(48)}`;
  expect(await refusalOf(sign(upload, fullParts(1, 1), guess))).toBe('notFound');
});

test('a phone learns that its recording was deleted', async () => {
  const upload = await aNewUpload();
  await upload.api('deleteRecording', { recordingId: upload.ticket.recordingId });
  expect(await refusalOf(sign(upload, fullParts(1, 1)))).toBe('recordingDeleted');
});

test.each([
  ['partTooLarge', [{ number: 1, bytes: MAX_PART_BYTES + 1 }]],
  ['tooManyParts', [{ number: MAX_PARTS + 1, bytes: 1 }]],
  ['fileTooLarge', fullParts(1, 65)],
])('a part past a limit is refused as %s before it is sent', async (code, parts) => {
  expect(await refusalOf(sign(await aNewUpload(), parts))).toBe(code);
});

test('the limit on a file counts the parts signed earlier', async () => {
  const upload = await aNewUpload();
  await sign(upload, fullParts(1, 64));
  expect(await refusalOf(sign(upload, [{ number: 65, bytes: 1 }]))).toBe('fileTooLarge');
});

test('a part that is signed again counts once', async () => {
  const upload = await aNewUpload();
  await sign(upload, fullParts(1, 64));
  expect(await refusalOf(sign(upload, fullParts(64, 64)))).toBeNull();
});
