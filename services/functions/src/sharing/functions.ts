import {
  deleteRecordingSchema,
  openRecordingSchema,
  setSharingSchema,
  signThumbnailsSchema,
} from '@showfinch/contracts';
import type { CloudFunctions, Definer } from '../core/define';
import { deleteRecording } from './delete-recording';
import { openRecording, signThumbnails } from './open-recording';
import { moveServedFiles } from './revoke-urls';
import { setSharing } from './set-sharing';

export function sharingFunctions(define: Definer): CloudFunctions {
  return {
    openRecording: define.openCallable<'openRecording'>(openRecordingSchema, openRecording),
    signThumbnails: define.callable<'signThumbnails'>(signThumbnailsSchema, signThumbnails),
    setSharing: define.callable<'setSharing'>(setSharingSchema, setSharing, 'bulk'),
    deleteRecording: define.callable<'deleteRecording'>(deleteRecordingSchema, deleteRecording),
    moveServedFiles: define.task(moveServedFiles, 'bulk'),
  };
}
