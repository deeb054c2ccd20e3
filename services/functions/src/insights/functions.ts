import { searchRecordingsSchema } from '@showfinch/contracts';
import type { CloudFunctions, Definer } from '../core/define';
import { indexRecording } from '../search/search-index';
import { searchRecordings } from '../search/search-recordings';
import { makeInsights, startInsights } from './make-insights';

export function insightsFunctions(define: Definer): CloudFunctions {
  return {
    startInsights: define.trigger('recordings/{recordingId}', startInsights),
    makeInsights: define.task(makeInsights, 'speech'),
    indexRecording: define.trigger('recordings/{recordingId}', indexRecording),
    searchRecordings: define.callable<'searchRecordings'>(searchRecordingsSchema, searchRecordings),
  };
}
