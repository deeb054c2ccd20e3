export interface ByteRange {
  offset: number;
  bytes: number;
}

/**
 * The phone's files. Their bytes stay in native code. A relative path lies in the app's own folder
 * for takes: store it as it is, because iOS moves that folder when the app is updated.
 */
export interface Files {
  /** The absolute path, for a recorder or another native module. */
  locate(path: string): string;
  /** Gives 0 for a file that is not there. */
  size(path: string): Promise<number>;
  sha256(path: string): Promise<string>;
  /** Replaces `to` with a range of `from`, and rejects unless all of it was written. */
  copyRange(from: string, to: string, range: ByteRange): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Does nothing for a file that is not there. */
  remove(path: string): Promise<void>;
  /** Sends the file as the body of a PUT, and rejects unless the server accepts it. */
  put(path: string, url: string, onProgress: (sentBytes: number) => void): Promise<void>;
}
