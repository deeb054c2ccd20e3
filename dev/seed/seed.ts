import { daysFromNow } from '@showfinch/functions/src/activity/days';
import { recordings } from '@showfinch/functions/src/core/collections';
import type { Server } from '@showfinch/functions/src/core/server';
import { aFolder } from '../testing/folders';
import { apiOverHttp, uploadFile, type StartedUpload } from '../testing/uploads';
import { sessionOf } from '../testing/users';
import { waitFor } from '../testing/wait-for';
import { addAudience } from './audience';
import { film } from './film';
import { TALKS, type Talk } from './talks';
import { formTeam, type DemoTeam } from './team';

interface Demo extends DemoTeam {
  /** By title. */
  recordings: Record<string, StartedUpload>;
}

/** Remembers a step's result in the backend's own data, so that no later start repeats it. */
async function once<Result extends object>(
  { db }: Server,
  step: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const ref = db.collection('demoSteps').doc(step);
  const result = ((await ref.get()).data() as Result | undefined) ?? (await work());
  await ref.set(result);
  return result;
}

async function publish(server: Server, team: DemoTeam, talk: Talk): Promise<StartedUpload> {
  const { title, kind, space, folder } = talk;
  const owner = await sessionOf(server, team.people[talk.by]);
  const context = { orgId: team.orgId, spaceId: space && team.spaceIds[space] };
  const upload = await uploadFile(apiOverHttp(owner), await film(talk), {
    title,
    kind,
    ...context,
  });

  const folderId = folder ? await aFolder(server, owner, { name: folder, ...context }) : null;
  const createdAt = daysFromNow(1 - talk.dailyViews.length);
  await recordings(server.db).doc(upload.recordingId).update({ folderId, createdAt });
  await addAudience(server, team, upload.recordingId, talk);
  return upload;
}

async function isProcessed({ db }: Server, { recordingId }: StartedUpload): Promise<boolean> {
  const recording = (await recordings(db).doc(recordingId).get()).data();
  return recording?.insightsState !== 'pending' || recording.status === 'failed';
}

export function seedTeam(server: Server): Promise<DemoTeam> {
  return once(server, 'team', () => formTeam(server));
}

/** One video at a time, so that the backend stays free for whoever is using it meanwhile. */
export async function seedDemo(server: Server, stop?: AbortSignal): Promise<Demo> {
  const demo: Demo = { ...(await seedTeam(server)), recordings: {} };
  for (const talk of TALKS) {
    if (stop?.aborted) break;
    const upload = await once(server, talk.title, () => publish(server, demo, talk));
    const wait = { what: `the transcript of "${talk.title}"`, timeoutMs: 300_000 };
    await waitFor(() => stop?.aborted || isProcessed(server, upload), wait);
    demo.recordings[talk.title] = upload;
  }
  return demo;
}
