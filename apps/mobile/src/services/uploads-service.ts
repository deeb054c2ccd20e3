import type { Files } from '../ports/files';
import type { MediaStore, RemoteRecordings } from '../ports/media-store';
import { errorCodeOf, type ErrorCode } from '../utils/app-error';
import type { Backend } from './backend';
import { call } from './call';
import { deleteRecording, liveRecording, openRecording } from './recordings-service';

export function createMediaStore(backend: Backend, files: Files): MediaStore {
  return {
    createUpload: (upload) => call(backend, 'createUpload', upload),

    // Each try signs anew, so a URL that has expired is never used twice.
    async putPart(uploadId, number, { path, bytes, onProgress }) {
      const signing = call(backend, 'signParts', { uploadId, parts: [{ number, bytes }] });
      // The server needs no part of a file that the system has delivered without the app.
      const url = (await signing.catch(ignore('uploadFinished')))?.urls[0];
      if (url) await files.put(path, url, onProgress);
    },

    async complete(uploadId, parts, turns) {
      return (await call(backend, 'completeUpload', { uploadId, parts, turns })).missingParts;
    },

    async urlFor(shareSlug) {
      return (await openRecording(backend, shareSlug)).playbackUrl;
    },
  };
}

export function createRemoteRecordings(backend: Backend): RemoteRecordings {
  return {
    report: (uploadId, status) => call(backend, 'reportUpload', { uploadId, status }),

    remove: (recordingId) => deleteRecording(backend, recordingId).catch(ignore('notFound')),

    watch: (recordingId, listener) =>
      liveRecording(backend, recordingId)(listener, (error) => {
        if (error.code === 'notAllowed') listener(null);
      }),
  };
}

function ignore(code: ErrorCode): (error: unknown) => undefined {
  return (error) => {
    if (errorCodeOf(error) !== code) throw error;
  };
}
