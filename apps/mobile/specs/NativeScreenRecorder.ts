import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface NativeTake {
  recordingId: string;
  filePath: string;
  startedAt: number;
  /** The size of the picture as it is shown. */
  width: number;
  height: number;
  /** False once the writer has let go of the take, or has died. */
  isWriting: boolean;
  /** Absent until the file is whole. The iOS writer may then still be sending the rest. */
  ending?: 'stopped' | 'limitReached' | 'diskFull' | 'interrupted';
  sentParts: { number: number; bytes: number; sha256: string }[];
  turns: { atMs: number; degrees: 0 | 90 | 180 | 270 }[];
}

export interface Spec extends TurboModule {
  /** iOS saves these for broadcasts that begin while the app is not running. */
  configure(
    functionsUrl: string,
    maxMs: number,
    maxBytes: number,
    maxPartBytes: number,
    minFreeBytes: number,
  ): void;
  /** False if the user declined. iOS gives no answer, so there it is true at once. */
  prompt(recordingId: string, withMicrophone: boolean): Promise<boolean>;
  sendTo(recordingId: string, uploadId: string): Promise<void>;
  stop(): void;
  listTakes(): Promise<NativeTake[]>;
  forget(recordingId: string): Promise<void>;
  /** A take began or ended. */
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeScreenRecorder');
