import type { InsightsContent } from '@showfinch/contracts';
import { insightsOf, recordings } from '@showfinch/functions/src/core/collections';
import { recordingPrefix } from '@showfinch/functions/src/storage/object-store';
import { aTeam, type TestRecording, type TestTeam } from './builders';
import { localServer } from './server';
import { aStoredRecording } from './stored-recording';

/** A one-minute video of a team's owner, shared with its space. */
export async function aTeamVideo(
  fields: Partial<TestRecording> = {},
): Promise<TestTeam & { recording: TestRecording }> {
  const team = await aTeam(localServer());
  const { owner, orgId, spaceId } = team;
  const inSpace = { orgId, spaceId, durationMs: 60_000, ...fields };
  return { ...team, recording: await aStoredRecording(localServer(), owner, inSpace) };
}

/** Gives a recording's first version these insights, with no recogniser. */
export async function giveInsights(
  recordingId: string,
  content: Partial<InsightsContent>,
): Promise<void> {
  const { db } = localServer();
  await insightsOf(db, recordingId).set({
    version: 1,
    transcript: [],
    summary: null,
    chapters: [],
    ...content,
  });
  const captionsKey = `${recordingPrefix(recordingId)}captions.vtt`;
  await recordings(db).doc(recordingId).update({ insightsState: 'ready', captionsKey });
}
