import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from './App';
import type { Ports } from './ports/ports';
import type { Backend } from './services/backend';
import { createRuntime } from './stores/runtime';

/** Starts the runtime at once, since the system may run the app for an upload and show no screen. */
export function registerApp(backend: Backend, ports: Ports): void {
  const runtime = createRuntime(backend, ports);
  AppRegistry.registerComponent(name, () => () => <App runtime={runtime} />);
}
