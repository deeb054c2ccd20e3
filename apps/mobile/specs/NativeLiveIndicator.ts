import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  show(recordingId: string, isScreen: boolean, phase: string, elapsedMs: number): Promise<void>;
  hide(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLiveIndicator');
