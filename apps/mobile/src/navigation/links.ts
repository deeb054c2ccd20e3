import { SHARE_SLUG_LENGTH } from '@showfinch/contracts';
import type { Routes } from './routes';

type Destination =
  | { name: 'Player'; params: Routes['Player'] }
  | { name: 'RecordingDetail'; params: Routes['RecordingDetail'] };

const SHARE_LINK = new RegExp(`/s/([A-Za-z0-9]{${SHARE_SLUG_LENGTH}})(?![A-Za-z0-9])`);
const DETAIL_LINK = /^showfinch:\/\/recording\/([A-Za-z0-9]+)$/;
const MOMENT = /[?&]t=(\d+(?:\.\d+)?)/;

/** The screen that a universal link or a `showfinch://` link opens. */
export function destinationOf(url: string): Destination | null {
  const recordingId = DETAIL_LINK.exec(url)?.[1];
  if (recordingId) return { name: 'RecordingDetail', params: { recordingId } };

  const shareSlug = SHARE_LINK.exec(url)?.[1];
  if (!shareSlug) return null;
  const seconds = MOMENT.exec(url)?.[1];
  const startMs = seconds === undefined ? undefined : Math.round(Number(seconds) * 1000);
  return { name: 'Player', params: { shareSlug, startMs } };
}
