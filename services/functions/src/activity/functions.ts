import {
  countViewSchema,
  getRecordingStatsSchema,
  libraryContextSchema,
} from '@showfinch/contracts';
import type { CloudFunctions, Definer } from '../core/define';
import { followComment } from './follow-comment';
import { followInvitation, followNewUser } from './follow-invitation';
import { followReaction } from './follow-reaction';
import { followRecording } from './follow-recording';
import { getRecordingStats, getStats } from './stats';
import { countView } from './views';

export function activityFunctions(define: Definer): CloudFunctions {
  return {
    countView: define.openCallable<'countView'>(countViewSchema, countView),
    getStats: define.callable<'getStats'>(libraryContextSchema, getStats),
    getRecordingStats: define.callable<'getRecordingStats'>(
      getRecordingStatsSchema,
      getRecordingStats,
    ),
    followComment: define.trigger('recordings/{recordingId}/comments/{id}', followComment),
    followReaction: define.trigger('recordings/{recordingId}/reactions/{id}', followReaction),
    followRecording: define.trigger('recordings/{id}', followRecording),
    followInvitation: define.trigger('invitations/{id}', followInvitation),
    followNewUser: define.trigger('users/{id}', followNewUser),
  };
}
