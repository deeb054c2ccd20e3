import {
  completeUploadSchema,
  createUploadSchema,
  reportUploadSchema,
  signPartsSchema,
} from '@showfinch/contracts';
import type { CloudFunctions, Definer } from '../core/define';
import { completeUpload } from './complete-upload';
import { createUpload } from './create-upload';
import { reportUpload } from './report-upload';
import { signParts } from './sign-parts';
import { sweepUploads } from './sweep-uploads';

export function uploadFunctions(define: Definer): CloudFunctions {
  return {
    createUpload: define.callable<'createUpload'>(createUploadSchema, createUpload),
    signParts: define.openCallable<'signParts'>(signPartsSchema, signParts),
    completeUpload: define.openCallable<'completeUpload'>(completeUploadSchema, completeUpload),
    reportUpload: define.openCallable<'reportUpload'>(reportUploadSchema, reportUpload),
    sweepUploads: define.scheduled('every 15 minutes', sweepUploads),
  };
}
