import { readFile } from 'node:fs/promises';
import { originOf, PROJECT_ID, REGION } from '../../../../../dev/addresses';
import { currentBackend } from '../../../../../dev/backend/backend';
import { call } from '../../../../../dev/testing/api';
import { localServer } from '../../../../../dev/testing/server';
import { apiOverHttp, cutParts, startUpload } from '../../../../../dev/testing/uploads';
import { aUser } from '../../../../../dev/testing/users';
import { countFrom, makeVideo, readCounters } from '../../../../../dev/testing/video';
import { waitFor } from '../../../../../dev/testing/wait-for';
import { createCourier } from '../courier';
import { aBackgroundSession } from './background-session';

/** The requests of Courier.swift. None has an ID token. */
async function makeRequests({ filePath, parts, completionUrl, completionBody }) {
  const file = await readFile(filePath);
  for (const { url, offset, bytes } of parts) {
    const headers = { 'Content-Type': 'application/octet-stream' };
    await fetch(url, { method: 'PUT', headers, body: file.subarray(offset, offset + bytes) });
  }
  const headers = { 'Content-Type': 'application/json' };
  await fetch(completionUrl, { method: 'POST', headers, body: completionBody });
}

test('what the system is handed makes a recording play, with no app and no sign-in', async () => {
  const owner = await aUser(localServer());
  const { recordingId, uploadId, shareSlug } = await startUpload(apiOverHttp(owner));
  const filePath = await makeVideo({ seconds: 2 });
  const parts = cutParts(await readFile(filePath), 8000).map(({ body, ...digest }) => digest);
  const unsentParts = parts.map((part) => part.number);
  const session = aBackgroundSession();
  const functionsUrl = `${originOf(currentBackend(), 'functions')}/${PROJECT_ID}/${REGION}`;
  const shipment = { recordingId, filePath, completion: { uploadId, parts }, unsentParts };

  void createCourier(session, functionsUrl).carry(shipment, () => {});
  await makeRequests(await session.nextOrder());

  const url = await waitFor(async () => (await call('openRecording', { shareSlug })).playbackUrl);
  expect(await readCounters(url)).toEqual(countFrom(0, 60));
});
