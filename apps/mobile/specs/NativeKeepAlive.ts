import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  keepScreenOn(isOn: boolean): void;
  /** The system may refuse or end this at any time. Asking again renews it, and is cheap. */
  keepRunning(isOn: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeKeepAlive');
