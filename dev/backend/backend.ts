import type { Addresses } from '../addresses';

/** One running backend, as each of its processes and each test knows it. */
export interface Backend extends Addresses {
  /** The address that its public ports are bound to. */
  bindTo: string;
  ports: Addresses['ports'] & { smtp: number; functionsEmulator: number; tasks: number };
  /** Holds its objects, its configuration and `emulators.log`. */
  folder: string;
}

/** Makes it the backend of this process and of every process that it starts. */
export function setCurrentBackend(backend: Backend): void {
  process.env.SHOWFINCH_BACKEND = JSON.stringify(backend);
}

export function currentBackend(): Backend {
  const described = process.env.SHOWFINCH_BACKEND;
  if (!described) throw new Error('No backend is running. A test gets one as *.emulator.test.ts.');
  return JSON.parse(described) as Backend;
}
