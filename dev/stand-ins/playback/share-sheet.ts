import type { ShareSheet } from '@showfinch/mobile/src/ports/share-sheet';

export interface ShareSheetStandIn extends ShareSheet {
  /** All that the sheet was opened with, oldest first. */
  offered: ({ url: string; title: string } | { fileName: string; bytes: number })[];
}

export function createShareSheetStandIn(): ShareSheetStandIn {
  const offered: ShareSheetStandIn['offered'] = [];
  return {
    offered,
    async shareLink(link) {
      offered.push(link);
    },
    async shareFile({ url, fileName, signal, onProgress }) {
      const response = await fetch(url, { signal });
      const { byteLength } = await response.arrayBuffer();
      if (!response.ok) throw new Error(`${url} was answered with ${response.status}`);
      onProgress(1);
      offered.push({ fileName, bytes: byteLength });
    },
  };
}
