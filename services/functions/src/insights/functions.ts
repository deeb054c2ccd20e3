import { searchRecordingsSchema } from '@showfinch/contracts';
import type { CloudFunctions, Definer } from '../core/define';
import { followRecording } from '../search/search-index';
import { searchRecordings } from '../search/search-recordings';

export function insightsFunctions(define: Definer): CloudFunctions {
  return {
    indexRecording: define.trigger('recordings/{recordingId}', followRecording),
    searchRecordings: define.callable<'searchRecordings'>(searchRecordingsSchema, searchRecordings),
  };
}
