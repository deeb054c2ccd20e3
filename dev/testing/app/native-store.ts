import type { NativeStore } from '../../stand-ins/capture/background-transfer';
import type { FakeFiles } from '../../stand-ins/capture/files';
import { call } from '../api';

/** The backend as iOS's native code reaches it: by an upload's secret, with no ID token. */
export function nativeStoreOf(files: FakeFiles): NativeStore {
  return {
    async putPart(uploadId, number, { path, bytes }) {
      const { urls } = await call('signParts', { uploadId, parts: [{ number, bytes }] });
      await files.put(path, urls[0] ?? '');
    },
    complete: async (uploadId, parts, turns) =>
      (await call('completeUpload', { uploadId, parts, turns })).missingParts,
  };
}
