import type { CloudFunctions, Definer } from '../core/define';
import { encodeChunk } from './encode-chunk';
import { prepareUpload } from './prepare-upload';
import { sweepRetiredFiles } from './retired-files';
import { sweepOrphans } from './sweep-orphans';

export function mediaFunctions(define: Definer): CloudFunctions {
  return {
    prepareUpload: define.task(prepareUpload, 'media'),
    encodeChunk: define.task(encodeChunk, 'media'),
    sweepRetiredFiles: define.scheduled('every 15 minutes', sweepRetiredFiles),
    sweepOrphans: define.scheduled('every 24 hours', sweepOrphans),
  };
}
