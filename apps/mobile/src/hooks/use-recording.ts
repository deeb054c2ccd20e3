import type { Recording } from '@showfinch/contracts';
import { liveRecording } from '../services/recordings-service';
import { useLive, type LiveResult } from './use-live';

/** A recording as it changes, or null where there is none. A guest may not listen to one. */
export function useRecording(recordingId: string, enabled = true): LiveResult<Recording | null> {
  return useLive({
    key: ['recording', recordingId],
    live: (backend) => liveRecording(backend, recordingId),
    enabled,
  });
}
