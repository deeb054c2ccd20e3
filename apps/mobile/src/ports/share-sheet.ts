export interface FileToShare {
  url: string;
  fileName: string;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

/** The system's share sheet. Closing it without a choice is not an error. */
export interface ShareSheet {
  shareLink(link: { url: string; title: string }): Promise<void>;
  /** Downloads the file and then offers it. It rejects if the download fails or is aborted. */
  shareFile(file: FileToShare): Promise<void>;
}
