import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface NativePart {
  number: number;
  offset: number;
  bytes: number;
  url: string;
}

export interface Spec extends TurboModule {
  /** PUTs each range of the file to its URL. Once all are stored, POSTs the JSON body. */
  send(
    recordingId: string,
    filePath: string,
    parts: NativePart[],
    completionUrl: string,
    completionBody: string,
  ): Promise<void>;
  /** Also knows what an earlier run of the app sent. */
  track(recordingId: string): Promise<{ sentParts: number[]; isUnderway: boolean }>;
  /** Cancels what is underway, and forgets the shipment. */
  drop(recordingId: string): Promise<void>;
  /** Replaces `to` with a range of `from`, and rejects unless all of it was written. */
  copyRange(from: string, to: string, offset: number, bytes: number): Promise<void>;
  /** A request of this recording ended. */
  readonly onChange: CodegenTypes.EventEmitter<string>;
}

/** A background `URLSession`. Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeCourier');
