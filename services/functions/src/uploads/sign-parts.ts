import type { RequestOf, ResponseOf } from '@showfinch/contracts';
import type { Caller } from '../core/caller';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { partKey, requireWithinFileLimit } from './parts';
import { whenPhoneIsSilent } from './upload';
import { unlockUpload } from './upload-id';

const PUT_URL_SECONDS = 24 * 60 * 60;

export async function signParts(
  { db, objects }: Server,
  _caller: Caller | null,
  { uploadId, parts }: RequestOf<'signParts'>,
): Promise<ResponseOf<'signParts'>> {
  // No transaction: parts are signed side by side, and completeUpload checks the total again.
  const { recordingRef, uploadRef, upload } = await unlockUpload(db, uploadId);
  if (upload.job?.verified) throw new Refusal('uploadFinished');

  const sizes = Object.fromEntries(parts.map(({ number, bytes }) => [number, bytes]));
  requireWithinFileLimit(Object.values({ ...upload.partBytes, ...sizes }));
  await uploadRef.update({
    ...Object.fromEntries(parts.map(({ number, bytes }) => [`partBytes.${number}`, bytes])),
    dueAt: whenPhoneIsSilent(),
  });

  const urls = parts.map(({ number, bytes }) =>
    objects.signPut(partKey(recordingRef.id, number), bytes, PUT_URL_SECONDS),
  );
  return { urls: await Promise.all(urls) };
}
